import { expect, onTestFinished, test } from 'vitest';
import { overhear } from '../apps/server/src/testing/live';
import { queryPostgres } from '../apps/server/src/testing/postgres';
import { callerFor, openShop, PASSWORD, refusalOf, runningPromotion } from '../apps/server/src/testing/shop';
import { install, isLong, usePostgres } from './support/installation';
import { openTrade, ordersBeforeFault } from './support/trade';

const ROUNDS = isLong ? 20 : 2;
const postgres = usePostgres();

/** They start together on an empty database, so each test also shows that migrations and secrets are made once. */
async function twoProcesses(settings = {}) {
  const installation = await install({ ...(await postgres.emptyDatabase()), LOG_LEVEL: 'silent', ...settings });
  const servers = await Promise.all([installation.serve(), installation.serve()]);
  return { installation, servers, query: (statement) => queryPostgres(installation.env.DATABASE_URL, statement) };
}

const on = ({ url }, caller = {}) => callerFor({ ...caller, serverUrl: url });
const healthOf = (servers) => Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status));

test(`${ROUNDS} rounds of killing a process or crashing PostgreSQL lose no acknowledged order and repeat none`, async () => {
  const { installation, servers } = await twoProcesses();
  const trade = await openTrade(installation, servers[0]);
  for (let round = 0; round < ROUNDS; round++) {
    const victim = (round >> 1) % 2;
    await trade.during(servers, async () => {
      await trade.untilMoreOrders(ordersBeforeFault(round));
      if (round % 2 === 0) {
        await servers[victim].stop('SIGKILL');
        await trade.untilMoreOrders(10);
        servers[victim] = await installation.serve();
      } else {
        await postgres.crash();
        await postgres.start();
      }
      await trade.untilMoreOrders(10);
    });
    await trade.audit(servers[1 - victim]);
  }
  console.log(`PostgreSQL, ${ROUNDS} faults: ${trade.figures()}`);
});

// It takes the half minute for which PostgreSQL waits.
if (isLong) {
  test('a process that freezes in the middle of a sale does not keep the store’s lock', async () => {
    const { installation, servers, query } = await twoProcesses();
    const trade = await openTrade(installation, servers[0]);
    const lockHolders = () => query(`select 1 from pg_locks where locktype = 'advisory' and granted`);
    async function freezeInTransaction() {
      process.kill(servers[1].pid, 'SIGCONT');
      await trade.untilMoreOrders(20);
      process.kill(servers[1].pid, 'SIGSTOP');
      return lockHolders();
    }
    onTestFinished(async () => void (await servers[1].stop('SIGKILL')));
    await trade.during([servers[1]], async () => {
      await expect.poll(freezeInTransaction).toHaveLength(1);
      await expect.poll(lockHolders, { interval: 500 }).toEqual([]);
      await servers[1].stop('SIGKILL');
    });
    await trade.audit(servers[0]);
  });
}

test('200 shoppers racing over two processes get exactly the 10 units and the code’s 5 uses', async () => {
  const { installation, servers } = await twoProcesses();
  const shop = await openShop(servers[0]);
  const [scarce, alsoScarce] = [await shop.addItem('SCARCE'), await shop.addItem('ALSO-SCARCE')];
  await shop.addItem('PLENTY', { stock: 1000 });
  for (const code of ['FIVE', 'BOTH']) await shop.call('promotions.create', runningPromotion({ code, usageLimit: 5 }));

  const order = (shopper, sku, promotionCode) =>
    on(servers[shopper % 2], shop.channel).call('shopper.order', {
      storeId: shop.store.id,
      customer: { name: 'Ana', phone: `+1312555${1000 + shopper}` },
      lines: [{ sku, qty: 1 }],
      promotionCode,
    });
  async function race(attempt) {
    const outcomes = await Promise.allSettled(Array.from({ length: 200 }, (_, shopper) => attempt(shopper)));
    for (const { reason } of outcomes) if (reason) expect(reason.status).toBe(409);
    const won = outcomes.flatMap(({ value }) => value ?? []);
    return { orders: won.length, discounted: won.filter(({ discountCents }) => discountCents > 0).length };
  }

  expect(await race((shopper) => order(shopper, 'SCARCE'))).toEqual({ orders: 10, discounted: 0 });
  expect(await race((shopper) => order(shopper, 'PLENTY', 'FIVE'))).toEqual({ orders: 5, discounted: 5 });
  const withOrWithoutCode = (shopper) =>
    order(shopper, 'ALSO-SCARCE', 'BOTH').catch(() => order(shopper, 'ALSO-SCARCE'));
  expect(await race(withOrWithoutCode)).toEqual({ orders: 10, discounted: 5 });
  expect([await shop.stockOf(scarce), await shop.stockOf(alsoScarce)]).toEqual([0, 0]);
  await installation.succeed(['check']);
});

test('live updates, chat and a removal on one process reach the sockets of the other', async () => {
  const [here, there] = (await twoProcesses()).servers;
  const shop = await openShop(here);
  const member = await shop.addMember('Manager');
  const manager = on(there, member);
  const { customerId } = await shop.shopperOrders([[await shop.addItem('MUG'), 1]]);
  const conversation = await shop.call('chat.open', { customerId });
  const [store, thread] = [await overhear(manager), await overhear(manager, `/chat/${conversation.id}`)];

  await shop.addItem('CUP');
  await expect.poll(() => store.topics.has('catalog')).toBe(true);
  const message = { storeId: shop.store.id, customer: { name: 'Ana', phone: '+13125550142' }, body: 'Hi' };
  await shop.channel.call('shopper.message', message);
  await expect.poll(() => thread.topics.has('thread')).toBe(true);

  await shop.call('staff.remove', { id: member.id });
  expect((await refusalOf(manager.call('products.list', {}))).status).toBe(403);
  await expect.poll(() => [store.refused, thread.refused]).toEqual([true, true]);
  await shop.call('auth.signOut', {});
  expect((await refusalOf(on(there, shop).call('products.list', {}))).status).toBe(401);
});

test('wrong passwords are counted across processes', async () => {
  const { servers } = await twoProcesses({ RATE_LIMITS: 'on' });
  const { email } = await openShop(servers[0]);
  const signIn = (at, password) => refusalOf(on(servers[at % 2]).call('auth.signIn', { email, password }));
  for (let guess = 0; guess < 10; guess++) expect((await signIn(guess, 'not the password')).status).toBe(401);
  expect([(await signIn(0, PASSWORD)).status, (await signIn(1, PASSWORD)).status]).toEqual([429, 429]);
});

test('each job that falls due is taken by one process', async () => {
  const { query } = await twoProcesses();
  // They are on their last attempt and will fail, so their rows stay and show how often they were claimed.
  await query(`insert into jobs (id, kind, payload, attempts, "runAt")
    select n, 'unknown', '{}', 11, '2000-01-01' from generate_series(1, 200) n`);
  await expect
    .poll(() => query(`select attempts::int, count(*)::int from jobs where "runAt" is null group by 1`))
    .toEqual([{ attempts: 12, count: 200 }]);
});

test('while PostgreSQL is down health and sales say so, and afterwards all heals by itself', async () => {
  const { servers } = await twoProcesses();
  const shop = await openShop(servers[0]);
  const mug = await shop.addItem('MUG');
  const heard = await overhear(on(servers[1], shop));
  await postgres.crash();
  const whileDown = [await healthOf(servers), (await refusalOf(shop.sell([[mug, 1]]))).code];
  await postgres.start();
  expect(whileDown).toEqual([[503, 503], 'DATABASE_UNAVAILABLE']);
  await expect.poll(() => healthOf(servers)).toEqual([200, 200]);

  // Whatever was announced during the gap is lost, so the socket is told that everything may have changed.
  await expect.poll(() => heard.topics.has('promotions') || heard.connections > 1).toBe(true);
  heard.topics.clear();
  await shop.sell([[mug, 1]]);
  await expect.poll(() => heard.topics.has('orders')).toBe(true);
});

test('PostgreSQL learns of a big import without waiting for autovacuum', async () => {
  const { servers, query } = await twoProcesses();
  await query('alter table secrets set (autovacuum_enabled = off)');
  await query(`insert into secrets select n, '' from generate_series(1, 2000) n`);
  await openShop(servers[0]);
  const estimate = async () => (await query(`select reltuples from pg_class where relname = 'secrets'`))[0].reltuples;
  await expect.poll(estimate).toBeGreaterThanOrEqual(2000);
});
