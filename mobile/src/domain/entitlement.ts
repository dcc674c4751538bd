import { toIsoDate } from './dates';
import { formatDateWithYear } from './dateText';

/** The store's last answer, as the settings hold it. */
export interface CachedEntitlement {
  entitlement: 'free' | 'premium';
  /** The ISO date-time until which `premium` is trusted without the store. */
  entitlementExpiry?: string;
  /** False when `entitlementExpiry` is an offline allowance, not the end of the paid period. */
  isEntitlementExpiryExact: boolean;
}

export const FREE_ENTITLEMENT: CachedEntitlement = {
  entitlement: 'free',
  entitlementExpiry: undefined,
  isEntitlementExpiryExact: false,
};

/** Returns the milliseconds for which `cached` still grants Premium; 0 when it does not. */
export function getRemainingPremiumMilliseconds(cached: CachedEntitlement, now: Date): number {
  if (cached.entitlement === 'free') {
    return 0;
  }
  return cached.entitlementExpiry === undefined
    ? Infinity
    : Math.max(0, Date.parse(cached.entitlementExpiry) - now.getTime());
}

/** "paid until Fri 12 Feb" for an exact expiry; otherwise "active" or "free plan". */
export function describeEntitlement(cached: CachedEntitlement, now: Date): string {
  if (cached.entitlement === 'free') {
    return 'free plan';
  }
  if (!cached.isEntitlementExpiryExact || cached.entitlementExpiry === undefined) {
    return 'active';
  }
  const expiryDate = toIsoDate(new Date(cached.entitlementExpiry));
  return `paid until ${formatDateWithYear(expiryDate, toIsoDate(now))}`;
}
