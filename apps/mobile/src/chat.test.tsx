import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { openApp, stockedStore } from './testing/app';

const ANA = { name: 'Ana', phone: '3125550142' };

test.each([
  ['/chat', 'Is it in?'],
  ['/chat/:id', 'Make an order'],
  ['/offer', 'Send to 0 customers'],
  ['/sms', 'Account SID'],
  ['/order/new', 'Paste a list'],
])('%s shows the server’s data', async (route, text) => {
  const { session, asChannel } = await stockedStore();
  const { conversationId } = await asChannel('shopper.message', { customer: ANA, body: 'Is it in?' });
  openApp(route.replace(':id', conversationId), session);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('Home has a banner when notifications are denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  openApp('/', (await stockedStore()).session);
  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

test('in the background an alert becomes the phone’s own notification, and a tap on it opens the thing', async () => {
  const { session, asChannel } = await stockedStore();
  openApp('/', session);
  await screen.findByLabelText('Alerts, 1 new');
  AppState.currentState = 'background';
  await asChannel('shopper.message', { customer: ANA, body: 'Is it in?' });
  await screen.findByLabelText('Alerts, 2 new');
  AppState.currentState = 'active';

  const [[{ content }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({ title: 'Ana', body: 'Is it in?' });
  await act(async () =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request: { content } } }),
  );
  expect(await screen.findByText('Make an order')).toBeOnTheScreen();
});
