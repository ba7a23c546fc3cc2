import { z } from 'zod';
import { ORDER_READERS } from '../access/index';
import { command, id, LIMITS, nothing, optionalText, page, pageInput, query, text } from '../calls/index';
import { customer } from '../customers/index';
import { listedVariant } from '../stock/index';

export const chatPath = (conversationId: string) => `/chat/${conversationId}`;

const attachmentKind = z.enum(['product', 'promotion']);

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  sender: z.enum(['merchant', 'customer']),
  /** An update is written by the store itself, when an order, a delivery or a return moves. */
  kind: z.enum(['chat', 'update', 'offer']),
  memberId: z.string().nullable(),
  body: z.string(),
  /** A card, as the product or promotion stood when it was sent. */
  attachment: z
    .object({
      kind: attachmentKind,
      refId: z.string(),
      title: z.string(),
      detail: z.string(),
      photoId: z.string().nullable(),
    })
    .nullable(),
  orderId: z.string().nullable(),
  returnId: z.string().nullable(),
  /** What became of it. Null on a customer's own message. */
  outcome: z.enum(['queued', 'sent', 'failed', 'unreachable']).nullable(),
  carrier: z.enum(['sms', 'email', 'channel']).nullable(),
  failure: z.string().nullable(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof message>;

/** A message as it reads where there are no cards. */
export const plainTextOf = ({ body, attachment }: Pick<Message, 'body' | 'attachment'>) =>
  [body, attachment && `${attachment.title}: ${attachment.detail}`].filter(Boolean).join('\n');

const conversation = z.object({
  id: z.string(),
  storeId: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  preview: z.string(),
  lastMessageAt: z.string(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversation>;

const draftLine = z.object({
  /** The words that it was read from. */
  said: z.string(),
  qty: z.int(),
  /** The likeliest first. Empty if nothing came close. */
  candidates: z.array(listedVariant),
  /** Why a person must look at it. Null where one variant fits every word and no other does. */
  doubt: z.string().nullable(),
});
export type DraftLine = z.infer<typeof draftLine>;

export const messageBody = text('The message', LIMITS.messageCharacters);
const outgoing = z.object({
  body: optionalText('The message', LIMITS.messageCharacters).default(''),
  attachment: z.object({ kind: attachmentKind, refId: id }).nullish(),
});
const saysSomething = ({ body, attachment }: z.output<typeof outgoing>) => body !== '' || !!attachment;
const EMPTY = { path: ['body'], error: 'Type a message, or attach a card.' };
const savedReply = z.object({ id: z.string(), body: z.string() });

const chatQuery = { scope: 'store', permission: 'chat', topics: ['chat'] } as const;
const chatCommand = { scope: 'store', permission: 'chat', queueable: false } as const;
const ownerCommand = { scope: 'store', permission: 'owner', queueable: false, output: nothing } as const;

export const chatCalls = {
  'chat.conversations': query({ ...chatQuery, input: pageInput, output: page(conversation) }),
  'chat.unread': query({ ...chatQuery, input: nothing, output: z.object({ conversations: z.int() }) }),
  'chat.get': query({
    ...chatQuery,
    topics: ['chat', 'customers'],
    input: z.object({ id }),
    output: conversation.extend({ customer }),
  }),
  /** Newest first. The thread's own socket says when to ask again. */
  'chat.messages': query({
    ...chatQuery,
    topics: ['thread'],
    input: pageInput.extend({ conversationId: id }),
    output: page(message),
  }),
  'chat.forOrder': query({
    ...chatQuery,
    permission: ORDER_READERS,
    topics: ['orders', 'deliveries', 'returns'],
    input: z.object({ orderId: id }),
    output: page(message),
  }),
  /** Gives the customer's conversation, starting it if there is none. */
  'chat.open': command({ ...chatCommand, input: z.object({ customerId: id }), output: conversation }),
  'chat.send': command({
    ...chatCommand,
    input: outgoing.extend({ conversationId: id }).refine(saysSomething, EMPTY),
    output: message,
  }),
  'chat.markRead': command({ ...chatCommand, input: z.object({ id }), output: nothing }),
  'chat.savedReplies': query({ ...chatQuery, input: pageInput, output: page(savedReply) }),
  'chat.saveReply': command({ ...chatCommand, input: z.object({ body: messageBody }), output: savedReply }),
  'chat.deleteReply': command({ ...chatCommand, input: z.object({ id }), output: nothing }),
  /** Reads a message or a pasted list as an order. It changes nothing. */
  'chat.draftOrder': query({
    ...chatQuery,
    permission: 'orders',
    topics: [],
    input: z.object({ text: messageBody, customerId: id.nullish() }),
    output: page(draftLine),
  }),

  'offers.audience': query({
    ...chatQuery,
    permission: 'promotions',
    topics: ['customers'],
    input: nothing,
    output: z.object({ customers: z.int() }),
  }),
  /** To every customer who has agreed to offers. */
  'offers.send': command({
    ...chatCommand,
    permission: 'promotions',
    input: outgoing.refine(saysSomething, EMPTY),
    output: z.object({ customers: z.int() }),
  }),

  'sms.settings': query({
    scope: 'store',
    permission: 'owner',
    topics: ['store'],
    input: nothing,
    output: z.object({
      account: z.object({ accountSid: z.string(), from: z.string() }).nullable(),
      webhookUrl: z.string(),
    }),
  }),
  'sms.connect': command({
    ...ownerCommand,
    input: z.object({
      accountSid: z
        .string()
        .trim()
        .regex(/^AC[0-9a-f]{32}$/i, 'An account SID is AC and 32 letters and digits.'),
      authToken: text('The auth token', 200),
      from: z
        .string()
        .transform((typed) => typed.replace(/[\s()-]/g, ''))
        .pipe(z.e164('Write the number with its country code, like +13125550100.')),
    }),
  }),
  'sms.disconnect': command({ ...ownerCommand, input: nothing }),
  'sms.test': command({ ...ownerCommand, input: z.object({ to: text('The number', 40) }) }),
};
