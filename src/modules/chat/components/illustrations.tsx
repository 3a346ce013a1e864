import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS, useColors } from '@/theme';

/** Two speech bubbles, one of which offers a bowl of tea. */
export function ChatIllustration(): ReactNode {
  return (
    <Illustration tone="matcha">
      <Path
        d="M44 32h44a20 20 0 0 1 20 20v26a20 20 0 0 1-20 20H28a4 4 0 0 1-4-4V52a20 20 0 0 1 20-20z"
        fill={FIXED_COLORS.paper}
      />
      <G transform="translate(39 36) scale(0.85)">
        <TeaBowlShape bowlColor={FIXED_COLORS.clay} />
      </G>
      <Path
        d="M92 90h26a18 18 0 0 1 18 18v14a4 4 0 0 1-4 4H92a18 18 0 0 1 0-36z"
        fill={FIXED_COLORS.clay}
      />
      {[93, 105, 117].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={108} r={3.5} fill={FIXED_COLORS.paper} />
      ))}
    </Illustration>
  );
}

/** An empty tea bowl and its bamboo whisk, put away on a shelf. */
export function EmptyBowlIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration>
      <G transform="translate(24 47) scale(1.15)">
        <TeaBowlShape hasSteam={false} teaColor={FIXED_COLORS.paper} />
      </G>
      <Path
        d="M108 86c-9-8-15-20-11-36h32c4 16-2 28-11 36z"
        fill={FIXED_COLORS.gold}
        stroke={FIXED_COLORS.gold}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M110 84c-5-9-8-20-6-32M113 84V52M116 84c5-9 8-20 6-32"
        fill="none"
        stroke={FIXED_COLORS.paper}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path d="M106.5 88h13v27h-13z" fill={FIXED_COLORS.gold} />
      <Path d="M106 88h14" stroke={FIXED_COLORS.forest} strokeWidth={4} strokeLinecap="round" />
      <Path d="M30 117h100" stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
    </Illustration>
  );
}
