import {returnToForeground} from './fakeLibraries';
import * as iap from 'react-native-iap';
import {billing} from '../../src/native/billing';

const paid = {
  productId: 'app.kempt.plus',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
};
const pending = {...paid, purchaseState: 'pending'};
const error = words => ({
  kind: 'error',
  message: expect.stringContaining(words),
});
const UNAVAILABLE = error('Store unavailable, try later');
const settled = () => jest.advanceTimersByTimeAsync(0);

const saveUnlock = jest.fn(async () => {});
let stop;
beforeEach(async () => {
  stop = billing.watch(saveUnlock);
  await settled();
});
afterEach(() => stop());

test.each([
  [[{displayPrice: '¥600'}], {kind: 'price', price: '¥600'}],
  [[], UNAVAILABLE],
  [null, UNAVAILABLE],
])('the price from %j', async (products, result) => {
  iap.fetchProducts.mockResolvedValueOnce(products);
  expect(await billing.getPrice()).toEqual(result);
});

test.each(['getPrice', 'buy', 'restore'])(
  '%s fails softly with no connection, on either system',
  async call => {
    iap.initConnection
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce({code: 'init-connection'});
    expect([await billing[call](), await billing[call]()]).toEqual([
      UNAVAILABLE,
      UNAVAILABLE,
    ]);
  },
);

test.each([
  ['update', paid, {kind: 'unlocked'}, 1],
  ['update', pending, error('awaiting approval'), 0],
  ['error', {code: 'deferred-payment'}, error('awaiting approval'), 0],
  ['error', {code: 'user-cancelled'}, {kind: 'cancelled'}, 0],
  ['error', {code: 'network-error'}, UNAVAILABLE, 0],
])(
  'buying hears the %s %j, before or after the request resolves',
  async (kind, event, result, finishes) => {
    iap.requestPurchase.mockImplementationOnce(async () =>
      iap.emit(kind, event),
    );
    expect(await billing.buy()).toEqual(result);
    await settled();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(finishes);

    iap.requestPurchase.mockResolvedValueOnce(null);
    const later = billing.buy();
    await settled();
    iap.emit('update', {...paid, productId: 'another'});
    iap.emit(kind, event);
    expect(await later).toEqual(result);
  },
);

test.each(['already-owned', 'duplicate-purchase'])(
  'after %s it asks what is owned',
  async code => {
    iap.requestPurchase.mockImplementationOnce(async () =>
      iap.emit('error', {code}),
    );
    iap.getAvailablePurchases.mockResolvedValueOnce([paid]);
    expect(await billing.buy()).toEqual({kind: 'unlocked'});
  },
);

test.each([
  [[paid], {kind: 'unlocked'}],
  [[pending], error('awaiting approval')],
  [[{...paid, productId: 'another'}], error('No purchase found')],
])('restoring %j', async (owned, result) => {
  iap.getAvailablePurchases.mockResolvedValueOnce(owned);
  expect(await billing.restore()).toEqual(result);
});

test('a purchase that cleared while closed is acknowledged only once it is saved, with no prompt', async () => {
  stop();
  iap.getAvailablePurchases
    .mockResolvedValueOnce([paid])
    .mockResolvedValueOnce([paid])
    .mockResolvedValueOnce([{...paid, isAcknowledgedAndroid: true}]);
  saveUnlock.mockRejectedValueOnce(new Error('Disk full'));
  jest.clearAllMocks();
  stop = billing.watch(saveUnlock);
  await settled();
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  returnToForeground();
  returnToForeground();
  await settled();
  expect(iap.finishTransaction.mock.calls).toEqual([
    [{purchase: paid, isConsumable: false}],
  ]);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});
