import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G } from 'react-native-svg';

import { TeaBowlShape } from '@/components';
import { Portrait } from '@/modules/tutorial/components/Portrait';
import { SparkleShape } from '@/modules/tutorial/components/shapes';
import { FIXED_COLORS, useColors } from '@/theme';

const { coral, gold, paper, sky, tea } = FIXED_COLORS;

const MAX_WINDOW_HEIGHT_RATIO = 0.25;

/** The logo, with the tutorial's three people around it. */
export function WelcomeArtwork(): ReactNode {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const maxHeight = (height * MAX_WINDOW_HEIGHT_RATIO) / Math.max(1, fontScale);
  return (
    <Svg aria-hidden width="100%" height={maxHeight} viewBox="0 0 320 196">
      <Defs>
        <ClipPath id="avatar">
          <Circle r={80} />
        </ClipPath>
      </Defs>
      <Circle cx={160} cy={108} r={84} fill={colors.matchaSurface} />
      <G transform="translate(104 49) scale(1.75)">
        <TeaBowlShape />
      </G>
      <AvatarShape
        character="bun"
        backdropColor={gold}
        transform="translate(56 70) rotate(-8) scale(0.54)"
      />
      <AvatarShape
        character="curls"
        backdropColor={coral}
        transform="translate(254 44) rotate(8) scale(0.47)"
      />
      <AvatarShape
        character="quiff"
        backdropColor={sky}
        transform="translate(262 150) rotate(-5) scale(0.42)"
      />
      <SparkleShape transform="translate(50 152)" fill={tea} />
      <SparkleShape transform="translate(28 134) scale(0.55)" fill={coral} />
      <SparkleShape transform="translate(112 12) scale(0.7)" fill={gold} />
      <SparkleShape transform="translate(302 98) scale(0.8)" fill={gold} />
    </Svg>
  );
}

interface AvatarShapeProps extends ComponentProps<typeof Portrait> {
  backdropColor: string;
  transform: string;
}

/** A round portrait with a radius of 80, centred on the origin. */
function AvatarShape({ character, backdropColor, transform }: AvatarShapeProps): ReactNode {
  return (
    <G transform={transform}>
      <Circle r={88} fill={paper} />
      <Circle r={80} fill={backdropColor} />
      <G clipPath="url(#avatar)">
        <G transform="translate(-80 -78)">
          <Portrait character={character} />
        </G>
      </G>
    </G>
  );
}
