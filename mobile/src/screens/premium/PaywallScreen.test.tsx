import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createBillingServices,
  createDeferred,
  createSubscriberServices,
} from '../../../test/premium';
import { pressButton, renderScreen } from '../../../test/renderApp';
import type { Product, PurchaseResult } from '../../services/billing';
import { PRODUCTS_TIMEOUT_MS } from './useProducts';

const SUBSCRIBE_LABEL = 'Subscribe for $14.99 a year';

async function openPaywall(services = createBillingServices()) {
  const { stores, navigation } = await renderScreen('Paywall', undefined, { services });
  const getEntitlement = () => stores.settingsStore.getState().entitlement;
  return { ...services, navigation, getEntitlement };
}

function createServicesWithoutPrices() {
  const services = createBillingServices();
  services.billing.products = () => createDeferred<Product[]>().promise;
  return services;
}

afterEach(() => {
  jest.useRealTimers();
});

test('the plans have the store’s prices and the saving that follows from them', async () => {
  const services = createBillingServices();
  services.billing.products = async () => [
    { planId: 'monthly', displayPrice: '3,00 €', price: 3, currencyCode: 'EUR' },
    { planId: 'yearly', displayPrice: '27,00 €', price: 27, currencyCode: 'EUR' },
  ];

  await openPaywall(services);

  expect(screen.getByRole('radio', { name: /^Yearly, 27,00 € a year.*save 25%$/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Monthly, 3,00 € a month/ })).not.toBeChecked();
});

test('loading: nothing can be bought before the prices arrive', async () => {
  await openPaywall(createServicesWithoutPrices());

  expect(screen.getByRole('button', { name: 'Loading prices' })).toBeDisabled();
});

test('loading: a store that never answers becomes unavailable', async () => {
  jest.useFakeTimers();
  await openPaywall(createServicesWithoutPrices());

  await act(() => jest.advanceTimersByTimeAsync(PRODUCTS_TIMEOUT_MS));

  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
});

test('store unavailable: "Try again" loads the prices', async () => {
  const services = createBillingServices();
  services.billing.fail('products');
  await openPaywall(services);
  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  services.billing.stopFailing();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test('purchasing: no second request can start', async () => {
  const { billing } = await openPaywall();
  billing.purchase = () => createDeferred<PurchaseResult>().promise;

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('purchased: the selected plan is bought', async () => {
  await openPaywall();

  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
  await pressButton('Subscribe for $1.99 a month');

  expect(screen.getByText('paid until Fri 12 Feb')).toBeOnTheScreen();
});

test('pending approval: Premium starts when the store approves', async () => {
  const { billing, getEntitlement } = await openPaywall();
  billing.switches.purchaseOutcome = 'pending';
  await pressButton(SUBSCRIBE_LABEL);
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(getEntitlement()).toBe('free');

  await act(billing.approvePendingPurchase);

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
] as const)('%s: the user stays free and can try again', async (outcome, title) => {
  const { billing, getEntitlement } = await openPaywall();
  billing.switches.purchaseOutcome = outcome;

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  expect(getEntitlement()).toBe('free');
});

test('nothing to restore: the Paywall says so', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('a failed restore is not reported as nothing to restore', async () => {
  const { billing } = await openPaywall();
  billing.fail('restore');

  await pressButton('Restore purchases');

  expect(screen.getByText('Couldn’t restore purchases')).toBeOnTheScreen();
});

test('restored: the subscription returns after a reinstall', async () => {
  const services = await createSubscriberServices();
  await services.billing.simulateReinstall();
  await openPaywall(services);

  await pressButton('Restore purchases');

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('already subscribed: the Paywall offers management, and no purchase', async () => {
  const { billing } = await openPaywall(await createSubscriberServices());

  await pressButton('Manage subscription');

  expect(billing.calls.at(-1)?.method).toBe('openSubscriptionSettings');
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('already subscribed: an inexact expiry is not shown as a date', async () => {
  const services = createBillingServices();
  services.billing.entitlement = async () => ({
    entitlement: 'premium',
    expiry: '2027-01-19T08:06:00.000Z',
    isExpiryExact: false,
  });

  await openPaywall(services);

  expect(screen.getByText('active')).toBeOnTheScreen();
  expect(screen.queryByText(/19 Jan/)).toBeNull();
});

test.each(['Terms', 'Privacy'])('the Paywall links to %s', async name => {
  const { navigation } = await openPaywall();

  await pressButton(name);

  expect(navigation.getCurrentRoute()?.name).toBe(name);
});
