import type { Billing } from '../../src/services/billing';
import { createFakeBilling } from '../fakeBilling';
import { getSwitches, waitUntilResumed } from '../switches';
import { clock } from './clock';
import { device } from './device';

const fakeStore = createFakeBilling({
  clock,
  // Outside the app's storage, so that the store account outlives an erase.
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  getSwitches() {
    const switches = getSwitches();
    return { ...switches, isStoreUnavailable: switches.isStoreUnavailable || switches.isOffline };
  },
  openSettings: device.openSettings,
});

async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  await waitUntilResumed('pausesStoreRequests');
  return request();
}

export const billing: Billing = {
  ...fakeStore.billing,
  products: () => sendRequest(() => fakeStore.billing.products()),
  purchase: planId => sendRequest(() => fakeStore.billing.purchase(planId)),
  restore: () => sendRequest(() => fakeStore.billing.restore()),
};

export const { storeControls } = fakeStore;
