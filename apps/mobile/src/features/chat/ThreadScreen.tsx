import type { Message } from '@retail-merchant/core/chat';
import type { Customer } from '@retail-merchant/core/customers';
import { router, useIsFocused } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  callServer,
  useAnswer,
  useCan,
  useCommand,
  useHandedText,
  useIsOnline,
  useList,
  useThreadConnection,
} from '@/data';
import { Bubble, Chip, Empty, IconButton, Notice, Row, Screen, Text, Thread } from '@/ui';
import { Card } from './cards';
import { Composer } from './Composer';
import { Outcome } from './Outcome';

export function ThreadScreen({ id }: { id: string }) {
  const conversation = useAnswer('chat.get', { id }).data;
  const messages = useList('chat.messages', { conversationId: id });
  const send = useCommand('chat.send');
  const [isConnected, isOnline, isFocused] = [useThreadConnection(id), useIsOnline(), useIsFocused()];
  const customer = conversation?.customer;

  useEffect(() => {
    // Left unread, it is simply marked the next time.
    if (isFocused && conversation?.unreadCount && AppState.currentState !== 'background')
      callServer('chat.markRead', { id }).catch(() => undefined);
  }, [id, isFocused, conversation]);

  const lastOf = (sender: Message['sender']) => messages.data?.find((message) => message.sender === sender);
  const footer = (
    <>
      <Notice tone="warning">
        {isConnected === false && isOnline && 'Reconnecting. You can send again in a moment.'}
      </Notice>
      <Notice>{send.failure}</Notice>
      <Composer
        canSend={!!isConnected && isOnline}
        isSending={send.isRunning}
        onSend={(draft) => send.run({ conversationId: id, ...draft })}
      />
    </>
  );
  return (
    <Screen
      title={conversation?.customerName ?? 'Chat'}
      subtitle={customer?.textsStopped ? 'Has replied STOP to texts' : (customer?.phone ?? undefined)}
      back="/chat"
      actions={
        customer && (
          <IconButton
            label="Open the customer"
            icon={UserRound}
            onPress={() => router.push(`/customer/${customer.id}`)}
          />
        )
      }
      footer={footer}
    >
      <Thread
        from={messages}
        empty={<Empty icon={MessageCircle} title="No messages yet" />}
        row={(message) => (
          <MessageBubble message={message} customer={customer} isLatest={message === lastOf(message.sender)} />
        )}
      />
    </Screen>
  );
}

function MessageBubble({
  message,
  customer,
  isLatest,
}: {
  message: Message;
  customer: Customer | undefined;
  isLatest: boolean;
}) {
  const { sender, kind, body, attachment, outcome } = message;
  const isTheirs = sender === 'customer';
  const mayOrder = useCan()('orders') && isTheirs;
  const offersOwnPhone = !isTheirs && !customer?.textsStopped && (isLatest || outcome === 'failed');
  return (
    <Bubble side={isTheirs ? 'theirs' : kind === 'update' ? 'automatic' : 'ours'}>
      {!!body && <Text selectable>{body}</Text>}
      {attachment && <Card {...attachment} />}
      <Outcome message={message} phone={offersOwnPhone ? customer?.phone : null} />
      {mayOrder && customer && (
        <Row>
          <Chip icon={ShoppingBasket} label="Make an order" onPress={() => startOrderFrom(customer, body)} />
        </Row>
      )}
    </Bubble>
  );
}

function startOrderFrom({ id }: Customer, text: string) {
  useHandedText.setState(text);
  router.push(`/order/new?customerId=${id}`);
}
