import { PLAN } from '../apps/server/src/testing/access/samples';
import { runningPromotion } from '../apps/server/src/testing/shop';
import { button, expect, field, openAs, shown, tab, test } from './support';

const dollars = (cents) => `${cents < 0 ? '-' : ''}$${(Math.abs(cents) / 100).toFixed(2)}`;
const startingWith = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function tap(page, ...names) {
  for (const name of names) await button(page, name).click();
}

async function fillIn(page, values, action) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await tap(page, action);
}

async function ringUp(page, ...names) {
  for (const name of names) await startingWith(page, `${name} \\$`).click();
}

/** The amount stands in one row with its label. */
const expectFigure = (within, label, cents) =>
  expect(shown(within, label).last().locator('xpath=ancestor::*[contains(., "$")][1]')).toContainText(dollars(cents));

/** Taps a print button, and gives the page that went to the printer. */
async function printed(page, name) {
  await page.locator('#printout').evaluateAll((frames) => frames.forEach((frame) => frame.remove()));
  await tap(page, name);
  return page.locator('#printout').getAttribute('srcdoc');
}

async function onPaper(page, html, read) {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  // A printer has more dots than a screen.
  await paper.addStyleTag({ content: 'html { zoom: 2.5 }' });
  return read(paper).finally(() => paper.close());
}

async function expectReceipt(page, opener, rows) {
  await tap(page, opener);
  for (const size of ['Print 80 mm', 'Print A4']) {
    const text = await onPaper(page, await printed(page, size), (paper) => paper.locator('body').innerText());
    for (const row of rows)
      expect(text.replace(/\s+/g, ' ')).toContain(
        row.map((cell) => (typeof cell === 'number' ? dollars(cell) : cell)).join(' '),
      );
  }
  await tap(page, 'Close');
}

for (const isIncluded of [false, true]) {
  test(`a full day, with tax ${isIncluded ? 'included' : 'added'}: the drawer, the reports and the receipts agree`, async ({
    page,
    browser,
    shop,
  }) => {
    test.slow();
    // The day's figures, worked out without the product's code. Tea is taxed at 5%, and the rest at 20%.
    const [MUG, JUG, TEA, FLOAT, FEE, PAID_OUT] = [1250, 1999, 435, 10_000, 300, 725];
    function taxed(priceCents, percent) {
      const tax = Math.round((priceCents * percent) / (isIncluded ? 100 + percent : 100));
      const gross = isIncluded ? priceCents : priceCents + tax;
      return { tax, gross, net: gross - tax };
    }
    const [twoMugs, jug] = [taxed(2 * MUG, 20), taxed(JUG, 20)];
    const [tea, twoTeas, threeTeas] = [1, 2, 3].map((units) => taxed(units * TEA, 5));
    const mugBack = { gross: Math.floor(twoMugs.gross / 2), tax: Math.floor(twoMugs.tax / 2) };
    const [first, second, delivered] = [twoMugs.gross + tea.gross, jug.gross + threeTeas.gross, twoTeas.gross + FEE];
    const difference = jug.gross - mugBack.gross;
    const cashSales = first + (second - 2000) + jug.gross + difference;
    const expected = FLOAT + cashSales - jug.gross + delivered - PAID_OUT;

    await openAs(page, shop, '/settings');
    await fillIn(page, { 'Tax id': 'US-12-3456789' }, 'Save');
    await startingWith(page, 'Tax Off').click();
    for (const [name, percent] of [
      ['Standard', '20'],
      ['Reduced', '5'],
    ]) {
      await tap(page, 'Add a rate');
      await field(page, 'Name').last().fill(name);
      await field(page, 'Percent').last().fill(percent);
    }
    if (isIncluded) await page.getByRole('switch', { name: 'Prices include tax' }).click();
    await tap(page, 'Save');
    await expect(shown(page, 'Standard 20%, Reduced 5%')).toBeVisible();
    const taxRateId = (await shop.call('stores.mine', {})).items[0].store.tax.rates[1].id;
    await shop.addItem('MUG', { priceCents: MUG });
    await shop.addItem('JUG', { priceCents: JUG });
    const {
      variants: [teaVariant],
    } = await shop.call('products.create', {
      name: 'TEA',
      taxRateId,
      variants: [{ sku: 'TEA', priceCents: TEA, stock: 20 }],
    });

    await page.goto('/till');
    await tap(page, 'Open a shift');
    await fillIn(page, { Float: '100' }, 'Open');
    await expectFigure(page, 'Float', FLOAT);

    await test.step('a cash sale with change', async () => {
      await page.goto('/sell');
      await ringUp(page, 'MUG', 'MUG', 'TEA');
      await tap(page, '$50.00');
      await expectFigure(page, 'Change', 5000 - first);
      await expectReceipt(page, 'Receipt', [
        ['Corner Shop 1 Main Street Tax id US-12-3456789 Receipt #1'],
        ['Total', first, 'Cash', 5000, 'Change', 5000 - first],
        ['Standard 20%', twoMugs.net, twoMugs.tax, 'Reduced 5%', tea.net, tea.tax],
      ]);
    });

    await test.step('a split sale', async () => {
      await ringUp(page, 'JUG', 'TEA', 'TEA', 'TEA');
      await tap(page, 'Other, split');
      await fillIn(page, { Card: '20' }, 'Rest by cash');
      await tap(page, 'Sell');
      await expect(shown(page, `Sold for ${dollars(second)} · Order #2`)).toBeVisible();
      await expectReceipt(page, 'Receipt', [['Total', second, 'Card', 2000, 'Cash', second - 2000]]);
    });

    await test.step('a void', async () => {
      await ringUp(page, 'JUG');
      await tap(page, 'Cash', 'Void', `Void and refund ${dollars(jug.gross)}`);
      await expect(shown(page, 'Voided')).toBeVisible();
      await expectReceipt(page, 'Refund receipt', [
        ['Refund #3-R1'],
        ['Total', jug.gross, 'Cash', jug.gross],
        ['Standard 20%', jug.net, jug.tax],
      ]);
    });

    await test.step('an exchange', async () => {
      await page.goto('/orders');
      await tap(page, 'Find an order');
      await fillIn(page, { 'Order number': '1' }, 'Find');
      await tap(page, 'Return items', 'One more MUG', 'Exchange');
      await ringUp(page, 'JUG');
      await expectFigure(page, 'To pay', difference);
      await tap(page, 'Cash');
      await expect(shown(page, /nothing to hand back/)).toBeVisible();
      await expectReceipt(page, 'Receipt', [
        ['Total', jug.gross, 'Exchanged goods', mugBack.gross, 'Cash', difference],
      ]);
    });

    await test.step('cash on delivery', async () => {
      const driver = await shop.addMember('Driver');
      const { id: orderId } = await shop.shopperOrders([[teaVariant, 1]]);
      await shop.call('deliveries.create', {
        ...PLAN,
        windowStart: '2020-01-01T10:00:00Z',
        windowEnd: new Date().toISOString(),
        orderId,
        driverMemberId: driver.id,
      });
      await page.goto(`/order/${orderId}`);
      await tap(page, 'Edit', 'One more TEA');
      await field(page, 'Delivery fee').fill('3');
      await expectFigure(page, 'Total', delivered);
      await tap(page, 'Save');

      const van = await browser.newPage();
      await openAs(van, driver);
      await tap(van, `Delivered with ${dollars(delivered)} by cash`);
      await expect(shown(van, `You hold ${dollars(delivered)} in cash. Hand it over at the counter.`)).toBeVisible();
      await page.goto('/till');
      await startingWith(page, 'Driver Collected').click();
      await tap(page, 'Put it in the drawer');
      await expect(shown(van, /You hold/)).toBeHidden();
      await van.close();
    });

    await tap(page, 'Pay out');
    await fillIn(page, { Amount: '7.25', Reason: 'Milk' }, 'Save');
    await expectFigure(page, 'Paid out: Milk', -PAID_OUT);
    await expect(page.getByText(dollars(expected))).toHaveCount(0);
    await tap(page, 'Count and close');
    await fillIn(page, { 'Cash counted': dollars(expected - 10) }, 'Close the shift');
    await expect(shown(page, 'The drawer is $0.10 short.')).toBeVisible();
    const drawer = {
      'Cash sales': cashSales,
      'Cash refunds': -jug.gross,
      'Handed over by Driver': delivered,
      Expected: expected,
      Card: 2000,
    };
    for (const [label, cents] of Object.entries(drawer)) await expectFigure(page, label, cents);
    await tap(page, 'Close');
    await tab(page, 'Past shifts').click();
    await expect(startingWith(page, 'Shift 1')).toContainText('$0.10 short');

    await page.goto('/reports');
    const [revenue, refunds] = [first + second + 2 * jug.gross + delivered, jug.gross + mugBack.gross];
    const report = {
      Revenue: revenue,
      Refunds: refunds,
      Net: revenue - refunds,
      Cash: expected - FLOAT + PAID_OUT,
      Card: 2000,
      'Standard 20%': twoMugs.tax + 2 * jug.tax - mugBack.tax,
      'Reduced 5%': tea.tax + twoTeas.tax + threeTeas.tax,
    };
    for (const [label, cents] of Object.entries(report)) await expectFigure(page, label, cents);
  });
}

test('with no connection, a sale with a custom item, a discount, a note and change has its receipt, and syncs as it was', async ({
  page,
  context,
  shop,
}) => {
  await shop.addItem('MUG');
  await shop.call('stores.setTax', { pricesIncludeTax: false, rates: [{ name: 'Tax', percent: 10 }] });
  await openAs(page, shop, '/sell');
  await ringUp(page, 'MUG');
  await context.setOffline(true);
  await tab(page, 'Cart (1)').click();
  await tap(page, 'Custom item');
  await fillIn(page, { Price: '5', Name: '<b>Wrap</b>' }, 'Add to cart');
  await tap(page, 'Discount');
  await fillIn(page, { 'Percent off': '20' }, 'Apply');
  await tap(page, 'Note');
  await fillIn(page, { Note: 'Birthday' }, 'Save note');
  await tap(page, '$20.00');
  await expect(shown(page, 'Sold for $13.20 · Saved on this device')).toBeVisible();
  await expectReceipt(page, 'Receipt', [
    ['Note: Birthday'],
    ['<b>Wrap</b>'],
    ['Discount', -300, 'Tax 10%', 120, 'Total', 1320, 'Cash', 2000, 'Change', 680],
  ]);

  await context.setOffline(false);
  await expect
    .poll(async () => (await shop.call('orders.byStatus', { status: 'completed' })).items)
    .toMatchObject([{ totalCents: 1320, changeCents: 680, note: 'Birthday' }]);
  expect((await shop.call('orders.toReview', {})).items).toEqual([]);
});

test('a parked cart outlives a restart, and its customer spends points and is sent the receipt', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG');
  await shop.call('promotions.create', runningPromotion({ type: 'loyalty', pointsPerUnit: 10 }));
  await shop.sell([[mug, 3]], { newCustomer: { name: 'Ana', phone: '3125550142' } });
  await openAs(page, shop, '/settings');
  await fillIn(page, { 'A loyalty point is worth': '0.02' }, 'Save');
  await expect(shown(page, 'Settings are saved')).toBeVisible();

  await page.goto('/sell');
  await ringUp(page, 'MUG');
  await tab(page, 'Cart (1)').click();
  await tap(page, 'Add customer');
  await startingWith(page, 'Ana').click();
  await tap(page, 'Park the cart');
  await expect(shown(page, 'The cart is empty')).toBeVisible();
  await page.reload();
  await tab(page, 'Cart').click();
  await tap(page, 'Parked (1)');
  await startingWith(page, 'Ana').click();
  await tap(page, 'Spend points', 'Apply');
  await expectFigure(page, '300 points', -600);
  await tap(page, 'Card');
  await expect(shown(page, 'Sold for $4.00 · Order #2')).toBeVisible();
  await tap(page, 'Receipt', 'Send');
  await expect(shown(page, 'It is posted to your shopper channel.')).toBeVisible();
});

test('a wrong tender is corrected, and an exchange for less says what to hand back', async ({ page, shop }) => {
  await shop.addItem('CUP', { priceCents: 600 });
  const { id } = await shop.sell([[await shop.addItem('MUG'), 1]]);
  await openAs(page, shop, `/order/${id}`);
  await startingWith(page, 'Cash .* Correct').click();
  await tap(page, 'Card');
  await expect(startingWith(page, 'Card .* Correct')).toBeVisible();
  await tap(page, 'Return items', 'Exchange');
  await ringUp(page, 'CUP');
  await expectFigure(page, 'To hand back', 400);
  await tap(page, 'Exchange');
  await expect(shown(page, /hand back \$4\.00 to their card/)).toBeVisible();
});

test('an item of a paid order is substituted, and the camera finds the order by its packing slip', async ({
  page,
  withCamera,
  shop,
}) => {
  await shop.addItem('CUP', { priceCents: 600 });
  const { id } = await shop.shopperOrders([[await shop.addItem('MUG'), 2]], { paymentRef: 'pi_1' });
  await openAs(page, shop, `/order/${id}`);
  await tap(page, 'Edit', 'Substitute MUG');
  await startingWith(page, 'CUP').click();
  await tap(page, 'Save and refund $8.00');
  await expect(
    shown(page, /has changed: no MUG, now 2 × CUP\. It now comes to \$12\.00\. You will get \$8\.00 back/),
  ).toBeVisible();

  const code = await onPaper(page, await printed(page, 'Packing slip'), (paper) => paper.locator('.qr').screenshot());
  const phone = await withCamera([[code, 25]]);
  await openAs(phone, shop, '/orders');
  await tap(phone, 'Find an order', 'Scan a receipt');
  await expect(shown(phone, 'Order #1')).toBeVisible();
});

test('a printed label rings its item up', async ({ page, withCamera, shop }) => {
  const { productId } = await shop.addItem('MUG-1');
  await openAs(page, shop, `/labels?productId=${productId}`);
  await tap(page, 'As many as in stock');
  const label = await onPaper(page, await printed(page, 'Print 10 labels'), (paper) =>
    paper.locator('.label').last().screenshot(),
  );
  const phone = await withCamera([[label, 25]]);
  await openAs(phone, shop, '/sell');
  await tap(phone, 'Scan');
  await expect(field(phone, 'Quantity of MUG-1')).toHaveValue('1');
});
