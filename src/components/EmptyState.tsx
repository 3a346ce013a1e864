import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Button } from './Button';
import { useBottomInset } from './Screen';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** Fills the space of missing content with a picture, one sentence and at most one action. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
    >
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

/** An `EmptyState` for a parent that already scrolls and has padding. */
export function EmptyStateContent({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.content}>
      {illustration}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, padding: SPACING.xl },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.md },
  action: { minWidth: 180, marginTop: SPACING.lg },
});
