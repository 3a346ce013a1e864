import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, TONES, useColors } from '@/theme';

const VIEW_BOX = '0 0 320 320';
const MAX_WINDOW_WIDTH_RATIO = 0.9;
const MAX_WINDOW_HEIGHT_RATIO = 0.42;

const LOOP_ANIMATION = {
  animationDuration: 1600,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface ArtworkProps {
  tone: Tone;
  /** SVG shapes on a 320 × 320 grid, as is `movingLayer`. */
  staticLayer: ReactNode;
  movingLayer: ReactNode;
  keyframes: CSSAnimationKeyframes;
}

/** A slide's picture: a tinted disc, and a front layer that acts out the gesture. */
export function Artwork({ tone, staticLayer, movingLayer, keyframes }: ArtworkProps): ReactNode {
  const colors = useColors();
  const { width, height, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  // Large text needs the room more than the picture does.
  const maxHeight = (height * MAX_WINDOW_HEIGHT_RATIO) / Math.max(1, fontScale);
  const size = Math.min(width * MAX_WINDOW_WIDTH_RATIO, maxHeight);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle cx={160} cy={168} r={142} fill={colors[TONES[tone].background]} />
        {staticLayer}
      </Svg>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          !isMotionReduced && { ...LOOP_ANIMATION, animationName: keyframes },
        ]}
      >
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {movingLayer}
        </Svg>
      </Animated.View>
    </View>
  );
}
