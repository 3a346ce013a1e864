import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { SPACING } from '@/theme';

const BENEFITS = ['Unlimited matchas and treats', 'See who wants a matcha with you'];

export function BenefitList(): ReactNode {
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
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
