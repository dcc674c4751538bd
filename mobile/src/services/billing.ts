export type PlanId = 'monthly' | 'yearly';

export interface Product {
  planId: PlanId;
  /** The store's own text for the full price of one period: "€1,99". */
  displayPrice: string;
  /** The same price in whole currency units, for comparing plans. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface EntitlementStatus {
  entitlement: 'free' | 'premium';
  /** The ISO date-time until which a premium status may be trusted without asking the store. */
  expiry?: string;
  /** Whether `expiry` is the end of the paid period. Google Play gives none, so it is an allowance. */
  isExpiryExact?: boolean;
}

export interface PurchaseResult extends EntitlementStatus {
  /** `pending` awaits an approval or a payment; `subscribe` reports when it completes. */
  outcome: 'purchased' | 'pending' | 'cancelled';
}

/** The App Store or Google Play. Each method rejects when the store fails or is unreachable. */
export interface Billing {
  products(): Promise<Product[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May prompt for the store account, so call it only when the user asks. */
  restore(): Promise<EntitlementStatus>;
  entitlement(): Promise<EntitlementStatus>;
  openSubscriptionSettings(): Promise<void>;
  /** Calls `listener` when a transaction arrives outside `purchase`. */
  subscribe(listener: () => void): () => void;
}
