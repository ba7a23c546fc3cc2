import { screen, userEvent } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { openApp, stockedStore } from './testing/app';

test.each([
  ['/staff', 'Invite'],
  ['/settings', 'Chat messages'],
  ['/activity', 'Channel key'],
  ['/unsent', 'Everything is sent'],
  ['/review', 'Nothing to review'],
  ['/account', 'Unlock for refunds and staff'],
  ['/join', 'Invitation code'],
])('%s shows the server’s data', async (route, text) => {
  openApp(route, (await stockedStore()).session);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a device that is set to ask keeps Staff shut until it is unlocked', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValueOnce({ success: true });
  openApp('/staff', { ...(await stockedStore()).session, asksToUnlock: true });
  const unlock = await screen.findByRole('button', { name: 'Unlock' });
  expect(screen.queryByText('Invite')).toBeNull();
  await userEvent.press(unlock);
  expect(await screen.findByText('Invite')).toBeOnTheScreen();
});

test('a refund is not sent if the device is not unlocked', async () => {
  const { session, order, asOwner } = await stockedStore();
  await asOwner('orders.recordPayment', { id: order.id, tender: 'cash' });
  authenticateAsync.mockResolvedValueOnce({ success: false });
  openApp(`/order/${order.id}`, { ...session, asksToUnlock: true });
  for (const name of ['Cancel order', 'Customer asked', 'Cancel and refund $25.00'])
    await userEvent.press(await screen.findByRole('button', { name }));
  expect(await screen.findByText('This needs the device to be unlocked.')).toBeOnTheScreen();
  expect((await asOwner('orders.get', { id: order.id })).status).toBe('pending');
});
