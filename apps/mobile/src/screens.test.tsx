import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { getPermissionsAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Modal, Platform } from 'react-native';
import { useSession } from '@/data';
import { confirm } from '@/ui';
import { openApp, serverUrl, stockedStore } from './testing/app';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

describe('the main screens show the server’s data', () => {
  let store;
  beforeAll(async () => {
    store = await stockedStore();
  });

  test.each([
    ['/', 'Sales today'],
    ['/orders', '#1 · Ana'],
    ['/order/:order', 'Complete with $25.00 by cash'],
    ['/order/:order/edit', 'Delivery fee'],
    ['/till', 'No shift is open'],
    ['/tax', 'Add a rate'],
    ['/labels?productId=:product', 'Print 1 label'],
    ['/sell', '18 in stock'],
    ['/products', 'Stoneware mug'],
    ['/product/:product', 'MUG-1 · 4006381333931'],
    ['/product/:product/edit', 'Track stock'],
    ['/product/new', 'Add option'],
    ['/import', 'Choose a file'],
    ['/import-customers', 'accepts offers'],
    ['/export', 'Export everything'],
    ['/stock', 'MUG-1'],
    ['/stock/:variant', 'Low at 5 · 2 more held for orders'],
    ['/stock/recount', 'Nothing to recount'],
    ['/alerts', 'New order #1'],
    ['/channel', 'Replace the key'],
    ['/more', 'Owner · Add a store'],
  ])('%s', async (route, text) => {
    const ids = { order: store.order.id, product: store.product.id, variant: store.product.variants[0].id };
    openApp(
      route.replace(/:(\w+)/, (_, name) => ids[name]),
      store.session,
    );
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

test('a phone is pointed at its server, and a new account arrives at Create Store', async () => {
  openApp('/sign-up', { chosenServerUrl: undefined });
  await press('Set the server address');
  fireEvent.changeText(screen.getByLabelText('Server address'), `${serverUrl}/elsewhere`);
  await press('Connect');
  expect(await screen.findByText(/No Retail Merchant server answers/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Server address'), serverUrl.replace('http://', ''));
  await press('Connect');

  fireEvent.changeText(await screen.findByLabelText('Email'), `${crypto.randomUUID()}@example.com`);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign up');
  expect(await screen.findByText('Create your store')).toBeOnTheScreen();
  expect(useSession.getState().chosenServerUrl).toBe(serverUrl);
});

test('a label that stays in view for 25 frames counts once, and again once it has left and come back', async () => {
  openApp('/sell', (await stockedStore()).session);
  await press('Scan');
  const { onBarcodeScanned } = (await screen.findByLabelText('Camera')).findByType('CameraView').props;
  const showLabel = () =>
    act(async () => Array.from({ length: 25 }, () => onBarcodeScanned({ data: '4006381333931' })));

  await showLabel();
  expect(await screen.findByLabelText('Quantity of Stoneware mug')).toHaveDisplayValue('1');
  await act(() => new Promise((resolve) => setTimeout(resolve, 1300)));
  await showLabel();
  await screen.findByText('Cart (2)');
  await press('Cash');
  expect(await screen.findByText('Sold for $25.00 · Order #2')).toBeOnTheScreen();
});

test('a sale gives its change, and its receipt is printed on a roll and shared as a PDF', async () => {
  openApp('/sell', (await stockedStore()).session);
  await press('Stoneware mug');
  await press('$20.00');
  expect(await screen.findByText('$7.50')).toBeOnTheScreen();
  await press('Receipt');
  await press('Print 80 mm');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 227, html: expect.stringContaining('Receipt #2') }),
  );
  await press('Share PDF');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///receipt.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a keyboard-type scanner is heard with no field in focus', async () => {
  openApp('/sell', (await stockedStore()).session);
  const listener = await screen.findByTestId('keyboard-scanner', { includeHiddenElements: true });
  await act(async () => listener.props.onSubmitEditing({ nativeEvent: { text: 'mug-1' } }));
  expect(await screen.findByText('Cart (1)')).toBeOnTheScreen();
});

test('with the camera denied there is a field for the code, and a link to Settings', async () => {
  useCameraPermissions()[1].mockResolvedValueOnce({ granted: false });
  openApp('/stock', (await stockedStore()).session);
  await press('Scan');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Code'), 'MUG-1');
  await press('Use this code');
  expect(await screen.findByText('How many came in')).toBeOnTheScreen();
});

test('a toast is drawn inside an open sheet, which would hide it otherwise, and says why printing failed', async () => {
  openApp('/sell', (await stockedStore()).session);
  await press('Stoneware mug');
  await press('Cash');
  await press('Receipt');
  printAsync.mockRejectedValueOnce(new Error('The printer is out of paper'));
  await press('Print 80 mm');
  expect(await within(screen.UNSAFE_getByType(Modal)).findByText('The printer is out of paper')).toBeOnTheScreen();
});

test('a question can be asked while a sheet is open', async () => {
  openApp('/sign-up');
  await press(/^Server: /);
  const answer = confirm({ title: 'Go on?', yes: 'Go on' });
  await screen.findByText('Go on?');
  // iOS would refuse to present a second sheet beside the first.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Go on');
  expect(await answer).toBe(true);
  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});

test('a permission that Android calls denied before it was ever asked for can be asked for', async () => {
  getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  openApp('/', (await stockedStore()).session);
  expect(await screen.findByText('Turn on notifications')).toBeOnTheScreen();
});
