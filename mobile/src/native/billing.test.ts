import { createBilling } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  syncPurchases: jest.fn(),
  onTransaction: jest.fn(() => ({ remove: jest.fn() })),
}));

const MONTHLY_ID = 'app.timepoint.premium.monthly';
const YEARLY_ID = 'app.timepoint.premium.yearly';
const MONTHLY_PRICE = { displayPrice: '€1,99', price: 1.99, currencyCode: 'EUR' };
const YEARLY_PRICE = { displayPrice: '€14,99', price: 14.99, currencyCode: 'EUR' };
const store = jest.mocked(NativeBilling);
const billing = createBilling();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-12T08:00:00Z') });
  store.getActiveSubscriptions.mockResolvedValue([]);
});

afterEach(() => jest.useRealTimers());

test("products returns the store's prices, monthly first", async () => {
  store.getProducts.mockResolvedValue([
    { productId: YEARLY_ID, ...YEARLY_PRICE },
    { productId: MONTHLY_ID, ...MONTHLY_PRICE },
  ]);

  expect(await billing.products()).toEqual([
    { planId: 'monthly', ...MONTHLY_PRICE },
    { planId: 'yearly', ...YEARLY_PRICE },
  ]);
  expect(store.getProducts).toHaveBeenCalledWith([MONTHLY_ID, YEARLY_ID]);
});

test('products rejects when the store lacks a plan', async () => {
  store.getProducts.mockResolvedValue([{ productId: MONTHLY_ID, ...MONTHLY_PRICE }]);

  await expect(billing.products()).rejects.toThrow(YEARLY_ID);
});

test('a purchase returns the exact expiry that the App Store gives', async () => {
  const expiry = '2028-01-12T08:00:00.000Z';
  store.purchase.mockResolvedValue('purchased');
  store.getActiveSubscriptions.mockResolvedValue([
    { productId: YEARLY_ID, expiresAt: Date.parse(expiry) },
  ]);

  const result = await billing.purchase('yearly');

  expect(store.purchase).toHaveBeenCalledWith(YEARLY_ID);
  expect(result).toEqual({
    outcome: 'purchased',
    entitlement: 'premium',
    expiry,
    isExpiryExact: true,
  });
});

test.each(['pending', 'cancelled'] as const)('a %s purchase grants nothing', async outcome => {
  store.purchase.mockResolvedValue(outcome);

  expect(await billing.purchase('monthly')).toEqual({ outcome, entitlement: 'free' });
});

test('an owned product without an active subscription is pending', async () => {
  store.purchase.mockResolvedValue('purchased');

  expect(await billing.purchase('monthly')).toEqual({ outcome: 'pending', entitlement: 'free' });
});

test('a subscription without an expiry is trusted for a week', async () => {
  store.getActiveSubscriptions.mockResolvedValue([{ productId: MONTHLY_ID }]);

  expect(await billing.entitlement()).toEqual({
    entitlement: 'premium',
    expiry: '2027-01-19T08:00:00.000Z',
    isExpiryExact: false,
  });
});

test('a subscription to another product grants nothing', async () => {
  store.getActiveSubscriptions.mockResolvedValue([{ productId: 'other' }]);

  expect(await billing.entitlement()).toEqual({ entitlement: 'free' });
});

test('a store error rejects, and is not reported as free', async () => {
  store.getActiveSubscriptions.mockRejectedValue(new Error('Service unavailable'));

  await expect(billing.entitlement()).rejects.toThrow('Service unavailable');
});

test.each([
  ['restore', 1],
  ['entitlement', 0],
] as const)('%s prompts for the store account %i times', async (method, promptCount) => {
  await billing[method]();

  expect(store.syncPurchases).toHaveBeenCalledTimes(promptCount);
});

test('subscribe listens to transactions until it is unsubscribed', () => {
  const listener = jest.fn();

  billing.subscribe(listener)();

  expect(store.onTransaction).toHaveBeenCalledWith(listener);
  expect(store.onTransaction.mock.results[0]?.value.remove).toHaveBeenCalledTimes(1);
});
