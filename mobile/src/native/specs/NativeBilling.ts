import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type StoreSubscription = {
  productId: string;
  /** Epoch milliseconds, including a grace period. Google Play gives none. */
  expiresAt?: number;
};

export interface Spec extends TurboModule {
  /** Omits the products that the store does not know. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Also acknowledges new purchases to Google Play, which otherwise refunds them. */
  getActiveSubscriptions(): Promise<StoreSubscription[]>;
  /** Fetches the account's transactions. The App Store prompts for the account. */
  syncPurchases(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Emitted for a transaction that arrives outside `purchase`. */
  readonly onTransaction: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
