import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Skeleton, SkeletonBlock } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { RADIUS, SPACING } from '@/theme';

const SKELETON_ROW_COUNT = 4;

interface StationListFallbackProps {
  /** Undefined while the list is loading. */
  error: unknown;
  onRetry: () => unknown;
}

/** Shorter than `QueryFallback`, whose button would be out of view under the search field. */
export function StationListFallback({ error, onRetry }: StationListFallbackProps): ReactNode {
  if (error) {
    return (
      <>
        <ErrorNotice text={getErrorText(error)} />
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </>
    );
  }
  return (
    <Skeleton style={styles.rows}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={60} radius={RADIUS.control} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
