import type { ReactNode } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SPACING, useColors } from '@/theme';

const LIST_ROW_COUNT = 4;
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.6 } },
  animationDuration: DURATION_MS.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its `SkeletonBlock`s, which imitate the shape of the content that is loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = RADIUS.small,
}: SkeletonBlockProps): ReactNode {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

/** The skeleton of a list whose rows have a round picture and two lines. */
export function ListSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={52} height={52} radius={RADIUS.full} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xl, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
