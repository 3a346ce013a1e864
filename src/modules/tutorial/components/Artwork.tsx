import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FIXED_COLORS, FONT_FAMILY, type Tone, TONES, useColors } from '@/theme';

import { Portrait } from './Portrait';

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
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const size = Math.min(width * MAX_WINDOW_WIDTH_RATIO, height * MAX_WINDOW_HEIGHT_RATIO);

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

interface CardShapeProps extends ComponentProps<typeof Portrait> {
  transform: string;
  backdropColor: string;
  /** Drawn over the card, on its 160 × 232 grid. */
  children?: ReactNode;
}

export function CardShape({
  transform,
  backdropColor,
  character,
  children,
}: CardShapeProps): ReactNode {
  const { ink, paper } = FIXED_COLORS;
  return (
    <G transform={transform}>
      <Rect x={-6} y={-2} width={172} height={244} rx={24} fill={ink} opacity={0.08} />
      <Rect x={-5} y={-5} width={170} height={242} rx={23} fill={paper} />
      <Path d="M18 0h124a18 18 0 0 1 18 18v156H0V18A18 18 0 0 1 18 0z" fill={backdropColor} />
      <G transform="translate(0 4)">
        <Portrait character={character} />
      </G>
      {children ?? (
        <G fill={ink} opacity={0.14}>
          <Rect x={12} y={190} width={76} height={11} rx={5.5} />
          <Rect x={12} y={209} width={112} height={8} rx={4} />
        </G>
      )}
    </G>
  );
}

export function LabelShape(props: ComponentProps<typeof Text>): ReactNode {
  return <Text fontFamily={FONT_FAMILY.extraBold} textAnchor="middle" {...props} />;
}

export function SparkleShape({ transform, fill }: { transform: string; fill: string }): ReactNode {
  return <Path d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10z" transform={transform} fill={fill} />;
}
