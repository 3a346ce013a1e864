import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { TeaBowlShape } from '@/components';
import { FIXED_COLORS, useColors } from '@/theme';

import { Artwork } from './Artwork';
import { Portrait } from './Portrait';
import { LabelShape, SparkleShape } from './shapes';

const { clay, coral, forest, gold, ink, paper, sky, tea } = FIXED_COLORS;

const FLOAT = {
  from: { transform: [{ translateY: 3 }] },
  to: { transform: [{ translateY: -4 }] },
};

export function PlanArtwork(): ReactNode {
  const colors = useColors();
  return (
    <Artwork
      tone="matcha"
      keyframes={FLOAT}
      staticLayer={
        <>
          <Rect x={40} y={84} width={240} height={172} rx={28} fill={sky} />
          <Path d="M112 200l36-66q12-6 24 0l36 66z" fill={paper} opacity={0.45} />
          <Path d="M138 152l10-18q12-6 24 0l10 18-11-4-11 8-11-8z" fill={paper} />
          <G transform="translate(28 112) scale(0.86)">
            <Portrait character="bun" />
          </G>
          <G transform="translate(154 112) scale(0.86)">
            <Portrait character="quiff" />
          </G>
          <Path d="M56 268h208l-14 8a142 142 0 0 1-180 0z" fill={colors.border} />
          <Rect x={22} y={254} width={276} height={18} rx={9} fill={clay} />
          <G transform="translate(108 207) scale(0.82)">
            <TeaBowlShape bowlColor={paper} />
          </G>
          <G transform="translate(170 228)">
            <Path d="M30 6h3a6 6 0 0 1 0 13h-5" fill="none" stroke={paper} strokeWidth={4} />
            <Path d="M0 0h31v15a12 12 0 0 1-12 12h-7A12 12 0 0 1 0 15z" fill={paper} />
            <Rect x={3} y={3} width={25} height={5} rx={2.5} fill={clay} />
          </G>
          <SparkleShape transform="translate(160 34)" fill={gold} />
          <SparkleShape transform="translate(300 150) scale(0.8)" fill={tea} />
        </>
      }
      movingLayer={
        <>
          <G transform="translate(30 34) rotate(-8)">
            <Rect y={3} width={84} height={78} rx={16} fill={ink} opacity={0.1} />
            <Rect width={84} height={78} rx={16} fill={paper} />
            <Path d="M16 0h52a16 16 0 0 1 16 16v13H0V16A16 16 0 0 1 16 0z" fill={coral} />
            <LabelShape x={42} y={21} fontSize={15} fill={ink}>
              SAT
            </LabelShape>
            <LabelShape x={42} y={61} fontSize={23} fill={ink}>
              15:00
            </LabelShape>
          </G>
          <G transform="translate(192 42) rotate(6)">
            <Path
              d="M24 0h60a24 24 0 0 1 0 48H62L42 64l2-16H24a24 24 0 0 1 0-48z"
              fill={forest}
              stroke={paper}
              strokeWidth={4}
              strokeLinejoin="round"
            />
            <LabelShape x={54} y={32} fontSize={22} fill={paper}>
              I’m in
            </LabelShape>
          </G>
        </>
      }
    />
  );
}
