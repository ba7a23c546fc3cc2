import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { furnishedStore } from '../../testing/access/store';
import { useServer } from '../../testing/index';
import { findFaults } from './index';

const server = useServer();
const faultsIn = async (db) => (await findFaults(db, server.services().files)).faults;

beforeAll(async () => void (await furnishedStore(server)));

test('a store with one of everything has no fault', async () => {
  expect(await server.database.snapshot(faultsIn)).toEqual([]);
});

test.each([
  ['update "stockLevels" set stock = stock + 1', /SKU "MUG": its stock is \d+, but its movements come to \d+/],
  ['delete from "stockMovements" where number = 2', /its number of movements/],
  [
    'update "orderLines" set "totalCents" = 1',
    /Order 1: its total is 1000, but its lines and delivery fee come to 1\./,
  ],
  ['update "orderLines" set qty = qty + 1', /its subtotal/],
  ['update payments set "amountCents" = 1', /Order 2: its paid amount is 9000, but its payments come to 1\./],
  ['update refunds set "amountCents" = 9001', /Order 2: its sum of refunds is 9001, but its payments come to 9000\./],
  [`update refunds set status = 'failed'`, /its refunded amount is 1000, but its finished refunds come to 0\./],
  ['update "orderCounts" set pending = 7', /"pending": its count is 7/],
  ['update customers set "loyaltyPoints" = 5', /balance of points is 5/],
  ['delete from "dailyTotals"', /The total dailyTotals .* differs from the orders/],
  [`update photos set id = id || 'x'`, /The file photos\/.*x-full.jpg is missing/],
])('after %s the fault is named', async (damage, fault) => {
  const damaged = server.database.write('test', async (db) => {
    await sql.raw(damage).execute(db);
    // Rejecting rolls the damage back.
    throw await faultsIn(db);
  });
  await expect(damaged).rejects.toContainEqual(expect.stringMatching(fault));
});
