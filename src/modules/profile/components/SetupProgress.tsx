import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface SetupProgressProps {
  stepNumber: number;
  stepCount: number;
}

export function SetupProgress({ stepNumber, stepCount }: SetupProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(stepNumber / stepCount) * 100}%` }]} />
      </View>
      <Text variant="small" color="textSecondary">{`${stepNumber} of ${stepCount}`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.sm,
  },
  track: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.matcha },
}));
