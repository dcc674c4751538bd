import type { Services } from '../src/services/types';
import { TEST_NOW } from './createTestServices';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeClock } from './fakes';

export interface BillingServices extends Pick<Services, 'billing' | 'clock'> {
  billing: FakeBilling;
  clock: ReturnType<typeof createFakeClock>;
}

export function createBillingServices(): BillingServices {
  const clock = createFakeClock(TEST_NOW);
  return { clock, billing: createFakeBilling(clock) };
}

/** The store account has a monthly plan that is paid until 12 February 2027, 08:06. */
export async function createSubscriberServices(): Promise<BillingServices> {
  const services = createBillingServices();
  await services.billing.purchase('monthly');
  return services;
}

/** Returns a promise that the test resolves, for a slow answer of the store. */
export function createDeferred<Value>(): { promise: Promise<Value>; resolve(value: Value): void } {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
