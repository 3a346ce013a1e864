import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, MaxFontScaleContext, Notice, Text } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { StoreProduct } from '@/services/billing';
import { selectReceipts } from '@/store/billing/slice';
import { useAppSelector } from '@/store/hooks';

import type { PurchaseFlow } from '../hooks/usePurchaseFlow';
import { PRODUCT_TEXTS } from '../products';
import { PurchaseStatusNotice, UnconfirmedPurchaseNotice } from './PurchaseNotices';

/** The footer cannot scroll, and at a larger scale it would cover the products. */
const MAX_FONT_SCALE = 1.3;

interface PurchaseControlsProps {
  /** Missing while the prices load, and if no product would add anything. */
  product: StoreProduct | undefined;
  flow: PurchaseFlow;
  /** Rendered below the buy button. */
  children: ReactNode;
}

/** The Paywall's footer: the state of the purchase, the renewal terms and the buy button. */
export function PurchaseControls({ product, flow, children }: PurchaseControlsProps): ReactNode {
  const isOnline = useIsOnline();
  const unconfirmedReceipts = useAppSelector(selectReceipts);
  const isAlreadyPaid = unconfirmedReceipts.some(({ productId }) => productId === product?.id);
  const canPurchase = isOnline && !isAlreadyPaid && !flow.isBusy;

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <PurchaseStatusNotice status={flow.status} />
      {!flow.isBusy && <UnconfirmedPurchaseNotice />}
      {!isOnline && !isAlreadyPaid && (
        <Notice icon="cloud-offline" text="Purchases need a connection." />
      )}
      {product?.id === 'monthly_subscription' && (
        <Text variant="caption" color="textSecondary" align="center">
          Renews at {product.price} every month unless you cancel in the store at least 24 hours
          before. You don’t need it to use Ippuku.
        </Text>
      )}
      <View>
        {product && (
          <Button
            label={PRODUCT_TEXTS[product.id].formatAction(product.price)}
            variant="matcha"
            // While purchasing, the button shows its spinner at full opacity.
            isDisabled={!canPurchase && flow.status !== 'purchasing'}
            onPress={() => flow.purchaseProduct(product.id)}
          />
        )}
        {children}
      </View>
    </MaxFontScaleContext>
  );
}
