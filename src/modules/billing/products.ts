import type { ProductId, StoreProduct } from '@/services/billing';
import type { UnlimitedAccess } from '@/store/api/generatedApi';
import type { PaywallTrigger } from '@/types/navigation';

import { ENTITLEMENT_NAMES } from './accessText';

interface ProductText {
  name: string;
  description: string;
  formatAction: (price: string) => string;
}

export const PRODUCT_TEXTS: Record<ProductId, ProductText> = {
  week_unlimited: {
    name: ENTITLEMENT_NAMES.week,
    description: '7 days, one payment',
    formatAction: (price) => `Get a week for ${price}`,
  },
  month_unlimited: {
    name: ENTITLEMENT_NAMES.month,
    description: '30 days, one payment',
    formatAction: (price) => `Get a month for ${price}`,
  },
  monthly_subscription: {
    name: ENTITLEMENT_NAMES.monthly_sub,
    description: 'Renews until you cancel',
    formatAction: (price) => `Subscribe for ${price} a month`,
  },
  matcha_pack: {
    name: 'Matcha pack (+20)',
    description: 'Matchas only, no expiry',
    formatAction: (price) => `Get 20 matchas for ${price}`,
  },
};

/** Returns the products that would add something for the member, in display order. */
export function selectOfferedProducts(
  products: StoreProduct[],
  { access, trigger }: { access: UnlimitedAccess | null; trigger: PaywallTrigger },
): StoreProduct[] {
  // Days queue behind a subscription, so they would never start while it renews.
  if (access?.subscription?.willRenew) return [];
  const offeredIds: ProductId[] = ['week_unlimited', 'month_unlimited'];
  if (!access?.subscription) offeredIds.push('monthly_subscription');
  // A pack does not reveal who wants to meet.
  if (!access && trigger !== 'incoming_swipes') offeredIds.push('matcha_pack');
  return offeredIds.flatMap((id) => products.filter((product) => product.id === id));
}
