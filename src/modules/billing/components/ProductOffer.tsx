import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, OptionRow, Skeleton, SkeletonBlock, Text } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { Billing, ProductId } from '@/services/billing';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { selectReceipts } from '@/store/billing/slice';
import { useAppSelector } from '@/store/hooks';
import { RADIUS, SPACING } from '@/theme';
import type { PaywallTrigger } from '@/types/navigation';

import { useIsTallScreen } from '../hooks/useIsTallScreen';
import type { PurchaseFlow } from '../hooks/usePurchaseFlow';
import { useStoreProducts } from '../hooks/useStoreProducts';
import { PRODUCT_TEXTS, selectOfferedProducts } from '../products';
import { PaywallIntro } from './PaywallIntro';
import { InviteButton, PaywallLayout } from './PaywallLayout';
import { PurchaseStatusNotice, UnconfirmedPurchaseNotice } from './PurchaseNotices';

interface ProductOfferProps {
  billing: Billing;
  flow: PurchaseFlow;
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
}

export function ProductOffer({ billing, flow, trigger, allowance }: ProductOfferProps): ReactNode {
  const isOnline = useIsOnline();
  const isTall = useIsTallScreen();
  const unconfirmedReceipts = useAppSelector(selectReceipts);
  const { products, hasFailed, retry } = useStoreProducts(billing);
  const [selectedId, setSelectedId] = useState<ProductId | null>(null);

  const offers = selectOfferedProducts(products ?? [], { access: allowance.access, trigger });
  const selected = offers.find(({ id }) => id === selectedId) ?? offers[0];
  const isAlreadyPaid = unconfirmedReceipts.some(({ productId }) => productId === selected?.id);

  const restoreButton = (
    <Button
      label="Restore"
      variant="plain"
      isCompact
      isDisabled={!isOnline || flow.status === 'purchasing'}
      onPress={() => flow.restorePurchases(billing)}
    />
  );
  const footer = (
    <>
      <PurchaseStatusNotice status={flow.status} />
      {!flow.isBusy && <UnconfirmedPurchaseNotice />}
      {!isOnline && !isAlreadyPaid && (
        <Notice icon="cloud-offline" text="Purchases need a connection." />
      )}
      {selected?.id === 'monthly_subscription' && (
        <Text variant="caption" color="textSecondary" align="center">
          Renews at {selected.price} every month unless you cancel in the store at least 24 hours
          before. You don’t need it to use Ippuku.
        </Text>
      )}
      <View>
        {selected && (
          <Button
            label={PRODUCT_TEXTS[selected.id].formatAction(selected.price)}
            variant="matcha"
            isDisabled={flow.status !== 'purchasing' && (flow.isBusy || !isOnline || isAlreadyPaid)}
            onPress={() => flow.purchaseProduct(billing, selected.id)}
          />
        )}
        {isTall && <InviteButton />}
      </View>
    </>
  );

  return (
    <PaywallLayout headerAction={restoreButton} footer={footer}>
      <PaywallIntro
        trigger={trigger}
        allowance={allowance}
        isPackSelected={selected?.id === 'matcha_pack'}
      />
      {offers.length > 0 && (
        <View role="radiogroup" aria-label="Products" style={styles.list}>
          {offers.map(({ id, price }) => (
            <OptionRow
              key={id}
              title={PRODUCT_TEXTS[id].name}
              description={PRODUCT_TEXTS[id].description}
              value={price}
              isSelected={id === selected?.id}
              isDisabled={flow.isBusy}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      )}
      {!products && hasFailed && (
        <Notice
          icon="alert-circle"
          tone="danger"
          text="We couldn’t get the prices from the store."
          action={<Button label="Try again" variant="plain" isCompact onPress={retry} />}
        />
      )}
      {!products && !hasFailed && <ProductSkeleton />}
      {!isTall && <InviteButton />}
    </PaywallLayout>
  );
}

function ProductSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Object.keys(PRODUCT_TEXTS).map((id) => (
        <SkeletonBlock key={id} height={60} radius={RADIUS.control} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
