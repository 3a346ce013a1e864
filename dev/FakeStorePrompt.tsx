import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup, useBottomInset } from '@/components';
import type { ProductId } from '@/services/billing';
import { createThemedStyles, FIXED_COLORS, RADIUS, SPACING } from '@/theme';

import type { FakeOutcome } from './FakeBilling';

const CHOICES = [
  { outcome: 'success', icon: 'checkmark-circle', label: 'Pay' },
  { outcome: 'pending', icon: 'time', label: 'Approve in 10 seconds' },
  { outcome: 'failure', icon: 'alert-circle', label: 'Decline the card' },
  { outcome: 'cancel', icon: 'close-circle', label: 'Cancel' },
] as const;

interface PurchaseRequest {
  productId: ProductId;
  resolve: (outcome: FakeOutcome) => void;
}

let showRequest: ((request: PurchaseRequest) => void) | undefined;

/** Asks through the mounted `FakeStorePrompt` how a purchase should end. */
export function promptForOutcome(productId: ProductId): Promise<FakeOutcome> {
  return new Promise((resolve) => showRequest?.({ productId, resolve }));
}

/** Replaces the store's payment sheet. */
export function FakeStorePrompt(): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [request, setRequest] = useState<PurchaseRequest | null>(null);
  useEffect(() => {
    showRequest = setRequest;
  }, []);

  if (!request) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.sheet, { paddingBottom: bottomInset + SPACING.lg }]}>
        <RowGroup title={`Fake store · ${request.productId}`}>
          {CHOICES.map(({ outcome, ...rowProps }) => (
            <Row
              key={outcome}
              {...rowProps}
              trailingIcon={null}
              onPress={() => {
                setRequest(null);
                request.resolve(outcome);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { justifyContent: 'flex-end', backgroundColor: FIXED_COLORS.backdrop },
  sheet: {
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
