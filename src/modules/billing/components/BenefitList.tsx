import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { SPACING } from '@/theme';

const UNLIMITED_BENEFITS = ['Unlimited matchas and treats', 'See who wants a matcha with you'];
const PACK_BENEFITS = ['20 more matchas or treats', 'Used after your free ones each day'];

export function BenefitList({ isPack = false }: { isPack?: boolean }): ReactNode {
  return (
    <View style={styles.list}>
      {(isPack ? PACK_BENEFITS : UNLIMITED_BENEFITS).map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={20} color="matcha" />
          <Text style={styles.text}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
