import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/theme';

const { ink, coral, sky, gold, paper } = FIXED_COLORS;

const GINGER = '#B4562B';

const CHARACTERS = {
  bun: {
    skin: '#F3C9A5',
    shadow: '#E0A982',
    shirt: coral,
    hair: ink,
    backHair:
      'M62 24a18 17 0 1 1 36 0c18 8 28 26 28 50 0 16 2 28 5 38-8 8-22 10-34 8H63c-12 2-26 0-34-8 3-10 5-22 5-38 0-24 10-42 28-50z',
    frontHair: 'M41 82c-4-34 14-54 39-54s43 20 39 54c-13-4-26-14-32-28-8 15-26 25-46 28z',
    accessory: (
      <G fill="none" stroke={gold} strokeWidth={2.5}>
        <Circle cx={43} cy={99} r={6.5} />
        <Circle cx={117} cy={99} r={6.5} />
      </G>
    ),
  },
  curls: {
    skin: '#B5703F',
    shadow: '#96562C',
    shirt: sky,
    hair: ink,
    backHair:
      'M42 80a14 14 0 0 1-7-24 15 15 0 0 1 10-23 16 16 0 0 1 23-13 17 17 0 0 1 26 0 16 16 0 0 1 22 14 15 15 0 0 1 9 23 14 14 0 0 1-7 23z',
    frontHair:
      'M42 78V50l20-22h36l20 22v28c-5-4-7-11-7-19a10 10 0 0 1-16-5 10 10 0 0 1-15 0 10 10 0 0 1-15 0 10 10 0 0 1-16 5c0 8-2 15-7 19z',
    accessory: (
      <Path
        d="M44 80c3 14 8 20 16 20 6-3 12-3 20-2 8-1 14-1 20 2 8 0 13-6 16-20v10c0 24-16 39-36 39s-36-15-36-39zM66 103c0 19 28 19 28 0q-14-2-28 0z"
        fill={ink}
        fillRule="evenodd"
      />
    ),
  },
  quiff: {
    skin: '#F7D7BC',
    shadow: '#E5B592',
    shirt: gold,
    hair: GINGER,
    backHair:
      'M40 84c-8-26-2-48 16-54 6-12 24-16 42-12 8 2 14 0 19-3 2 8 0 14-3 19 11 10 12 30 6 50z',
    frontHair:
      'M42 80c-4-30 10-52 38-52s42 22 38 52c-6-6-9-15-9-25-16 7-38 7-56 0 0 10-4 19-11 25z',
    accessory: (
      <G fill="none" stroke={ink} strokeWidth={2.5}>
        <Circle cx={64} cy={84} r={12} />
        <Circle cx={96} cy={84} r={12} />
        <Path d="M76 82q4-3 8 0M52 82l-8-2M108 82l8-2" />
        <Path d="M66 103c3-8 11-7 14-4 3-3 11-4 14 4q-14 2-28 0z" fill={GINGER} stroke="none" />
      </G>
    ),
  },
};

/** A smiling head and shoulders on a 160 × 170 grid, for use inside another SVG. */
export function Portrait({ character }: { character: keyof typeof CHARACTERS }): ReactNode {
  const { skin, shadow, shirt, hair, backHair, frontHair, accessory } = CHARACTERS[character];
  return (
    <G>
      <Path d={backHair} fill={hair} />
      <Path d="M16 170c3-26 24-38 64-38s61 12 64 38z" fill={shirt} />
      <Path d="M60 133a20 19 0 0 0 40 0z" fill={paper} />
      <Path d="M66 112h28v21a14 13 0 0 1-28 0z" fill={shadow} />
      <Circle cx={44} cy={86} r={8} fill={shadow} />
      <Circle cx={116} cy={86} r={8} fill={shadow} />
      <Path d="M44 70c0-24 15-38 36-38s36 14 36 38v14c0 24-16 40-36 40s-36-16-36-40z" fill={skin} />
      <Path d={frontHair} fill={hair} />
      <G fill={coral} opacity={0.25}>
        <Ellipse cx={57} cy={97} rx={7} ry={4.5} />
        <Ellipse cx={103} cy={97} rx={7} ry={4.5} />
      </G>
      <G fill="none" strokeWidth={3} strokeLinecap="round">
        <Path d="M59 86c2-6 10-6 12 0M89 86c2-6 10-6 12 0" stroke={ink} />
        <Path d="M76 95c2 3 6 3 8 0" stroke={shadow} />
      </G>
      <Path d="M68 103q12 3 24 0c-1 14-23 14-24 0z" fill={ink} />
      <Path d="M71 105.3q9 1.9 18 0c-2 4.5-16 4.5-18 0z" fill={paper} />
      {accessory}
    </G>
  );
}
