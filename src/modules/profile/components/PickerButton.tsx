import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

interface PickerButtonProps {
  /** Precedes `text` in the accessible name. */
  label: string;
  icon: IconName;
  text: string;
  /** Replaces the chevron with a second control. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet in which its value is chosen. */
export function PickerButton({
  label,
  icon,
  text,
  accessory,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={20} />
        <Text style={styles.text}>{text}</Text>
        {!accessory && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
}));
