import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '@/theme';

import { Artwork } from './Artwork';
import { CardShape, LabelShape, SparkleShape } from './shapes';

const { coral, gold, ink, paper, sky, tea } = FIXED_COLORS;

const SWIPE_UP = {
  from: { transform: [{ translateY: 8 }] },
  to: { transform: [{ translateY: -8 }] },
};

export function TreatArtwork(): ReactNode {
  return (
    <Artwork
      tone="treat"
      keyframes={SWIPE_UP}
      staticLayer={
        <>
          <CardShape
            character="quiff"
            backdropColor={tea}
            transform="translate(28 130) rotate(-14) scale(0.74)"
          />
          <CardShape
            character="bun"
            backdropColor={sky}
            transform="translate(178 102) rotate(14) scale(0.74)"
          />
          <SparkleShape transform="translate(44 72) scale(1.4)" fill={gold} />
          <SparkleShape transform="translate(22 102) scale(0.7)" fill={coral} />
          <SparkleShape transform="translate(296 94) scale(0.9)" fill={gold} />
        </>
      }
      movingLayer={
        <>
          <CardShape
            character="curls"
            backdropColor={coral}
            transform="translate(74 28) rotate(-3)"
          >
            <Rect x={10} y={187} width={122} height={34} rx={17} fill={gold} />
            <G transform="translate(31 204)">
              <Path d="M-8-4h7v4h-7zM1-4h7v4H1zM-7 2h6v7h-6zM1 2h6v7H1z" fill={ink} />
              <Path d="M0-4c-9-1-4-10 0 0 4-10 9-1 0 0" fill="none" stroke={ink} strokeWidth={2} />
            </G>
            <LabelShape x={82} y={210} fontSize={17} fill={ink}>
              my treat
            </LabelShape>
          </CardShape>
          <G transform="translate(240 44)">
            <Circle r={31} fill={gold} stroke={paper} strokeWidth={5} />
            <Path
              d="M0 12v-24M-10-2 0-12 10-2"
              fill="none"
              stroke={ink}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </>
      }
    />
  );
}
