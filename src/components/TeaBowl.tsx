import type { ReactNode } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { FIXED_COLORS, useColors } from '@/theme';

interface TeaBowlShapeProps {
  bowlColor?: string;
  teaColor?: string;
  hasSteam?: boolean;
}

/** The logo on a 64 × 64 grid, for use inside another SVG. */
export function TeaBowlShape({
  bowlColor,
  teaColor = FIXED_COLORS.tea,
  hasSteam = true,
}: TeaBowlShapeProps): ReactNode {
  const colors = useColors();
  return (
    <G fill={bowlColor ?? colors.primary}>
      {hasSteam && (
        <Path
          d="M22 19c-3-4 3-6 0-11M32 18c-3-4 3-7 0-13M42 19c-3-4 3-6 0-11"
          fill="none"
          stroke={teaColor}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
      <Path d="M7 30c0 13 7 21 16 24v2.5a2.5 2.5 0 0 0 2.5 2.5h13a2.5 2.5 0 0 0 2.5-2.5V54c9-3 16-11 16-24z" />
      <Ellipse cx={32} cy={30} rx={25} ry={7} />
      <Ellipse cx={32} cy={30} rx={21.5} ry={4.6} fill={teaColor} />
    </G>
  );
}

/** The logo, which is also the icon of a matcha. */
export function TeaBowl({ size, ...shapeProps }: TeaBowlShapeProps & { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <TeaBowlShape {...shapeProps} />
    </Svg>
  );
}
