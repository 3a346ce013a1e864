import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, IconTile, OptionRow, Skeleton, SkeletonBlock, Text } from '@/components';
import type { ProductId, StoreProduct } from '@/services/billing';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { PRODUCT_TEXTS } from '../products';

interface ProductListProps {
  products: StoreProduct[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (id: ProductId) => void;
}

export function ProductList({
  products,
  selectedId,
  isDisabled,
  onSelect,
}: ProductListProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Products" style={styles.list}>
      {products.map(({ id, price }) => (
        <OptionRow
          key={id}
          title={PRODUCT_TEXTS[id].name}
          description={PRODUCT_TEXTS[id].description}
          value={price}
          isSelected={id === selectedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

interface ProductListFallbackProps {
  hasFailed: boolean;
  onRetry: () => Promise<void>;
}

/** The skeleton or the error state of the list, until the store has returned its prices. */
export function ProductListFallback({ hasFailed, onRetry }: ProductListFallbackProps): ReactNode {
  const styles = useStyles();
  if (hasFailed) {
    return (
      <Card style={styles.error}>
        <IconTile name="pricetags" size={56} isRound />
        <Text color="textSecondary" align="center">
          We couldn’t get the prices from the store.
        </Text>
        <Button label="Try again" onPress={onRetry} style={styles.retryButton} />
      </Card>
    );
  }
  return (
    <Skeleton style={styles.list}>
      {Object.keys(PRODUCT_TEXTS).map((id) => (
        <View key={id} style={styles.skeletonRow}>
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="65%" height={12} />
          </View>
          <SkeletonBlock width={72} height={20} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.sm },
  error: { alignItems: 'center', gap: SPACING.md },
  retryButton: { alignSelf: 'stretch' },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  skeletonLines: { flex: 1, gap: SPACING.sm },
}));
