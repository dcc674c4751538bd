import { millisecondsInWeek } from 'date-fns/constants';
import type { Billing, EntitlementStatus, PlanId, Product } from '../services/billing';
import NativeBilling from './specs/NativeBilling';

/** The same ids in App Store Connect and in the Play Console. */
const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.timepoint.premium.monthly',
  yearly: 'app.timepoint.premium.yearly',
};
const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

/** How long a subscription without an expiry is trusted after the store confirmed it. */
const OFFLINE_ALLOWANCE_MS = millisecondsInWeek;

async function getProducts(): Promise<Product[]> {
  const storeProducts = await NativeBilling.getProducts(Object.values(PRODUCT_IDS));
  return PLAN_IDS.map(planId => {
    const product = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[planId]);
    if (!product) {
      throw new Error(`The store does not offer the product "${PRODUCT_IDS[planId]}".`);
    }
    const { displayPrice, price, currencyCode } = product;
    return { planId, displayPrice, price, currencyCode };
  });
}

async function getEntitlement(): Promise<EntitlementStatus> {
  const subscriptions = (await NativeBilling.getActiveSubscriptions()).filter(({ productId }) =>
    Object.values(PRODUCT_IDS).includes(productId),
  );
  if (subscriptions.length === 0) {
    return { entitlement: 'free' };
  }
  const expiries = subscriptions.flatMap(({ expiresAt }) => expiresAt ?? []);
  const isExpiryExact = expiries.length > 0;
  const expiresAt = isExpiryExact ? Math.max(...expiries) : Date.now() + OFFLINE_ALLOWANCE_MS;
  return { entitlement: 'premium', expiry: new Date(expiresAt).toISOString(), isExpiryExact };
}

export function createBilling(): Billing {
  return {
    products: getProducts,
    async purchase(planId) {
      const outcome = await NativeBilling.purchase(PRODUCT_IDS[planId]);
      const status = await getEntitlement();
      // Google Play also reports a product whose payment is pending as already owned.
      const isAwaitingPayment = outcome === 'purchased' && status.entitlement === 'free';
      return { outcome: isAwaitingPayment ? 'pending' : outcome, ...status };
    },
    async restore() {
      await NativeBilling.syncPurchases();
      return getEntitlement();
    },
    entitlement: getEntitlement,
    openSubscriptionSettings: () => NativeBilling.openSubscriptionSettings(),
    subscribe(listener) {
      const subscription = NativeBilling.onTransaction(listener);
      return () => subscription.remove();
    },
  };
}
