import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS } from '@/theme';

const TICKET_PATH =
  'M32 50h96a8 8 0 0 1 8 8v13a9 9 0 0 0 0 18v13a8 8 0 0 1-8 8H32a8 8 0 0 1-8-8V89a9 9 0 0 0 0-18V58a8 8 0 0 1 8-8z';

export function TicketIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d={TICKET_PATH} fill={FIXED_COLORS.tea} transform="rotate(9 80 80)" />
      <G transform="rotate(-8 80 80)">
        <Path d={TICKET_PATH} fill={FIXED_COLORS.gold} />
        <Path
          d="M106 57v46"
          stroke={FIXED_COLORS.clay}
          strokeWidth={2.5}
          strokeDasharray="1 6.5"
          strokeLinecap="round"
        />
        <G transform="translate(45 55) scale(0.76)">
          <TeaBowlShape bowlColor={FIXED_COLORS.ink} teaColor={FIXED_COLORS.paper} />
        </G>
      </G>
    </Illustration>
  );
}
