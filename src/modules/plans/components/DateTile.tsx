import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface DateTileProps {
  startsAt: string;
  isMuted: boolean;
}

export function DateTile({ startsAt, isMuted }: DateTileProps): ReactNode {
  const styles = useStyles();
  const color = isMuted ? 'textSecondary' : 'primary';
  return (
    <View
      accessible
      role="img"
      aria-label={formatJapanTime(startsAt, 'EEEE d MMMM')}
      style={[styles.tile, isMuted && styles.mutedTile]}
    >
      <Text variant="caption" color={color}>
        {formatJapanTime(startsAt, 'EEE').toUpperCase()}
      </Text>
      <Text variant="heading" color={color} style={styles.day}>
        {formatJapanTime(startsAt, 'd')}
      </Text>
      <Text variant="caption" color={color}>
        {formatJapanTime(startsAt, 'MMM').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    minWidth: 60,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.highlight,
  },
  mutedTile: { backgroundColor: colors.background },
  day: { marginVertical: -2 },
}));
