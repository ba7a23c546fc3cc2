import { call } from '@retail-merchant/client';
import { configure, render } from '@testing-library/react-native';
import { timeoutManager } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { queryClient, useSession } from '@/data';
import { deviceStorage } from '@/device/storage';

export const serverUrl = process.env.TEST_SERVER_URL;

// A screen is compiled when it is first shown, which on a cold cache takes far longer than showing it.
configure({ asyncUtilTimeout: 60_000 });
// A real server answers when it will, not inside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
// The cache's clean-up timers would keep Jest waiting for days.
timeoutManager.setTimeoutProvider({
  setTimeout: (...timer) => setTimeout(...timer).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** A store with one product and one pending order, made through the API. */
export async function stockedStore() {
  const email = `${crypto.randomUUID()}@example.com`;
  const account = await call({ serverUrl }, 'auth.signUp', { email, password: 'correct horse' });
  const details = { name: 'Corner Shop', currency: 'USD', timezone: 'America/Chicago', address: '' };
  const { id: storeId } = await call({ serverUrl, token: account.token }, 'stores.create', details);
  const asOwner = (name, input = {}) => call({ serverUrl, token: account.token, storeId }, name, input);
  const variants = [{ sku: 'MUG-1', barcode: '4006381333931', priceCents: 1250, stock: 20 }];
  const product = await asOwner('products.create', { name: 'Stoneware mug', variants });
  const { key } = await asOwner('stores.rotateChannelKey');
  const asChannel = (name, input) => call({ serverUrl, token: key }, name, { storeId, ...input });
  const order = await asChannel('shopper.order', {
    customer: { name: 'Ana', phone: '3125550142' },
    lines: [{ sku: 'MUG-1', qty: 2 }],
  });
  return { session: { account, storeId }, asOwner, asChannel, product, order };
}

/** The whole app at a URL, signed in if a session is given. */
export function openApp(initialUrl, session = {}) {
  queryClient.clear();
  void deviceStorage.removeItem('cache');
  useSession.setState({ chosenServerUrl: serverUrl, ...session }, true);
  // Not the router's `renderRouter`: it turns fake timers on, and a real server needs real ones.
  render(<ExpoRoot context={getMockContext(`${__dirname}/../app`)} location={initialUrl} />);
}
