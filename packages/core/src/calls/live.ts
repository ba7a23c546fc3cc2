import { z } from 'zod';
import { ANY_FLAG, CUSTOMER_READERS, ORDER_READERS, PRODUCT_READERS, type Access } from '../access/index';

/** What can change in a store, and who may hear that it did. */
export const TOPIC_ACCESS = {
  /** Who may do what. The server checks its open sockets again whenever this is announced. */
  access: 'member',
  store: 'member',
  activity: 'owner',
  catalog: PRODUCT_READERS,
  stock: PRODUCT_READERS,
  customers: CUSTOMER_READERS,
  promotions: ['promotions', 'orders', 'chat'],
  orders: [...ORDER_READERS, 'reports'],
  deliveries: ORDER_READERS,
  /** Announced to one person, about the deliveries that are assigned to them. */
  tasks: 'member',
  returns: [...ORDER_READERS, 'reports'],
  till: ['orders', 'refunds', 'reports'],
  stocktake: 'stock',
  purchasing: ['stock', 'reports'],
  chat: 'chat',
  /** Announced on one conversation's own socket. */
  thread: 'chat',
  notifications: ANY_FLAG,
} as const satisfies Record<string, Access>;

export type Topic = keyof typeof TOPIC_ACCESS;

export const LIVE_PATH = '/live';
export const LIVE_HEARTBEAT_MS = 25_000;

/** A socket's first message. The token travels here because URLs end up in logs. */
export const liveHello = z.object({ token: z.string().max(2000), storeId: z.uuid() });
export type LiveHello = z.infer<typeof liveHello>;

/** Everything that the server sends. An empty list confirms the hello, and is the heartbeat afterwards. */
export interface LiveMessage {
  topics: Topic[];
}

/** A refused socket is closed with this plus the HTTP status of the refusal. */
export const LIVE_REFUSED = 4000;
