import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components';
import { SPACING, useColors } from '@/theme';

interface PageStatusProps {
  isLoading: boolean;
  hasFailed: boolean;
  retryLabel: string;
  onRetry: () => unknown;
}

/** The end of a paged list: a spinner while a page loads, and a button if it failed. */
export function PageStatus({
  isLoading,
  hasFailed,
  retryLabel,
  onRetry,
}: PageStatusProps): ReactNode {
  const colors = useColors();
  if (isLoading) {
    return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
  }
  return (
    hasFailed && <Button variant="plain" icon="refresh" label={retryLabel} onPress={onRetry} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.lg } });
