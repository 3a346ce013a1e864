import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { SPACING } from '@/theme';

interface StepHeadingProps {
  title: string;
  /** The sentence under the title. */
  children: ReactNode;
}

export function StepHeading({ title, children }: StepHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
