import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Empty, Screen } from '@/ui';

export function InboxScreen() {
  return (
    <Screen title="Chats" back="/">
      <Empty icon={MessageCircle} title="No conversations" hint="This version cannot take messages yet." />
    </Screen>
  );
}
