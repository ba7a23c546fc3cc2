import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useAnswer, useCan, useCommand } from '@/data';
import { IconButton, toastFailure } from '@/ui';

export function ChatButton() {
  const mayChat = useCan()('chat');
  const unread = useAnswer('chat.unread', {}, { enabled: mayChat }).data;
  return (
    mayChat && (
      <IconButton
        label="Chats"
        icon={MessageCircle}
        badge={unread?.conversations}
        onPress={() => router.navigate('/chat')}
      />
    )
  );
}

export function MessageCustomerButton({ customerId }: { customerId: string }) {
  const open = useCommand('chat.open');
  const message = () => open.run({ customerId }).then(({ id }) => router.push(`/chat/${id}`), toastFailure);
  return useCan()('chat') && <IconButton label="Message the customer" icon={MessageCircle} onPress={message} />;
}
