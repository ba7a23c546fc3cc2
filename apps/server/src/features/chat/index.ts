import type { Feature } from '../../platform/index';
import { carry } from './carry';
import { conversationCalls } from './conversations';
import { draftOrder } from './draft-order';
import { offers } from './offers';
import { sendReceipt } from './receipts';
import { savedReplies } from './saved-replies';
import { sms } from './sms';
import type { TwilioOptions } from './twilio';
import { updates } from './updates';

export { countUnreadChats } from './conversations';
export { presentMessage, receiveMessage } from './messages';
export type { TwilioOptions } from './twilio';

export const chat = (twilio: TwilioOptions = {}): Feature => [
  ...conversationCalls,
  ...savedReplies,
  ...updates,
  ...offers,
  ...sms(twilio),
  carry(twilio),
  draftOrder,
  sendReceipt,
];
