import { expect, test } from 'vitest';
import { install, isLong } from './support/installation';
import { openTrade, ordersBeforeFault } from './support/trade';

const ROUNDS = isLong ? 100 : 4;

test(`${ROUNDS} rounds of kill -9 under load on SQLite lose no acknowledged order and repeat none`, async () => {
  const installation = await install();
  let server = await installation.serve();
  const trade = await openTrade(installation, server);
  for (let round = 0; round < ROUNDS; round++) {
    await trade.during([server], async () => {
      await trade.untilMoreOrders(ordersBeforeFault(round));
      await server.stop('SIGKILL');
    });
    server = await installation.serve();
    await trade.audit(server);
  }
  console.log(`SQLite, ${ROUNDS} kills: ${trade.figures()}`);
});

test('SIGTERM under load ends the server cleanly', async () => {
  const installation = await install();
  const server = await installation.serve();
  const trade = await openTrade(installation, server);
  const exitCode = await trade.during([server], () => trade.untilMoreOrders(50).then(() => server.stop()));
  expect(exitCode).toBe(0);
  await trade.audit(await installation.serve());
});
