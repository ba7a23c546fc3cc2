import axe from 'axe-core';
import { expect, openAs, test, WIDE } from './support';
import { shopForRoutes, SIGNED_OUT_ROUTES, STORE_ROUTES } from './support/routes';

const LOOKS = {
  'a small phone, light': { viewport: { width: 360, height: 640 }, colorScheme: 'light' },
  'a desktop, dark': { viewport: WIDE, colorScheme: 'dark' },
};

async function faultsAt(page, url) {
  const faults = [];
  const note = (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`);
  page.on('console', note);
  await page.goto(url);
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  for (const { id, impact, nodes } of violations)
    if (impact === 'serious' || impact === 'critical') faults.push(`${id}: ${nodes[0].html.slice(0, 200)}`);
  if (await page.getByText(/could not be loaded|stopped working/).count()) faults.push('It shows a failure');
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: test.info().outputPath(`${url.replace(/\W+/g, '-')}.png`) });
  page.off('console', note);
  return faults.map((fault) => `${url} ${fault}`);
}

for (const [name, look] of Object.entries(LOOKS)) {
  test.describe(name, () => {
    test.use(look);

    test('no route has a serious fault of access, logs an error or asks another host', async ({ page, server }) => {
      test.setTimeout(600_000);
      const { shop, urlOf } = await shopForRoutes(server);
      const faults = [];
      for (const route of SIGNED_OUT_ROUTES) faults.push(...(await faultsAt(page, route)));
      await page.evaluate(() => localStorage.clear());
      await openAs(page, shop);
      for (const route of STORE_ROUTES) faults.push(...(await faultsAt(page, urlOf(route))));
      expect(faults).toEqual([]);
    });
  });
}
