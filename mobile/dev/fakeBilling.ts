import { addMonths } from 'date-fns/addMonths';
import type { Billing, EntitlementStatus, PlanId, Product } from '../src/services/billing';
import type { Clock, SettingsStorage } from '../src/services/types';

export interface BillingSwitches {
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  isStoreUnavailable: boolean;
  /** When false, the subscription expires once the clock passes the end of its first period. */
  renewsSubscription: boolean;
}

/** Simulates store events that occur outside the app. */
export interface StoreControls {
  approvePendingPurchase(): Promise<void>;
  /** Ends the subscription at once. The app sees this at its next `entitlement` call. */
  expireSubscription(): Promise<void>;
  /** The account keeps its subscription, but `entitlement` is free until `restore`. */
  simulateReinstall(): Promise<void>;
}

export interface FakeBillingOptions {
  clock: Clock;
  /** Holds the store account. */
  storage: SettingsStorage;
  getSwitches(): BillingSwitches;
  openSettings(): Promise<void>;
}

interface StoreAccount {
  subscription?: { planId: PlanId; purchasedAt: number };
  pendingPlanId?: PlanId;
  /** Whether this installation has received the subscription's transaction. */
  hasTransaction?: boolean;
}

export const DEFAULT_BILLING_SWITCHES: BillingSwitches = {
  purchaseOutcome: 'purchased',
  isStoreUnavailable: false,
  renewsSubscription: true,
};

const ACCOUNT_KEY = 'timepoint-fake-store-account';
const PERIOD_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };
const PRODUCTS: Product[] = [
  { planId: 'monthly', displayPrice: '$1.99', price: 1.99, currencyCode: 'USD' },
  { planId: 'yearly', displayPrice: '$14.99', price: 14.99, currencyCode: 'USD' },
];

function getStatus(account: StoreAccount, now: Date, isRenewing: boolean): EntitlementStatus {
  if (!account.subscription || !account.hasTransaction) {
    return { entitlement: 'free' };
  }
  const monthCount = PERIOD_MONTH_COUNTS[account.subscription.planId];
  let expiry = addMonths(account.subscription.purchasedAt, monthCount);
  while (isRenewing && expiry <= now) {
    expiry = addMonths(expiry, monthCount);
  }
  return expiry > now
    ? { entitlement: 'premium', expiry: expiry.toISOString(), isExpiryExact: true }
    : { entitlement: 'free' };
}

/** A store that charges nothing, for debug builds, the preview and tests. */
export function createFakeBilling({
  clock,
  storage,
  getSwitches,
  openSettings,
}: FakeBillingOptions): { billing: Billing; storeControls: StoreControls } {
  const listeners = new Set<() => void>();

  async function readAccount(): Promise<StoreAccount> {
    return JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? '{}');
  }

  async function updateAccount(changes: StoreAccount): Promise<void> {
    await storage.setItem(ACCOUNT_KEY, JSON.stringify({ ...(await readAccount()), ...changes }));
  }

  async function readStatus(): Promise<EntitlementStatus> {
    return getStatus(await readAccount(), clock.getNow(), getSwitches().renewsSubscription);
  }

  function startSubscription(planId: PlanId): Promise<void> {
    const subscription = { planId, purchasedAt: clock.getNow().getTime() };
    return updateAccount({ subscription, pendingPlanId: undefined, hasTransaction: true });
  }

  function assertAvailable(): void {
    if (getSwitches().isStoreUnavailable) {
      throw new Error('The store is unreachable: isStoreUnavailable is true.');
    }
  }

  const billing: Billing = {
    async products() {
      assertAvailable();
      return PRODUCTS;
    },
    async purchase(planId) {
      assertAvailable();
      const outcome = getSwitches().purchaseOutcome;
      if (outcome === 'failed') {
        throw new Error('The purchase failed: purchaseOutcome is "failed".');
      }
      if (outcome === 'purchased') {
        await startSubscription(planId);
      } else if (outcome === 'pending') {
        await updateAccount({ pendingPlanId: planId });
      }
      return { outcome, ...(await readStatus()) };
    },
    async restore() {
      assertAvailable();
      await updateAccount({ hasTransaction: true });
      return readStatus();
    },
    async entitlement() {
      assertAvailable();
      return readStatus();
    },
    openSubscriptionSettings: openSettings,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const storeControls: StoreControls = {
    async approvePendingPurchase() {
      const { pendingPlanId } = await readAccount();
      if (pendingPlanId) {
        await startSubscription(pendingPlanId);
        listeners.forEach(listener => listener());
      }
    },
    expireSubscription: () => updateAccount({ subscription: undefined }),
    simulateReinstall: () => updateAccount({ hasTransaction: false }),
  };

  return { billing, storeControls };
}
