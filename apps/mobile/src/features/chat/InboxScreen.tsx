import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useClock, useList } from '@/data';
import { Badge, Empty, ListDetail, ListRow, PagedList, Picture, Screen, Text, useOpenRow } from '@/ui';
import { ThreadScreen } from './ThreadScreen';

export function InboxScreen() {
  const { age } = useClock();
  const conversations = useList('chat.conversations', {});
  const { open, openId } = useOpenRow((id) => `/chat/${id}`);
  return (
    <ListDetail
      detail={openId && <ThreadScreen key={openId} id={openId} />}
      placeholder={<Empty icon={MessageCircle} title="Pick a conversation" />}
    >
      <Screen title="Chats" back="/">
        <PagedList
          from={conversations}
          keyOf={(conversation) => conversation.id}
          empty={
            <Empty
              icon={MessageCircle}
              title="No conversations yet"
              hint="Shoppers’ messages arrive here. You can start one from a customer or an order."
            />
          }
          row={({ id, customerName, preview, lastMessageAt, unreadCount }) => (
            <ListRow
              leading={<Picture name={customerName} />}
              title={customerName}
              subtitle={preview}
              selected={id === openId}
              onPress={() => open(id)}
              trailing={
                <>
                  <Text type="caption" ink="muted">
                    {age(lastMessageAt)}
                  </Text>
                  <Badge count={unreadCount} />
                </>
              }
            />
          )}
        />
      </Screen>
    </ListDetail>
  );
}
