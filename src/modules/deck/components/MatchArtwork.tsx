import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Avatar, TeaBowl } from '@/components';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { FIXED_COLORS, RADIUS } from '@/theme';

import {
  createFaceAnimation,
  createLeafAnimation,
  createPopAnimation,
  getLeafTransform,
  RIPPLE_ANIMATION,
} from '../matchAnimations';

const MAX_FACE_SIZE = 136;

/** Diameters and distances are in face sizes. */
const RINGS = [
  { diameter: 2.55, opacity: 0.14, animation: createPopAnimation(120) },
  { diameter: 1.9, opacity: 0.24, animation: createPopAnimation(0) },
];
const LEAVES = [
  { degrees: -122, distance: 1.22, size: 18, color: FIXED_COLORS.gold },
  { degrees: -64, distance: 1.24, size: 22, color: FIXED_COLORS.tea },
  { degrees: -40, distance: 1.02, size: 16, color: FIXED_COLORS.paper },
  { degrees: -24, distance: 1.34, size: 26, color: FIXED_COLORS.gold },
  { degrees: -4, distance: 0.88, size: 20, color: FIXED_COLORS.paper },
  { degrees: 16, distance: 1.26, size: 24, color: FIXED_COLORS.tea },
  { degrees: 36, distance: 0.98, size: 18, color: FIXED_COLORS.gold },
  { degrees: 58, distance: 1.3, size: 22, color: FIXED_COLORS.paper },
  { degrees: 126, distance: 1.18, size: 22, color: FIXED_COLORS.tea },
];
const FACE_ANIMATIONS = [createFaceAnimation(-1), createFaceAnimation(1)];
const BOWL_ANIMATION = createPopAnimation(80);

interface MatchArtworkProps {
  photos: [ProfilePhoto | undefined, ProfilePhoto | undefined];
}

/** With reduced motion, it shows the last frame of the animation. */
export function MatchArtwork({ photos }: MatchArtworkProps): ReactNode {
  const isAnimated = !useReducedMotion();
  const { width, height } = useWindowDimensions();
  const faceSize = Math.min(MAX_FACE_SIZE, width * 0.35, height * 0.18);
  const getSize = (faceCount: number) => ({
    width: faceSize * faceCount,
    height: faceSize * faceCount,
  });

  return (
    <View aria-hidden style={[styles.artwork, { height: faceSize * 2.2 }]}>
      {RINGS.map(({ diameter, opacity, animation }) => (
        <Animated.View
          key={diameter}
          style={[styles.ring, getSize(diameter), { opacity }, isAnimated && animation]}
        />
      ))}
      {isAnimated && <Animated.View style={[styles.ripple, getSize(2), RIPPLE_ANIMATION]} />}
      {LEAVES.map(({ degrees, distance, size, color }) => (
        <Animated.View
          key={degrees}
          style={[
            styles.leaf,
            { transform: getLeafTransform(degrees, distance * faceSize, 1) },
            isAnimated && createLeafAnimation(degrees, distance * faceSize),
          ]}
        >
          <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path d="M13 1c7 7 7 15-2 22C3 15 5 7 13 1z" fill={color} />
            <Path d="M12.5 7c0 5-.5 10-1.5 16" stroke={FIXED_COLORS.forest} fill="none" />
          </Svg>
        </Animated.View>
      ))}
      <View style={styles.faces}>
        {photos.map((photo, index) => (
          <Animated.View key={index} style={[styles.face, isAnimated && FACE_ANIMATIONS[index]]}>
            <Avatar photo={photo} size={faceSize} />
          </Animated.View>
        ))}
      </View>
      <Animated.View
        style={[styles.bowl, getSize(0.56), { top: faceSize * 1.36 }, isAnimated && BOWL_ANIMATION]}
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
  ripple: { ...CIRCLE, borderWidth: 2, borderColor: FIXED_COLORS.paper, opacity: 0 },
  leaf: { position: 'absolute' },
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
