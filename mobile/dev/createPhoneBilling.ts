import { DevSettings } from 'react-native';
import type { Billing } from '../src/services/billing';
import type { Services } from '../src/services/types';
import { createFakeBilling, DEFAULT_BILLING_SWITCHES } from './fakeBilling';

/** Returns the fake store, and adds its switches to React Native's Dev Menu. */
export function createPhoneBilling({ clock, device, settingsStorage }: Services): Billing {
  const switches = { ...DEFAULT_BILLING_SWITCHES };
  const { billing, storeControls } = createFakeBilling({
    clock,
    storage: settingsStorage,
    getSwitches: () => switches,
    openSettings: device.openSettings,
  });

  for (const outcome of ['purchased', 'pending', 'cancelled', 'failed'] as const) {
    DevSettings.addMenuItem(`Store: set outcome to ${outcome}`, () => {
      switches.purchaseOutcome = outcome;
    });
  }
  DevSettings.addMenuItem('Store: toggle availability', () => {
    switches.isStoreUnavailable = !switches.isStoreUnavailable;
  });
  DevSettings.addMenuItem('Store: approve purchase', storeControls.approvePendingPurchase);
  DevSettings.addMenuItem('Store: expire subscription', storeControls.expireSubscription);
  DevSettings.addMenuItem('Store: simulate reinstall', storeControls.simulateReinstall);
  return billing;
}
