import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { FIXED_COLORS, type Tone, TONES, useColors } from '@/theme';

import { TeaBowlShape } from './TeaBowl';

const MAX_SIZE = 180;
const MAX_WINDOW_HEIGHT_RATIO = 0.22;

interface IllustrationProps {
  tone?: Tone;
  /** SVG shapes on a 160 × 160 grid. */
  children: ReactNode;
}

/** The tinted disc behind the artwork of every empty and error state. */
export function Illustration({ tone = 'neutral', children }: IllustrationProps): ReactNode {
  const colors = useColors();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 160 160">
      <Circle cx={80} cy={80} r={76} fill={colors[TONES[tone].background]} />
      {children}
    </Svg>
  );
}

export function SpilledTeaIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M72 118c4-7 20-8 32-7s28 2 28 8-16 9-33 9-30-4-27-10z" fill={FIXED_COLORS.tea} />
      <Ellipse cx={58} cy={126} rx={6} ry={2.5} fill={FIXED_COLORS.tea} />
      <G transform="translate(58 4) rotate(38) scale(1.55)">
        <TeaBowlShape hasSteam={false} />
      </G>
      <Path d="M112 89c3 5 5 7 5 10a5 5 0 0 1-10 0c0-3 2-5 5-10z" fill={FIXED_COLORS.tea} />
    </Illustration>
  );
}

export function TunnelIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Illustration>
      <Path d="M32 122V80a48 48 0 0 1 96 0v42z" fill={FIXED_COLORS.clay} />
      <Path d="M41 122V80a39 39 0 0 1 78 0v42z" fill={FIXED_COLORS.ink} />
      <Path
        d="M70 58h20a14 14 0 0 1 14 14v34a8 8 0 0 1-8 8H64a8 8 0 0 1-8-8V72a14 14 0 0 1 14-14z"
        fill={FIXED_COLORS.paper}
      />
      <Path d="M68 67h24a5 5 0 0 1 5 5v14H63V72a5 5 0 0 1 5-5z" fill={FIXED_COLORS.sky} />
      <Path d="M56 91h48v6H56z" fill={FIXED_COLORS.tea} />
      <Circle cx={67} cy={105} r={4} fill={FIXED_COLORS.gold} />
      <Circle cx={93} cy={105} r={4} fill={FIXED_COLORS.gold} />
      <Path
        d="M68 116 57 140M92 116l11 24M58 128h44M52 136h56"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Illustration>
  );
}
