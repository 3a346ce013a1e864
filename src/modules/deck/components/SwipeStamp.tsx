import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Text } from '@/components';
import type { SwipeKind } from '@/store/api/generatedApi';
import { FIXED_COLORS, RADIUS, SPACING } from '@/theme';

import { getSwipeProgress, type Vector } from '../swipeGeometry';
import { SWIPE_LABELS } from '../swipeKinds';

// Each stamp is on the part of the card that stays on screen longest.
const STAMPS = {
  matcha: {
    color: FIXED_COLORS.paper,
    backgroundColor: FIXED_COLORS.forest,
    rotation: '-14deg',
    position: { top: 72, left: SPACING.xl },
  },
  pass: {
    color: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.paper,
    rotation: '14deg',
    position: { top: 72, right: SPACING.xl },
  },
  treat: {
    color: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.gold,
    rotation: '-5deg',
    position: { top: '52%', alignSelf: 'center' },
  },
} as const;

interface SwipeStampProps {
  kind: SwipeKind;
  offset: DerivedValue<Vector>;
}

/** Fades in and shrinks as the card nears the threshold of `kind`. */
export function SwipeStamp({ kind, offset }: SwipeStampProps): ReactNode {
  const { color, backgroundColor, rotation, position } = STAMPS[kind];
  const animatedStyle = useAnimatedStyle(() => {
    const progress = getSwipeProgress(offset.get(), kind);
    return {
      opacity: interpolate(progress, [0.2, 0.9], [0, 1], 'clamp'),
      transform: [{ rotate: rotation }, { scale: interpolate(progress, [0, 1], [1.35, 1]) }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`stamp-${kind}`}
      style={[styles.stamp, position, { backgroundColor }, animatedStyle]}
    >
      <View style={[styles.outline, { borderColor: color }]}>
        <Text variant="title" allowFontScaling={false} style={[styles.label, { color }]}>
          {SWIPE_LABELS[kind].toUpperCase()}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
  outline: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderWidth: 2.5,
    borderRadius: RADIUS.small,
  },
  label: { letterSpacing: 2 },
});
