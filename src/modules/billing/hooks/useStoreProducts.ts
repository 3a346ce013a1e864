import { useEffect, useState } from 'react';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { Billing, StoreProduct } from '@/services/billing';

interface StoreProducts {
  products: StoreProduct[] | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Loads the store's prices, and loads them again when the connection returns. */
export function useStoreProducts(billing: Billing): StoreProducts {
  const isOnline = useIsOnline();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const [failedRetryCount, setFailedRetryCount] = useState<number | null>(null);

  useEffect(() => {
    const handleFailure = (): void => setFailedRetryCount(retryCount);
    billing
      .getProducts()
      .then((result) => (result.length > 0 ? setProducts(result) : handleFailure()), handleFailure);
  }, [billing, isOnline, retryCount]);

  return {
    products,
    hasFailed: failedRetryCount === retryCount,
    retry: () => setRetryCount(retryCount + 1),
  };
}
