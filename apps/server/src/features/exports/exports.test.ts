import { headersOf } from '@retail-merchant/client';
import { contract } from '@retail-merchant/core';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { furnishedStore } from '../../testing/access/store';
import { importFile, preview, productsOf } from '../../testing/importing';
import { openShop, signUp, useServer } from '../../testing/index';

const server = useServer();

const awkward = fc.constantFrom(
  ...`= + - @ ' " , ; \t \n \r\n ＝ é ß 😀 שם <b> &amp; \\n 007 1,250 Regular ="1"`.split(' '),
);
const text = fc.array(fc.oneof(awkward, fc.string({ maxLength: 4 })), { maxLength: 4 }).map((parts) => parts.join(''));
const filled = text.filter((value) => value.trim() !== '');
const amount = fc.oneof(fc.constantFrom(0, 1250, 1_250_000), fc.integer({ min: 0, max: 999_999_999_999 }));

const product = fc.nat(3).chain((options) =>
  fc.record({
    name: fc.oneof(filled, fc.constant('=Twin')),
    description: text,
    category: text,
    archived: fc.boolean(),
    rate: fc.nat(2),
    optionNames: fc.array(filled, { minLength: options, maxLength: options }),
    variants: fc.array(
      fc.record({
        sku: text.map((value) => value.replace(/\s/g, '')),
        optionValues: fc.array(filled, { minLength: options, maxLength: options }),
        priceCents: amount,
        costCents: fc.option(amount),
        barcode: text,
        stock: fc.nat(5000),
        lowStockThreshold: fc.nat(5000),
        tracked: fc.boolean(),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  }),
);

async function taxedShop(currency, person) {
  const shop = await openShop(server, { currency }, person);
  const rates = ['Standard', '=Low'].map((name) => ({ name, percent: 5 }));
  const { tax } = await shop.call('stores.setTax', { pricesIncludeTax: true, rates });
  return { ...shop, rateIds: tax.rates.map(({ id }) => id) };
}

async function catalogOf(shop) {
  const all = [...(await productsOf(shop)), ...(await productsOf(shop, { archived: true }))];
  return all.map(({ id, storeId, taxRateId, variants, ...rest }) => ({
    ...rest,
    rate: shop.rateIds.indexOf(taxRateId),
    variants: variants.map(({ id: variantId, productId, ...variant }) => variant),
  }));
}

test('exported products import back unchanged, and no cell is a formula', async () => {
  const person = await signUp(server);
  const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
  await fc.assert(
    fc.asyncProperty(currencies, fc.array(product, { maxLength: 8, size: 'max' }), async (currency, drafts) => {
      const [first, second] = [await taxedShop(currency, person), await taxedShop(currency, person)];
      for (const [at, { archived, rate, ...draft }] of drafts.entries()) {
        const variants = draft.variants.map((variant, position) => ({
          ...variant,
          sku: `${variant.sku}.${at}${position}`,
        }));
        const input = { ...draft, variants, taxRateId: first.rateIds[rate] };
        if (!contract['products.create'].input.safeParse(input).success) continue;
        const { id } = await first.call('products.create', input);
        if (archived) await first.call('products.archive', { ids: [id] });
      }
      const { csv } = await first.call('exports.products', {});
      expect(
        Papa.parse(csv)
          .data.flat()
          .filter((cell) => /^[=+@\t]|^-[^\d]/.test(cell)),
      ).toEqual([]);
      expect((await importFile(second, csv)).rejected).toEqual([]);
      expect(await catalogOf(second)).toEqual(await catalogOf(first));
      const again = await preview(first, csv, { updateExisting: true, setStock: true });
      expect(again.rows.filter(({ outcome }) => outcome !== 'unchanged')).toEqual([]);
    }),
    { seed: 9, numRuns: 30 },
  );
});

/** They belong to people or to the server, or hold files on their way in. */
const NOT_THE_STORES = [
  ...['users', 'sessions', 'passwordResets', 'usedNonces', 'pushTokens'],
  ...['migrations', 'secrets', 'commands', 'jobs', 'rateLimits', 'refundLedger', 'importParts'],
];

test('the whole store’s export has every table and photo, no secret, and nothing of another store', async () => {
  const people = await Promise.all(Array.from({ length: 5 }, () => signUp(server)));
  const { shop, has } = await furnishedStore(server, people);
  const rows = Array.from({ length: 1200 }, (_, at) => `S${at},Item,1`);
  await importFile(shop, ['sku,name,price', ...rows].join('\n'));
  const neighbour = await openShop(server, { name: 'Next door' }, people[0]);
  await neighbour.sell([[await neighbour.addItem('THEIRS'), 1]]);
  const { reader } = server.database;
  const sms = { storeId: shop.store.id, accountSid: 'AC1', from: '+13125550100', sealedToken: 'a sealed token' };
  await server.database.write(shop.store.id, (db) => db.insertInto('smsAccounts').values(sms).execute());

  const response = await fetch(`${server.url}/api/exports/store`, { headers: headersOf(shop) });
  expect(response.headers.get('cache-control')).toBe('no-store');
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const tables = (await reader.introspection.getTables()).filter(({ name }) => !NOT_THE_STORES.includes(name));
  expect(Object.keys(files).sort()).toEqual(
    [
      ...['products.csv', 'customers.csv', `photos/${has.photo}.jpg`, `photos/${has.returnPhoto}.jpg`],
      ...tables.map(({ name }) => `tables/${name}.csv`),
    ].sort(),
  );
  for (const { name } of tables) {
    const saved = await reader
      .selectFrom(name)
      .selectAll()
      .where(name === 'stores' ? 'id' : 'storeId', '=', shop.store.id)
      .execute();
    const { data } = Papa.parse(strFromU8(files[`tables/${name}.csv`]), { header: true, skipEmptyLines: true });
    expect([name, data.length]).toEqual([name, saved.length]);
  }

  const everything = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();
  const valuesOf = async (table, column) =>
    (await reader.selectFrom(table).select(column).execute()).flatMap((row) => row[column] ?? []);
  const secrets = [
    ...[shop.token, shop.channel.token, sms.sealedToken],
    ...(await valuesOf('users', 'passwordHash')),
    ...(await valuesOf('stores', 'channelKeyHash')),
    ...(await valuesOf('members', 'inviteCodeHash')),
    ...(await valuesOf('members', 'inviteNonce')),
    ...(await valuesOf('secrets', 'value')),
  ];
  expect([...secrets, neighbour.store.id, 'Next door', 'THEIRS'].filter((word) => everything.includes(word))).toEqual(
    [],
  );
});
