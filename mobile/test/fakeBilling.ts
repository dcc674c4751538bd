import {
  createFakeBilling as createSimulatedStore,
  DEFAULT_BILLING_SWITCHES,
  type BillingSwitches,
  type StoreControls,
} from '../dev/fakeBilling';
import type { Billing } from '../src/services/billing';
import type { Clock } from '../src/services/types';
import { createMemorySettingsStorage } from './fakes';
import { recordCalls, type CallRecorder } from './recordCalls';

type AsyncBilling = Omit<Billing, 'subscribe'>;

export interface FakeBilling extends Billing, StoreControls, CallRecorder<AsyncBilling> {
  /** Assign to these to change how the store answers. */
  switches: BillingSwitches;
}

/** The development store, in memory and with recorded calls. The user starts as free. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const switches = { ...DEFAULT_BILLING_SWITCHES };
  const { billing, storeControls } = createSimulatedStore({
    clock,
    storage: createMemorySettingsStorage(),
    getSwitches: () => switches,
    openSettings: async () => {},
  });
  const { subscribe, ...asyncMethods } = billing;
  return { ...recordCalls<AsyncBilling>(asyncMethods), ...storeControls, subscribe, switches };
}
