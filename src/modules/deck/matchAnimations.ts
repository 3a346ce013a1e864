/** The match sequence: the faces meet, the tea ripples, leaves scatter and the bowl appears. */
import type { CSSAnimationProperties } from 'react-native-reanimated';

const IMPACT_TIME_MS = 480;

const ONCE = { animationFillMode: 'both', animationTimingFunction: 'ease-out' } as const;

/** `side` is -1 for the left face and 1 for the right. They touch like two bowls in a toast. */
export function createFaceAnimation(side: -1 | 1): CSSAnimationProperties {
  const createFrame = (distance: number, degrees: number) => ({
    transform: [{ translateX: side * distance }, { rotate: `${side * degrees}deg` }],
  });
  return {
    ...ONCE,
    animationName: {
      '0%': createFrame(260, 50),
      '48%': createFrame(-8, -12),
      '68%': createFrame(14, 6),
      '84%': createFrame(-3, -3),
      '100%': createFrame(0, 0),
    },
    animationDuration: 1000,
  };
}

export function createPopAnimation(delayMs: number): CSSAnimationProperties {
  return {
    ...ONCE,
    animationName: {
      '0%': { transform: [{ scale: 0 }] },
      '60%': { transform: [{ scale: 1.12 }] },
      '100%': { transform: [{ scale: 1 }] },
    },
    animationDelay: IMPACT_TIME_MS + delayMs,
    animationDuration: 520,
  };
}

/** The leaf flies to `distance` along `degrees`, and stays there. */
export function createLeafAnimation(degrees: number, distance: number): CSSAnimationProperties {
  return {
    ...ONCE,
    animationName: {
      from: { transform: getLeafTransform(degrees - 50, 0, 0) },
      to: { transform: getLeafTransform(degrees, distance, 1) },
    },
    animationDelay: IMPACT_TIME_MS,
    animationDuration: 500 + distance * 3,
  };
}

export function getLeafTransform(
  degrees: number,
  distance: number,
  scale: number,
): [{ rotate: string }, { translateY: number }, { scale: number }] {
  return [{ rotate: `${degrees}deg` }, { translateY: -distance }, { scale }];
}

export const RIPPLE_ANIMATION: CSSAnimationProperties = {
  ...ONCE,
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 0.4 }] },
    '15%': { opacity: 0.5 },
    '100%': { opacity: 0, transform: [{ scale: 1.3 }] },
  },
  animationDelay: IMPACT_TIME_MS,
  animationDuration: 2200,
  animationIterationCount: 3,
};

export const TITLE_ANIMATION: CSSAnimationProperties = {
  ...ONCE,
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 24 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDelay: IMPACT_TIME_MS,
  animationDuration: 400,
};
