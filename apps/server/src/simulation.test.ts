// Tills and shoppers on a bad network, with restarts and wrong clocks. SEEDS=1000 runs more than the usual few.
import { Refusal } from '@retail-merchant/core';
import { sumOf } from '@retail-merchant/core/collections';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { chargedSale, memoryStorage, openShop, openTill, signUp, useServer } from './testing/index';

const SEEDS = Number(process.env.SEEDS ?? 12);
const STEPS = 40;
const MISHAPS = ['request dropped', 'request dropped', 'reply lost', 'sent twice', undefined, undefined, undefined];
const server = useServer();
let owner;
beforeAll(async () => void (owner = await signUp(server)));

async function simulate(seed, faults = {}) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 1500 });
  const below = (limit) => rolls.pop() % limit;
  const pick = (items) => items[below(items.length)];
  const shop = await openShop(server, {}, owner);
  const items = [await shop.addItem('A', { stock: 25 }), await shop.addItem('B', { stock: 6, priceCents: 335 })];
  let isStormy = false;
  const tills = await Promise.all(
    [-30, 0, 30].map(async (hoursOff) => {
      const now = () => new Date(Date.now() + hoursOff * 3_600_000).toISOString();
      const options = {
        storage: memoryStorage(),
        network: () => (isStormy ? pick(MISHAPS) : undefined),
        now,
        ...faults,
      };
      const till = { options, ...(await openTill(shop, options)) };
      await till.catalog.pull();
      return till;
    }),
  );
  const [sales, received, ordered] = [[], [], []];
  const refusedForStock = (error) => expect(error).toMatchObject({ constructor: Refusal, code: 'INSUFFICIENT_STOCK' });

  async function sell(till) {
    const { name, input } = chargedSale([[till.catalog.get(pick(items).id), 1 + below(3)]], {
      soldAt: till.options.now(),
    });
    // A sale that is refused to the seller's face is not made, and no money is taken.
    await till.queue.submit(name, input, 'Sale', 60_000).then(() => sales.push(input), refusedForStock);
  }
  const steps = [
    ...Array(8).fill(sell),
    ...Array(3).fill(async (till) => {
      const input = { variantId: pick(items).id, delta: 1 + below(3), reason: 'received' };
      await till.queue.submit('stock.adjust', input, 'Received', 60_000);
      received.push(input);
    }),
    ...Array(3).fill((till) =>
      Promise.all([
        till.queue.drain(),
        shop.shopperOrders([[pick(items), 1]]).then((order) => ordered.push(order), refusedForStock),
      ]),
    ),
    (till) => till.catalog.pull().catch(() => undefined),
    async (till) => Object.assign(till, await openTill(shop, till.options)),
    async () => {
      const { id, productId, sku } = pick(items);
      await shop.call('products.update', {
        id: productId,
        name: sku,
        variants: [{ id, sku, priceCents: 100 + below(900) }],
      });
    },
    () => below(4) === 0 && server.restart(),
  ];
  isStormy = true;
  for (let step = 0; step < STEPS; step++) await pick(steps)(pick(tills));
  isStormy = false;
  for (const till of tills) await till.queue.drain();

  const entries = (await Promise.all(tills.map((till) => till.queue.entries()))).flat();
  const needAttention = entries.filter(({ state }) => state === 'refused').map(({ input }) => input.id);
  const recorded = (await shop.call('orders.byStatus', { status: 'completed', limit: 200 })).items;
  expect(entries.filter(({ state }) => state === 'waiting')).toEqual([]);
  expect([...recorded.map(({ id }) => id), ...needAttention].sort(), 'each sale once').toEqual(
    sales.map(({ id }) => id).sort(),
  );

  const stood = sales.filter(({ id }) => !needAttention.includes(id));
  const takenCents = sumOf(stood, ({ payments }) => payments[0].amountCents);
  const kept = await server.database.reader
    .selectFrom('dailyTotals')
    .selectAll()
    .where('split', '=', 'channel')
    .where('storeId', '=', shop.store.id)
    .execute();
  expect([sumOf(recorded, (order) => order.paidCents), sumOf(kept, (day) => day.revenueCents)], 'money').toEqual([
    takenCents,
    takenCents,
  ]);

  for (const item of items) {
    const unitsOf = (lines, field) => sumOf(lines, (line) => (line.variantId === item.id ? line[field] : 0));
    const stock =
      item.stock +
      unitsOf(received, 'delta') -
      unitsOf(
        [...stood, ...ordered].flatMap(({ lines }) => lines),
        'qty',
      );
    const movements = (await shop.call('stock.movements', { variantId: item.id, limit: 200 })).items;
    await tills[0].catalog.pull();
    expect(
      [await shop.stockOf(item), sumOf(movements, ({ delta }) => delta), tills[0].catalog.get(item.id).stock],
      'stock',
    ).toEqual([stock, stock, stock]);
    expect(movements.every(({ stockAfter }) => stockAfter >= 0)).toBe(true);
  }
}

test.each(Array.from({ length: SEEDS }, (_, seed) => seed))('seed %i loses no sale and counts none twice', (seed) =>
  simulate(seed),
);

test('it catches a client that leaves out its command ids', async () => {
  const run = async () => {
    for (let seed = 0; seed < 10; seed++) await simulate(seed, { forgetsCommandIds: true });
  };
  await expect(run()).rejects.toThrow(/^stock: /);
});
