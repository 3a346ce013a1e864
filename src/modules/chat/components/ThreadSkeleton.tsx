import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components';
import { RADIUS, SPACING } from '@/theme';

const BUBBLES = [
  { width: '62%', height: 62, alignItems: 'flex-start' },
  { width: '48%', height: 40, alignItems: 'flex-end' },
  { width: '40%', height: 40, alignItems: 'flex-start' },
  { width: '70%', height: 62, alignItems: 'flex-end' },
] as const;

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.thread}>
      {BUBBLES.map(({ width, height, alignItems }) => (
        <View key={width} style={{ alignItems }}>
          <SkeletonBlock width={width} height={height} radius={RADIUS.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.lg },
});
