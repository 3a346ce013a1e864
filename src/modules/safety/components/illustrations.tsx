import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS, useColors } from '@/theme';

/** A tea bowl under the red paper parasol of an outdoor tea house. */
export function ParasolIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration tone="matcha">
      <Path
        d="M97 46l14 82M40 130h82"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <G transform="rotate(-10 96 44)">
        <Path d="M96 26 42 58q54 10 108 0z" fill={FIXED_COLORS.coral} />
        <Path
          d="M96 26 64 61M96 26 85 63M96 26l11 37M96 26l32 35"
          stroke={FIXED_COLORS.paper}
          strokeWidth={1.5}
        />
        <Circle cx={96} cy={26} r={4.5} fill={FIXED_COLORS.gold} />
      </G>
      <G transform="translate(42 74) scale(0.92)">
        <TeaBowlShape />
      </G>
    </Illustration>
  );
}

export function SpeechBubblesIllustration(): ReactNode {
  return (
    <Illustration>
      <Path
        d="M44 40h50a16 16 0 0 1 16 16v18a16 16 0 0 1-16 16H54l-16 13V89a16 16 0 0 1-10-15V56a16 16 0 0 1 16-16z"
        fill={FIXED_COLORS.clay}
      />
      {[52, 69, 86].map((x) => (
        <Circle key={x} cx={x} cy={62} r={4.5} fill={FIXED_COLORS.paper} />
      ))}
      <Path
        d="M86 76h34a14 14 0 0 1 14 14v12a14 14 0 0 1-9 13v12l-14-11H86a14 14 0 0 1-14-14V90a14 14 0 0 1 14-14z"
        fill={FIXED_COLORS.tea}
      />
      <Path
        d="m92 96 8 8 15-16"
        fill="none"
        stroke={FIXED_COLORS.paper}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Illustration>
  );
}
