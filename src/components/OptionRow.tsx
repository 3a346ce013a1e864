import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  /** Follows the title in a lighter colour, such as a Japanese name. */
  titleNote?: string | null;
  description?: string;
  icon?: IconName;
  /** Shown before the check mark, such as a price. */
  value?: string;
  /** A second control at the end of the row. */
  accessory?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An outlined row that can be selected: a station, a place, a product or a reason. */
export function OptionRow({
  title,
  titleNote,
  description,
  icon,
  value,
  accessory,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.option}
      >
        <RowContent
          icon={icon}
          label={title}
          labelNote={titleNote}
          description={description}
          value={value ? <Text variant="bodyStrong">{value}</Text> : null}
        />
        <Icon
          name={MARK_ICONS[role][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={isSelected ? 'matcha' : 'textSecondary'}
        />
      </Touchable>
      {accessory}
    </View>
  );
}

const MARK_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.matcha, backgroundColor: colors.matchaSurface },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
