import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Product } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';

export const PRODUCTS_TIMEOUT_MS = 15_000;

export type ProductsState =
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'ready'; monthly: Product; yearly: Product };

function toProductsState(products: readonly Product[]): ProductsState {
  const monthly = products.find(({ planId }) => planId === 'monthly');
  const yearly = products.find(({ planId }) => planId === 'yearly');
  return monthly && yearly ? { status: 'ready', monthly, yearly } : { status: 'unavailable' };
}

/** Loads the store's prices. Until they arrive, a change of connectivity also retries. */
export function useProducts(): { products: ProductsState; reloadProducts(): void } {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [products, setProducts] = useState<ProductsState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const isReady = products.status === 'ready';

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(() => setProducts({ status: 'unavailable' }), PRODUCTS_TIMEOUT_MS);
    void billing
      .products()
      .then(toProductsState, (): ProductsState => ({ status: 'unavailable' }))
      .then(state => {
        clearTimeout(timer);
        if (isCurrent) {
          setProducts(state);
        }
      });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [billing, isReady, isOnline, retryCount]);

  function reloadProducts(): void {
    setProducts({ status: 'loading' });
    setRetryCount(count => count + 1);
  }

  return { products, reloadProducts };
}
