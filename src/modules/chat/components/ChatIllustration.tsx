import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration, TeaBowlShape } from '@/components';
import { FIXED_COLORS, type Tone } from '@/theme';

/** Two speech bubbles, one of which offers a bowl of tea. */
export function ChatIllustration({ tone }: { tone: Tone }): ReactNode {
  return (
    <Illustration tone={tone}>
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
