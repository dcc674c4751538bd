import { createTestServices } from '../../../test/createTestServices';
import { createFakeLifecycle } from '../../../test/fakeLifecycle';
import { createBillingServices, createDeferred } from '../../../test/premium';
import { flushTasks, startTask } from '../../../test/startTask';
import type { EntitlementStatus } from '../../services/billing';
import { createEntitlementTask, STORE_TIMEOUT_MILLISECONDS } from './entitlementTask';

const EXPIRY = new Date(2027, 1, 12, 8, 6);

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function launchApp({ isSubscribed = false } = {}) {
  const { billing, clock } = createBillingServices();
  const lifecycle = createFakeLifecycle();
  const services = createTestServices({ billing, clock, lifecycle });
  if (isSubscribed) {
    await billing.purchase('monthly');
  }
  const started = await startTask(createEntitlementTask, services);
  const getEntitlement = () => started.stores.settingsStore.getState().entitlement;
  return { ...started, billing, clock, lifecycle, services, getEntitlement };
}

test('launch caches the entitlement and its expiry', async () => {
  const { stores } = await launchApp({ isSubscribed: true });

  expect(stores.settingsStore.getState()).toMatchObject({
    entitlement: 'premium',
    entitlementExpiry: EXPIRY.toISOString(),
    isEntitlementExpiryExact: true,
  });
});

test('a launch without the store trusts the cached expiry', async () => {
  const { billing, services, stopTask } = await launchApp({ isSubscribed: true });
  stopTask();
  billing.switches.isStoreUnavailable = true;

  const { stores } = await startTask(createEntitlementTask, services);

  expect(stores.settingsStore.getState().entitlement).toBe('premium');
});

test('a launch without the store ends Premium after the cached expiry', async () => {
  const { billing, clock, services, stopTask } = await launchApp({ isSubscribed: true });
  stopTask();
  billing.switches.isStoreUnavailable = true;
  clock.setNow(EXPIRY);

  const { stores } = await startTask(createEntitlementTask, services);

  expect(stores.settingsStore.getState().entitlement).toBe('free');
});

test('the foreground check notices a refund', async () => {
  const { billing, lifecycle, getEntitlement } = await launchApp({ isSubscribed: true });
  await billing.expireSubscription();

  lifecycle.bringToForeground();
  await flushTasks();

  expect(getEntitlement()).toBe('free');
});

test('a store event completes a pending purchase', async () => {
  const { billing, task, getEntitlement } = await launchApp();
  billing.switches.purchaseOutcome = 'pending';
  await task.purchasePlan('yearly');

  await billing.approvePendingPurchase();
  await flushTasks();

  expect(getEntitlement()).toBe('premium');
});

test('Premium ends at the expiry while the app stays open offline', async () => {
  const { billing, clock, getEntitlement } = await launchApp({ isSubscribed: true });
  billing.switches.isStoreUnavailable = true;
  clock.getNow = () => new Date();
  jest.setSystemTime(new Date(2027, 0, 12, 8, 6));

  await jest.advanceTimersByTimeAsync(EXPIRY.getTime() - Date.now() - 1);
  expect(getEntitlement()).toBe('premium');
  await jest.advanceTimersByTimeAsync(1);

  expect(getEntitlement()).toBe('free');
});

test('a renewal never passes through the free state', async () => {
  const { clock, stores } = await launchApp({ isSubscribed: true });
  const entitlements: string[] = [];
  stores.settingsStore.subscribe(({ entitlement }) => entitlements.push(entitlement));

  clock.setNow(EXPIRY);
  await flushTasks();

  expect(entitlements).toEqual(['premium']);
});

test('a store that never answers does not extend Premium', async () => {
  const { billing, clock, getEntitlement } = await launchApp({ isSubscribed: true });
  billing.entitlement = () => createDeferred<EntitlementStatus>().promise;

  clock.setNow(EXPIRY);
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MILLISECONDS);

  expect(getEntitlement()).toBe('free');
});

test('a slow check that started during the payment does not overwrite the purchase', async () => {
  const { billing, lifecycle, task, getEntitlement } = await launchApp();
  const slowAnswer = createDeferred<EntitlementStatus>();
  billing.entitlement = () => slowAnswer.promise;
  const purchase = task.purchasePlan('monthly');
  lifecycle.bringToForeground();
  await purchase;

  slowAnswer.resolve({ entitlement: 'free' });
  await flushTasks();

  expect(getEntitlement()).toBe('premium');
});

test('a slow, empty restore does not overwrite a newer purchase', async () => {
  const { billing, task, getEntitlement } = await launchApp();
  const slowAnswer = createDeferred<EntitlementStatus>();
  billing.restore = () => slowAnswer.promise;
  const restore = task.restorePurchases();
  await task.purchasePlan('monthly');

  slowAnswer.resolve({ entitlement: 'free' });
  await restore;

  expect(getEntitlement()).toBe('premium');
});

test('a purchase takes effect when the settings cannot be written', async () => {
  const { services, task, getEntitlement } = await launchApp();
  services.settingsStorage.setItem = () => Promise.reject(new Error('Disk full'));

  await task.purchasePlan('monthly');
  await flushTasks();

  expect(getEntitlement()).toBe('premium');
});

test('checks never call restore, which may prompt for a password', async () => {
  const { billing, lifecycle } = await launchApp();

  lifecycle.bringToForeground();

  expect(billing.calls.map(call => call.method)).toEqual(['entitlement', 'entitlement']);
});

test('a stopped task leaves no timer', async () => {
  const { stopTask } = await launchApp({ isSubscribed: true });

  stopTask();

  expect(jest.getTimerCount()).toBe(0);
});
