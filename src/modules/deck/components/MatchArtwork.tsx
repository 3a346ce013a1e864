import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { Avatar, TeaBowl } from '@/components';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { FIXED_COLORS, RADIUS } from '@/theme';

import { createFaceAnimation, createPopAnimation, FOAM_ANIMATION } from '../matchAnimations';
import { MatchConfetti } from './MatchConfetti';

const MAX_FACE_SIZE = 140;

/** Diameters are multiples of the face size. */
const RINGS = [
  { diameter: 4.6, opacity: 0.08, animation: createPopAnimation(160) },
  { diameter: 3.3, opacity: 0.12, animation: createPopAnimation(80) },
  { diameter: 2.3, opacity: 0.42, animation: createPopAnimation(0) },
];
const FOAM_DIAMETER = 2.3;
/** Each dash pattern alternates arcs with zero-length dashes, which round caps draw as bubbles. */
const FOAM_CIRCLES = [
  { r: 93, strokeWidth: 2.5, strokeDasharray: '86 9 0 8 0 52 34 9 0 97' },
  { r: 80, strokeWidth: 4, strokeDasharray: '0 11 0 11 58 62 22 11 0 76' },
  { r: 66, strokeWidth: 2.5, strokeDasharray: '0 40 62 8 0 8 0 89' },
];
const FACE_ANIMATIONS = [createFaceAnimation(-1), createFaceAnimation(1)];
const BOWL_ANIMATION = createPopAnimation(200);

interface MatchArtworkProps {
  photos: [ProfilePhoto | undefined, ProfilePhoto | undefined];
}

/** Two faces over whisked tea. With reduced motion, it shows the last frame of the animation. */
export function MatchArtwork({ photos }: MatchArtworkProps): ReactNode {
  const isAnimated = !useReducedMotion();
  const { width, height, fontScale } = useWindowDimensions();
  // With large text, the artwork shrinks so that the message stays in view.
  const availableHeight = height / Math.min(fontScale, 1.4);
  const faceSize = Math.min(MAX_FACE_SIZE, width * 0.35, availableHeight * 0.17);
  const getSize = (diameter: number) => ({
    width: faceSize * diameter,
    height: faceSize * diameter,
  });

  return (
    <View aria-hidden style={[styles.artwork, { height: faceSize * FOAM_DIAMETER }]}>
      {RINGS.map(({ diameter, opacity, animation }) => (
        <Animated.View
          key={diameter}
          style={[styles.ring, getSize(diameter), { opacity }, isAnimated && animation]}
        />
      ))}
      <Animated.View style={[styles.foam, isAnimated && FOAM_ANIMATION]}>
        <Svg {...getSize(FOAM_DIAMETER)} viewBox="-100 -100 200 200">
          <G fill="none" stroke={FIXED_COLORS.paper} strokeOpacity={0.35} strokeLinecap="round">
            {FOAM_CIRCLES.map((circle) => (
              <Circle key={circle.r} {...circle} />
            ))}
          </G>
        </Svg>
      </Animated.View>
      <MatchConfetti faceSize={faceSize} />
      <View style={styles.faces}>
        {photos.map((photo, index) => (
          <Animated.View key={index} style={[styles.face, isAnimated && FACE_ANIMATIONS[index]]}>
            <Avatar photo={photo} size={faceSize} />
          </Animated.View>
        ))}
      </View>
      <Animated.View
        style={[styles.bowl, getSize(0.56), { top: faceSize * 1.4 }, isAnimated && BOWL_ANIMATION]}
      >
        <TeaBowl size={faceSize * 0.4} bowlColor={FIXED_COLORS.clay} />
      </Animated.View>
    </View>
  );
}

const CIRCLE = { position: 'absolute', borderRadius: RADIUS.full } as const;

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { ...CIRCLE, backgroundColor: FIXED_COLORS.tea },
  foam: { position: 'absolute' },
  faces: { flexDirection: 'row' },
  face: {
    marginHorizontal: -8,
    padding: 4,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.paper,
  },
  bowl: {
    ...CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.paper,
  },
});
