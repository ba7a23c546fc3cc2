import { screen } from '@testing-library/react-native';
import { openApp, stockedStore } from './testing/app';

let store, ids;

beforeAll(async () => {
  store = await stockedStore();
  const { asOwner, order } = store;
  const span = [-1, 1].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  const driverMemberId = (await asOwner('staff.list')).items[0].id;
  await asOwner('orders.complete', { id: order.id });
  ids = {
    order: order.id,
    customer: order.customerId,
    promotion: (
      await asOwner('promotions.create', {
        name: 'Spring',
        type: 'percent',
        value: 10,
        scope: 'all',
        startsAt: span[0],
        endsAt: span[1],
      })
    ).id,
    delivery: (
      await asOwner('deliveries.create', {
        orderId: order.id,
        address: 'Mill Lane',
        driverMemberId,
        windowStart: span[0],
        windowEnd: span[1],
      })
    ).id,
    return: (
      await asOwner('returns.create', {
        orderId: order.id,
        lines: [{ variantId: order.lines[0].variantId, qty: 1 }],
        reason: 'Chipped',
      })
    ).id,
  };
});

test.each([
  ['/promotions', 'Spring'],
  ['/promotion/:promotion', 'Before it began'],
  ['/promotion/:promotion/edit', 'Usage limit'],
  ['/customers', '+13125550142'],
  ['/customer/:customer', 'Order #1'],
  ['/deliveries', 'All days'],
  ['/delivery/:delivery', 'Timeline'],
  ['/tasks', 'Mill Lane'],
  ['/returns', '#1 · Ana'],
  ['/return/:return', 'Approve'],
  ['/order/:order/return', 'Refund $12.50'],
])('%s shows the server’s data', async (route, text) => {
  openApp(
    route.replace(/:(\w+)/, (_, name) => ids[name]),
    store.session,
  );
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
