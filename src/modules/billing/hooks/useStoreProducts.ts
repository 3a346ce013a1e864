import { useCallback, useEffect, useState } from 'react';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { Billing, StoreProduct } from '@/services/billing';

interface StoreProducts {
  products: StoreProduct[] | null;
  hasFailed: boolean;
  loadProducts: () => Promise<void>;
}

/** Loads the store's prices, and loads them again when the connection changes. */
export function useStoreProducts(billing: Billing): StoreProducts {
  const isOnline = useIsOnline();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadProducts = useCallback(
    () =>
      billing.getProducts().then(
        // A store that does not know the product ids returns an empty list instead of an error.
        (result) => (result.length > 0 ? setProducts(result) : setHasFailed(true)),
        () => setHasFailed(true),
      ),
    [billing],
  );
  useEffect(() => void loadProducts(), [isOnline, loadProducts]);

  return { products, hasFailed, loadProducts };
}
