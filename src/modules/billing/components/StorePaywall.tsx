import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { Billing, ProductId } from '@/services/billing';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import type { PaywallTrigger } from '@/types/navigation';

import { useIsTallScreen } from '../hooks/useIsTallScreen';
import { usePurchaseFlow } from '../hooks/usePurchaseFlow';
import { useStoreProducts } from '../hooks/useStoreProducts';
import { selectOfferedProducts } from '../products';
import { PaywallIntro } from './PaywallIntro';
import { PaywallLayout } from './PaywallLayout';
import { ProductList, ProductListFallback } from './ProductList';
import { PurchaseControls } from './PurchaseControls';
import { PurchaseSuccess } from './PurchaseSuccess';

interface StorePaywallProps {
  billing: Billing;
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
}

/** The Paywall of a build with a `Billing` adapter, from the products to the finished purchase. */
export function StorePaywall({ billing, trigger, allowance }: StorePaywallProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isTall = useIsTallScreen();
  const flow = usePurchaseFlow(billing);
  const { products, hasFailed, loadProducts } = useStoreProducts(billing);
  const [selectedId, setSelectedId] = useState<ProductId | null>(null);

  if (flow.status === 'purchased' || flow.status === 'restored') {
    return <PurchaseSuccess status={flow.status} trigger={trigger} allowance={allowance} />;
  }

  const offers = selectOfferedProducts(products ?? [], { access: allowance.access, trigger });
  const selectedProduct = offers.find(({ id }) => id === selectedId) ?? offers.at(0);

  const restoreButton = (
    <Button
      label="Restore"
      variant="plain"
      isCompact
      isDisabled={!isOnline || flow.status === 'purchasing'}
      onPress={flow.restorePurchases}
    />
  );
  const inviteButton = (
    <Button
      label="Or invite a friend for 7 days free"
      variant="plain"
      isCompact
      onPress={() => navigation.navigate('Invite')}
    />
  );
  const footer = (
    <PurchaseControls product={selectedProduct} flow={flow}>
      {isTall && inviteButton}
    </PurchaseControls>
  );

  return (
    <PaywallLayout headerAction={restoreButton} footer={footer}>
      <PaywallIntro
        trigger={trigger}
        allowance={allowance}
        isPackSelected={selectedProduct?.id === 'matcha_pack'}
      />
      {!products && <ProductListFallback hasFailed={hasFailed} onRetry={loadProducts} />}
      {selectedProduct && (
        <ProductList
          products={offers}
          selectedId={selectedProduct.id}
          isDisabled={flow.isBusy}
          onSelect={setSelectedId}
        />
      )}
      {!isTall && inviteButton}
    </PaywallLayout>
  );
}
