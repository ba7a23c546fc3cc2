import { expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();

test('a customer is found by name, or by phone as it is written locally, and no two share a number', async () => {
  const shop = await openShop(server, { timezone: 'Europe/London' });
  const zoe = await shop.call('customers.save', { name: 'Zoë Hart', phone: '020 7946 0123' });
  await shop.call('customers.save', { name: 'Ali', email: '' });
  const names = async (search) => (await shop.call('customers.list', { search })).items.map(({ name }) => name);
  expect([await names(''), await names('ZOE'), await names('020 7946')]).toEqual([
    ['Ali', 'Zoë Hart'],
    ['Zoë Hart'],
    ['Zoë Hart'],
  ]);
  expect(
    (await refusalOf(shop.call('customers.save', { name: 'Other', phone: '+442079460123' }))).data.fields.phone,
  ).toMatch(/Zoë Hart/);

  await shop.call('customers.save', { id: zoe.id, name: 'Zoë Bell', phone: zoe.phone });
  await shop.sell([[await shop.addItem('MUG'), 1]], { customerId: zoe.id });
  expect((await shop.call('orders.byCustomer', { customerId: zoe.id })).items).toMatchObject([
    { customerName: 'Zoë Bell' },
  ]);
});
