import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING, type Tone, TONES, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** `gold` is the "my treat" badge, which looks the same in both schemes. */
  tone?: Tone | 'gold';
}

/** A label that cannot be pressed. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactNode {
  const colors = useColors();
  const [color, backgroundColor] =
    tone === 'gold'
      ? [FIXED_COLORS.ink, FIXED_COLORS.gold]
      : [colors[TONES[tone].foreground], colors[TONES[tone].background]];

  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} fixedColor={color} />}
      <Text variant="smallStrong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
