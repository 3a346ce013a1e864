import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW, createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import type { ChoiceGroupProps } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.small + TRACK_PADDING,
    backgroundColor: colors.background,
  },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  selectedSegment: { backgroundColor: colors.surface, ...CARD_SHADOW },
}));
