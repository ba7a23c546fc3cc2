import { expect, test } from 'vitest';
import { previewCustomers } from '../../testing/importing';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const customersOf = async (shop) => (await shop.call('customers.list', {})).items;
const importCustomers = async (shop, file) =>
  shop.call('imports.commitCustomers', { id: (await previewCustomers(shop, file)).id });

const FILE = `First Name,Last Name,Email,Accepts Email Marketing,Phone,Accepts SMS Marketing
Ana,Silva,ANA@example.com,no,'+13125550142,yes
Ben,,ben@example.com,yes,,no
Ana,S.,,no,(312) 555-0142,no
Cy,,,,,
Di,,not an address,no,,no
Ed,,,no,1.31256E+10,no`;

test('customers come in once each, with consent to texts only where it was given', async () => {
  const shop = await openShop(server);
  const { id } = await previewCustomers(shop, FILE);
  expect((await refusalOf(shop.call('imports.commit', { id }))).status).toBe(404);
  expect(await shop.call('imports.commitCustomers', { id })).toEqual({
    customersCreated: 3,
    customersUpdated: 0,
    rejected: [
      { row: 5, message: expect.stringMatching(/email address/) },
      { row: 6, message: expect.stringMatching(/lost its digits/) },
    ],
  });
  expect(await customersOf(shop)).toMatchObject([
    { name: 'Ana Silva', phone: '+13125550142', email: 'ana@example.com', acceptsOffers: true },
    { name: 'Ben', acceptsOffers: false },
    { name: 'Cy', phone: null, email: null },
  ]);
  expect(await importCustomers(shop, FILE)).toMatchObject({ customersCreated: 0, customersUpdated: 0 });

  const { csv } = await shop.call('imports.customerErrors', { id });
  expect(await importCustomers(shop, csv.replace('not an address', 'di@example.com'))).toMatchObject({
    customersCreated: 1,
    rejected: [{ row: 2 }],
  });
});

test('a known customer gains a missing contact, and keeps their name and their refusal of offers', async () => {
  const shop = await openShop(server);
  await shop.call('customers.save', { name: 'Ana', phone: '312 555 0142' });
  expect(await importCustomers(shop, FILE)).toMatchObject({ customersCreated: 2, customersUpdated: 1 });
  expect((await customersOf(shop))[0]).toMatchObject({ name: 'Ana', email: 'ana@example.com', acceptsOffers: false });
});

test('exported customers import into another store as they were', async () => {
  const [first, second] = [await openShop(server), await openShop(server)];
  await importCustomers(
    first,
    'name,phone,email,accepts offers,texts stopped\n=Ana,+13125550142,,yes,yes\nBen,,b@example.com,,',
  );
  const { csv } = await first.call('exports.customers', {});
  expect(csv).toContain(`"'=Ana","'+13125550142",,yes,yes,0`);
  await importCustomers(second, csv);
  expect((await second.call('exports.customers', {})).csv).toBe(csv);
});
