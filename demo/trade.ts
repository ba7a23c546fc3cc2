// What happens in the shop on one day, as things to do at given hours.
import { stillToCome } from '@retail-merchant/core/purchasing';
import { addMilliseconds, HOUR_MS, lastDays, localDate } from '@retail-merchant/core/time';
import type { Chance } from '../bench/chance';
import { TIME_ZONE, type Cast } from './people';
import { unlessRefused, type Shoppers } from './shoppers';

export interface Scene {
  cast: Cast;
  shoppers: Shoppers;
  chance: Chance;
  /** Does the work so many hours from now. What would fall in the future stays undone, and so stays open. */
  later(hours: number, work: (now: string) => Promise<unknown>): void;
}

const RETURN_REASONS = ['Wrong size', 'Arrived chipped', 'Changed my mind', 'Not as pictured'];
const FLOAT_CENTS = 15_000;
/** Walk-in sales, from Sunday to Saturday. */
const FOOTFALL = [12, 7, 8, 9, 10, 14, 20];

/** Called at opening time. */
export function planDay(scene: Scene, weekday: number) {
  const { chance, later } = scene;
  const sometime = (work: (scene: Scene) => Promise<unknown>) => later(chance.below(600) / 60, () => work(scene));
  for (let sales = (FOOTFALL[weekday] ?? 0) + chance.below(6); sales > 0; sales--) sometime(sellAtTheCounter);
  for (let orders = 2 + chance.below(4); orders > 0; orders--) sometime(takeAnOrder);
  if (chance.below(2)) sometime(chat);
  later(0, () => readAlerts(scene));
  later(0, () => scene.cast.clerk.call('till.open', { floatCents: FLOAT_CENTS }));
  later(10.5, (now) => cashUp(scene, now));
  if (weekday === 1) later(0, () => restock(scene));
}

export function sellAtTheCounter({ cast, shoppers, chance }: Scene) {
  const payments = [{ tender: chance.pick(['card', 'card', 'cash'] as const) }];
  const seller = chance.pick([cast.clerk, cast.clerk, cast.manager, cast.owner]);
  return unlessRefused(seller.call('orders.recordSale', { lines: shoppers.basket(), payments }));
}

export async function takeAnOrder(scene: Scene) {
  const { cast, shoppers, chance, later } = scene;
  const placed = await shoppers.order();
  if (!placed) return;
  const { order, customer } = placed;
  const { id } = order;
  if (chance.below(25) === 0)
    return later(3, () => cast.manager.call('orders.cancel', { id, reason: 'Ordered by mistake' }));
  if (order.address) later(0, (now) => deliver(scene, id, order.address ?? '', now));
  else later(22, () => cast.clerk.call('orders.complete', { id, tender: 'card' }));

  const [line] = order.lines;
  if (!line || chance.below(5) > 0) return;
  later(72, async () => {
    const request = { orderId: id, customer, lines: [{ sku: line.sku, qty: 1 }], reason: chance.pick(RETURN_REASONS) };
    const asked = await cast.channel.call('shopper.return', { storeId: cast.storeId, ...request });
    later(48, () => cast.manager.call('returns.approve', { id: asked.id }));
    later(120, () => cast.clerk.call('returns.receive', { id: asked.id }));
  });
}

async function deliver({ cast, later }: Scene, orderId: string, address: string, now: string) {
  const onTheHour = (hours: number) => `${addMilliseconds(now, hours * HOUR_MS).slice(0, 13)}:00:00.000Z`;
  const plan = {
    orderId,
    address,
    windowStart: onTheHour(23),
    windowEnd: onTheHour(26),
    driverMemberId: cast.driver.memberId,
  };
  const { id } = await cast.manager.call('deliveries.create', plan);
  (['picked_up', 'out_for_delivery', 'delivered'] as const).forEach((status, step) =>
    later(23 + step, () => cast.driver.call('deliveries.advance', { id, status, tender: 'card' })),
  );
}

export async function chat({ cast, shoppers, later }: Scene) {
  const { conversationId, answer } = await shoppers.write();
  later(20, async () => {
    await cast.clerk.call('chat.markRead', { id: conversationId });
    await cast.clerk.call('chat.send', { conversationId, body: answer });
  });
}

async function restock({ cast: { manager }, later }: Scene) {
  for (const { id } of (await manager.call('purchases.draft', {})).items) {
    const placed = await manager.call('purchases.place', { id });
    const lines = placed.lines.map((line) => ({ variantId: line.variantId, qty: stillToCome(line) }));
    later(96, () => manager.call('purchases.receive', { id, lines }));
  }
}

async function readAlerts({ cast }: Scene) {
  for (const member of [cast.owner, cast.manager, cast.clerk]) {
    const [newest] = (await member.call('notifications.list', { limit: 1 })).items;
    if (newest) await member.call('notifications.markRead', { throughId: newest.id });
  }
}

async function cashUp({ cast, chance }: Scene, now: string) {
  const { byTender } = await cast.owner.call('reports.sales', lastDays(1, localDate(now, TIME_ZONE)));
  const takenCents = byTender.find(({ name }) => name === 'Cash')?.netCents ?? 0;
  await cast.manager.call('till.close', {
    countedCents: FLOAT_CENTS + takenCents + chance.pick([0, 0, 0, 0, -100, 25]),
  });
}
