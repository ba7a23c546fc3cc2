import { expect, test } from 'vitest';
import { openShop, useServer } from '../../testing/index';

const server = useServer();

test('each member sees the alerts that they could open, and reads them for themselves', async () => {
  const shop = await openShop(server);
  const clerk = await shop.addMember('Clerk');
  const order = await shop.shopperOrders([[await shop.addItem('TEA'), 6]]);
  const kinds = async (caller) =>
    (await caller.call('notifications.list', {})).items.map(({ kind, read }) => [kind, read]);
  expect(await kinds(shop)).toEqual([
    ['new_order', false],
    ['low_stock', false],
  ]);

  const { count, newest } = await clerk.call('notifications.unread', {});
  expect({ count, newest }).toMatchObject({
    count: 1,
    newest: { refId: order.id, title: 'New order #1', body: '6 items for Ana' },
  });
  await clerk.call('notifications.markRead', { throughId: newest.id });
  expect(await kinds(clerk)).toEqual([['new_order', true]]);
  expect((await shop.call('notifications.unread', {})).count).toBe(2);
});
