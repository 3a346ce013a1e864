import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles, DURATION_MS, RADIUS } from '@/theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

/** The picture of a switch. The row around it is the control, so the whole row can be pressed. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.activeThumb,
          { transitionProperty: 'transform', transitionDuration: DURATION_MS.fast },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.matcha },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
    transform: [{ translateX: 0 }],
  },
  activeThumb: { backgroundColor: colors.surface, transform: [{ translateX: THUMB_TRAVEL }] },
}));
