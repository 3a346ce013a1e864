/** The match sequence. The faces collide at `IMPACT_TIME_MS`, and the other parts start there. */
import { type CSSAnimationProperties, cubicBezier } from 'react-native-reanimated';

export const IMPACT_TIME_MS = 520;

const STRONG_EASE_OUT = cubicBezier(0.16, 1, 0.3, 1);
const DEFAULTS = { animationFillMode: 'both', animationTimingFunction: 'ease-out' } as const;

/** A confetti piece's final offset from the centre, in points, and its final rotation. */
export interface ConfettiPose {
  x: number;
  y: number;
  degrees: number;
}

/** `side` is -1 for the left face and 1 for the right. */
export function createFaceAnimation(side: -1 | 1): CSSAnimationProperties {
  const createTransform = (distance: number, degrees: number) => [
    { translateX: side * distance },
    { rotate: `${side * degrees}deg` },
  ];
  return {
    ...DEFAULTS,
    animationName: {
      '0%': { transform: createTransform(200, 40), animationTimingFunction: 'ease-in' },
      '50%': { transform: createTransform(-6, -14) },
      '68%': { transform: createTransform(16, 7), animationTimingFunction: 'ease-in-out' },
      '85%': { transform: createTransform(-3, -3), animationTimingFunction: 'ease-in-out' },
      '100%': { transform: createTransform(0, 0) },
    },
    animationDuration: 2 * IMPACT_TIME_MS,
  };
}

export function createPopAnimation(delayMs: number): CSSAnimationProperties {
  return {
    ...DEFAULTS,
    animationName: {
      '0%': { transform: [{ scale: 0 }] },
      '60%': { transform: [{ scale: 1.1 }] },
      '100%': { transform: [{ scale: 1 }] },
    },
    animationDelay: IMPACT_TIME_MS + delayMs,
    animationDuration: 520,
  };
}

export function createRiseAnimation(delayMs: number, distance: number): CSSAnimationProperties {
  return {
    ...DEFAULTS,
    animationName: {
      from: { opacity: 0, transform: [{ translateY: distance }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDelay: IMPACT_TIME_MS + delayMs,
    animationDuration: 360,
  };
}

export const FOAM_ANIMATION: CSSAnimationProperties = {
  ...DEFAULTS,
  animationName: {
    from: { transform: [{ scale: 0 }, { rotate: '-420deg' }] },
    to: { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationTimingFunction: STRONG_EASE_OUT,
  animationDelay: IMPACT_TIME_MS,
  animationDuration: 2600,
};

export function getConfettiTransform(
  { x, y, degrees }: ConfettiPose,
  scale = 1,
): [{ translateX: number }, { translateY: number }, { rotate: string }, { scale: number }] {
  return [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }, { scale }];
}

/** The piece is thrown from the centre to above `pose`, and sways down to it. */
export function createConfettiAnimation(
  pose: ConfettiPose,
  durationMs: number,
): CSSAnimationProperties {
  const { x, y, degrees } = pose;
  return {
    ...DEFAULTS,
    animationName: {
      '0%': {
        transform: getConfettiTransform({ x: 0, y: 0, degrees: degrees - 240 }, 0),
        animationTimingFunction: STRONG_EASE_OUT,
      },
      '25%': { transform: getConfettiTransform({ x, y: y - 44, degrees: degrees - 50 }, 1.2) },
      '65%': { transform: getConfettiTransform({ x: x * 1.08, y: y - 18, degrees: degrees + 25 }) },
      '100%': { transform: getConfettiTransform(pose) },
    },
    animationTimingFunction: 'ease-in-out',
    animationDelay: IMPACT_TIME_MS,
    animationDuration: durationMs,
  };
}
