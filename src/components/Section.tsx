import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

interface SectionProps {
  title?: string;
  children?: ReactNode;
}

/** An uppercase caption above its content. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="overline" color="textSecondary">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
