import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS, useColors } from '@/theme';

/** A tea house's bench under its parasol, with one bowl and room for a second. */
export function EmptyBenchIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration tone="matcha">
      <G transform="rotate(-10 100 112)">
        <Path d="M100 28v84" stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
        <Path
          d="M50 62c12-18 32-30 50-30s38 12 50 30c-32-6-68-6-100 0z"
          fill={FIXED_COLORS.coral}
        />
        <Path
          d="M100 33 70 58M100 33 88 57M100 33l12 24M100 33l30 25"
          stroke={FIXED_COLORS.paper}
          strokeWidth={1.5}
          strokeLinecap="round"
          opacity={0.7}
        />
      </G>
      <Path
        d="M46 118v14M114 118v14"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={32} y={108} width={96} height={12} rx={4} fill={FIXED_COLORS.coral} />
      <G transform="translate(41 71) scale(0.63)">
        <TeaBowlShape />
      </G>
    </Illustration>
  );
}

/** A card with the logo in an open envelope. */
export function InvitationIllustration(): ReactNode {
  return (
    <Illustration tone="matcha">
      <Path d="M34 78 80 44l46 34v40H34z" fill={FIXED_COLORS.clay} />
      <Rect x={47} y={38} width={66} height={72} rx={8} fill={FIXED_COLORS.paper} />
      <G transform="translate(57 41) scale(0.72)">
        <TeaBowlShape bowlColor={FIXED_COLORS.clay} />
      </G>
      <Path d="M34 78l46 28 46-28v42a8 8 0 0 1-8 8H42a8 8 0 0 1-8-8z" fill={FIXED_COLORS.gold} />
      <Circle cx={80} cy={106} r={8} fill={FIXED_COLORS.forest} />
      <Ellipse
        cx={80}
        cy={106}
        rx={2.4}
        ry={4.6}
        fill={FIXED_COLORS.tea}
        transform="rotate(40 80 106)"
      />
    </Illustration>
  );
}
