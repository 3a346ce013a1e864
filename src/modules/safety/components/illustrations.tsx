import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS, useColors } from '@/theme';

/** An omamori, the protective amulet of a shrine, with the logo as its crest. */
export function AmuletIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration tone="matcha">
      <G transform="rotate(7 80 80)">
        <Path
          d="M80 48C68 34 70 16 80 16s12 18 0 32"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Path
          d="M67 42h26l16 18v68a8 8 0 0 1-8 8H59a8 8 0 0 1-8-8V60z"
          fill={FIXED_COLORS.coral}
          stroke={FIXED_COLORS.coral}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Rect x={60} y={84} width={40} height={44} rx={6} fill={FIXED_COLORS.paper} />
        <G transform="translate(62.4 88) scale(0.55)">
          <TeaBowlShape bowlColor={FIXED_COLORS.clay} />
        </G>
        <Path
          d="M80 58c-18-14-22 10 0 0 18-14 22 10 0 0l-8 17m8-17 8 17"
          fill="none"
          stroke={FIXED_COLORS.paper}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={80} cy={58} r={4.5} fill={FIXED_COLORS.gold} />
      </G>
      <Path
        d="M32 62q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9zM129 88q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z"
        fill={FIXED_COLORS.gold}
      />
    </Illustration>
  );
}

/** The closed gate of a tea garden, between two bamboo fences. */
export function GardenGateIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration tone="matcha">
      <Path
        d="M26 84v36M35 80v40M44 84v36M116 84v36M125 80v40M134 84v36"
        stroke={FIXED_COLORS.tea}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M22 94h116M22 110h116" stroke={FIXED_COLORS.forest} strokeWidth={2.5} />
      <Rect x={54} y={60} width={52} height={62} fill={FIXED_COLORS.gold} />
      <Path
        d="M63 60v62M71 60v62M89 60v62M97 60v62"
        stroke={FIXED_COLORS.clay}
        strokeOpacity={0.3}
        strokeWidth={1.5}
      />
      <Path d="M80 60v62" stroke={FIXED_COLORS.clay} strokeWidth={2} />
      <Rect x={67} y={88} width={26} height={7} rx={3.5} fill={FIXED_COLORS.clay} />
      <Path
        d="M54 58v64M106 58v64M22 123h116M56 36h48"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M56 38h48q6 14 22 16-2 8-12 8H46q-10 0-12-8 16-2 22-16z" fill={FIXED_COLORS.coral} />
      <Path
        d="m64 43-6 14M75 43l-2 14M85 43l2 14M96 43l6 14"
        stroke={FIXED_COLORS.paper}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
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
      {[52, 69, 86].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={62} r={4.5} fill={FIXED_COLORS.paper} />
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
