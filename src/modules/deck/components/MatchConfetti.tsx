import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/theme';

import { createConfettiAnimation, getConfettiTransform } from '../matchAnimations';

const { coral, forest, gold, paper, tea } = FIXED_COLORS;

/** `x`, `y` and `size` are fractions of the face size. No piece lands on a face or the title. */
const PIECES = [
  { x: -1.2, y: 0.8, size: 0.2, Shape: Leaf, color: gold },
  { x: -0.72, y: 0.94, size: 0.13, Shape: Blossom, color: paper },
  { x: -1.26, y: 0.2, size: 0.14, Shape: Leaf, color: tea },
  { x: -1.18, y: -0.52, size: 0.22, Shape: Blossom, color: coral },
  { x: -1.14, y: -1.2, size: 0.19, Shape: Leaf, color: tea },
  { x: -0.76, y: -0.86, size: 0.17, Shape: Leaf, color: paper },
  { x: -0.68, y: -1.48, size: 0.16, Shape: Blossom, color: paper },
  { x: -0.32, y: -1.16, size: 0.24, Shape: Leaf, color: gold },
  { x: 0.04, y: -0.78, size: 0.15, Shape: Blossom, color: paper },
  { x: 0.12, y: -1.56, size: 0.17, Shape: Leaf, color: tea },
  { x: 0.46, y: -1.14, size: 0.25, Shape: Blossom, color: coral },
  { x: 0.94, y: -1.42, size: 0.2, Shape: Leaf, color: gold },
  { x: 0.88, y: -0.76, size: 0.18, Shape: Leaf, color: paper },
  { x: 1.24, y: -0.98, size: 0.13, Shape: Blossom, color: paper },
  { x: 1.24, y: -0.3, size: 0.2, Shape: Leaf, color: gold },
  { x: 1.16, y: 0.58, size: 0.19, Shape: Blossom, color: coral },
  { x: 0.76, y: 0.9, size: 0.19, Shape: Leaf, color: paper },
];

/** Tea leaves and plum blossoms around the centre of the parent. */
export function MatchConfetti({ faceSize }: { faceSize: number }): ReactNode {
  const isAnimated = !useReducedMotion();

  return PIECES.map(({ x, y, size, Shape, color }, index) => {
    const pose = { x: x * faceSize, y: y * faceSize, degrees: x * 55 };
    // Unequal durations keep neighbouring pieces from swaying in phase.
    const durationMs = 2600 + (index % 4) * 400;
    return (
      <Animated.View
        key={index}
        style={[
          styles.piece,
          { transform: getConfettiTransform(pose) },
          isAnimated && createConfettiAnimation(pose, durationMs),
        ]}
      >
        <Svg width={size * faceSize} height={size * faceSize} viewBox="0 0 24 24">
          <Shape color={color} />
        </Svg>
      </Animated.View>
    );
  });
}

function Leaf({ color }: { color: string }): ReactNode {
  return (
    <>
      <Path d="M13 1c7 7 7 15-2 22C3 15 5 7 13 1z" fill={color} />
      <Path d="M12.5 7c0 5-.5 10-1.5 16" stroke={forest} fill="none" />
    </>
  );
}

function Blossom({ color }: { color: string }): ReactNode {
  return (
    <>
      <Path
        d="M8.5 7.1a4.2 4.2 0 1 1 7 0 4.2 4.2 0 1 1 2.2 6.8A4.2 4.2 0 1 1 12 18a4.2 4.2 0 1 1-5.7-4.1 4.2 4.2 0 1 1 2.2-6.8z"
        fill={color}
      />
      <Circle cx={12} cy={12} r={2.6} fill={gold} />
    </>
  );
}

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
