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

/** A byōbu, the folding screen that gives privacy, painted with hills and a sun. */
export function FoldingScreenIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration tone="matcha">
      <Path d="m28 44 26 8 26-8 26 8 26-8v68l-26 8-26-8-26 8-26-8z" fill={FIXED_COLORS.paper} />
      <Circle cx={93} cy={68} r={9} fill={FIXED_COLORS.coral} />
      <Path d="M80 100q30-30 52-16v28l-26 8-26-8z" fill={FIXED_COLORS.gold} />
      <Path d="M28 90q24-24 52 2 14 12 26 16v12l-26-8-26 8-26-8z" fill={FIXED_COLORS.tea} />
      <Path
        d="m54 52 26-8v68l-26 8zm52 0 26-8v68l-26 8z"
        fill={FIXED_COLORS.ink}
        fillOpacity={0.1}
      />
      <Path
        d="m28 44 26 8 26-8 26 8 26-8v68l-26 8-26-8-26 8-26-8zm26 8v68m26-76v68m26-60v68"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinejoin="round"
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
