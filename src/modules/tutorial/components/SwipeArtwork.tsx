import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { TeaBowlShape } from '@/components';
import { FIXED_COLORS } from '@/theme';

import { Artwork } from './Artwork';
import { CardShape, LabelShape, SparkleShape } from './shapes';

const { clay, forest, gold, paper, sky, tea } = FIXED_COLORS;

const SWIPE_RIGHT = {
  from: { transform: [{ translateX: -10 }, { rotate: '-3deg' }] },
  to: { transform: [{ translateX: 4 }, { rotate: '1deg' }] },
};

export function SwipeArtwork(): ReactNode {
  return (
    <Artwork
      tone="matcha"
      keyframes={SWIPE_RIGHT}
      staticLayer={
        <>
          <CardShape
            character="quiff"
            backdropColor={sky}
            transform="translate(24 78) rotate(-11) scale(0.86)"
          />
          <G transform="translate(46 256)">
            <Circle r={26} cy={2} fill={clay} opacity={0.15} />
            <Circle r={25} fill={paper} />
            <Path d="M-8-8 8 8M8-8-8 8" stroke={clay} strokeWidth={4} strokeLinecap="round" />
          </G>
          <SparkleShape transform="translate(298 104)" fill={tea} />
          <SparkleShape transform="translate(62 38) scale(0.8)" fill={gold} />
        </>
      }
      movingLayer={
        <>
          <CardShape character="bun" backdropColor={gold} transform="translate(124 28) rotate(9)">
            <Rect x={10} y={187} width={102} height={34} rx={17} fill={forest} />
            <LabelShape x={61} y={210} fontSize={17} fill={paper}>
              MATCHA
            </LabelShape>
          </CardShape>
          <Circle cx={262} cy={252} r={38} fill={forest} stroke={paper} strokeWidth={5} />
          <G transform="translate(238 226) scale(0.75)">
            <TeaBowlShape bowlColor={paper} />
          </G>
        </>
      }
    />
  );
}
