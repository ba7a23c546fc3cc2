import { screen, waitFor } from '@testing-library/react-native';
import { shopForRoutes, SIGNED_OUT_ROUTES, STORE_ROUTES } from '../../../e2e/support/routes';
import { queryClient } from '@/data';
import { openApp, serverUrl } from './testing/app';

async function expectAScreen() {
  await screen.findAllByRole('heading');
  await waitFor(() => expect(queryClient.isFetching() + screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.queryByText(/could not be loaded|stopped working|You cannot open this/)).toBeNull();
}

test.each(SIGNED_OUT_ROUTES)('%s renders signed out', async (route) => {
  openApp(route);
  await expectAScreen();
});

describe('in a store', () => {
  let store;
  beforeAll(async () => {
    store = await shopForRoutes({ url: serverUrl });
  });

  test.each(STORE_ROUTES)('%s renders', async (route) => {
    const { token, userId, storeId } = store.shop;
    openApp(store.urlOf(route), { account: { token, userId }, storeId });
    await expectAScreen();
    expect(screen.queryByText('Sign in')).toBeNull();
  });
});
