import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SIZE, type Tone, TONES, useColors } from '@/theme';

export const ICON_FONT_ASSETS = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** One of `FIXED_COLORS`, for an icon on a background that ignores the scheme. */
  fixedColor?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'primary', fixedColor }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  name,
  tone = 'neutral',
  size = SIZE.iconTile,
  isRound = false,
}: IconTileProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  const borderRadius = isRound ? RADIUS.full : RADIUS.small;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={name} size={size / 2} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
