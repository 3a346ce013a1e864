import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS, type Tone, useColors } from '@/theme';

const { clay, forest, gold, ink, paper } = FIXED_COLORS;

/** A tea house whose doors are shut behind its entrance curtain. */
export function NorenIllustration({ tone }: { tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <Illustration tone={tone}>
      <Rect x={38} y={40} width={84} height={88} rx={4} fill={clay} />
      <Path d="M43 45h35v80H43zM82 45h35v80H82z" fill={paper} />
      <Path d="M55 45v80M67 45v80M93 45v80M105 45v80M43 94h74M43 109h74" stroke={clay} />
      <Path d="M34 38h92v42h-28V56h-2v24H64V56h-2v24H34z" fill={forest} />
      <G transform="translate(66 46) scale(0.44)">
        <TeaBowlShape bowlColor={paper} />
      </G>
      <Path
        d="M27 37h106M26 129h108"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M73 101v-5a7 7 0 0 1 14 0v5" fill="none" stroke={ink} strokeWidth={3.5} />
      <Rect x={68} y={100} width={24} height={19} rx={5} fill={gold} stroke={ink} strokeWidth={2} />
      <Circle cx={80} cy={109} r={2.8} fill={ink} />
    </Illustration>
  );
}
