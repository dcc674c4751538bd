import { createFakeBilling } from '../fakeBilling';
import { getSwitches } from '../switches';
import { clock } from './clock';
import { device } from './device';

export const { billing, storeControls } = createFakeBilling({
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
