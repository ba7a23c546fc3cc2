import type { Conversation, Message } from '@retail-merchant/core/chat';
import type { Json } from '../../platform/index';

export interface MessageRow extends Omit<Message, 'id' | 'attachment'> {
  storeId: string;
  /** Counts from 1 in each store, in the order of the commits, so that a channel which reads on from one misses none. */
  number: number;
  attachment: Json<Message['attachment']>;
  /** Twilio's id of an inbound text, so that a repeated webhook adds it once. */
  carrierRef: string | null;
}

export type Offer = Pick<Message, 'body' | 'attachment' | 'memberId'>;

export interface SmsAccountRow {
  storeId: string;
  accountSid: string;
  from: string;
  sealedToken: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    conversations: Omit<Conversation, 'customerName'>;
    messages: MessageRow;
    savedReplies: { storeId: string; id: string; body: string };
    smsAccounts: SmsAccountRow;
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    'message.received': { conversationId: string; customerName: string; body: string };
  }
  interface Jobs {
    'chat.carry': { number: number };
    'offers.continue': { offer: Offer; afterCustomerId: string };
  }
}
