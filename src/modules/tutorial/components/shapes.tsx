/** SVG shapes that several pictures share. */
import type { ComponentProps, ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { FIXED_COLORS, FONT_FAMILY } from '@/theme';

import { Portrait } from './Portrait';

interface CardShapeProps extends ComponentProps<typeof Portrait> {
  transform: string;
  backdropColor: string;
  /** Drawn over the card, on its 160 × 232 grid. */
  children?: ReactNode;
}

export function CardShape({
  transform,
  backdropColor,
  character,
  children,
}: CardShapeProps): ReactNode {
  const { ink, paper } = FIXED_COLORS;
  return (
    <G transform={transform}>
      <Rect x={-6} y={-2} width={172} height={244} rx={24} fill={ink} opacity={0.08} />
      <Rect x={-5} y={-5} width={170} height={242} rx={23} fill={paper} />
      <Path d="M18 0h124a18 18 0 0 1 18 18v156H0V18A18 18 0 0 1 18 0z" fill={backdropColor} />
      <G transform="translate(0 4)">
        <Portrait character={character} />
      </G>
      {children ?? (
        <G fill={ink} opacity={0.14}>
          <Rect x={12} y={190} width={76} height={11} rx={5.5} />
          <Rect x={12} y={209} width={112} height={8} rx={4} />
        </G>
      )}
    </G>
  );
}

export function LabelShape(props: ComponentProps<typeof Text>): ReactNode {
  return <Text fontFamily={FONT_FAMILY.extraBold} textAnchor="middle" {...props} />;
}

export function SparkleShape({ transform, fill }: { transform: string; fill: string }): ReactNode {
  return <Path d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10z" transform={transform} fill={fill} />;
}
