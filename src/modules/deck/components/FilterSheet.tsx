import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, OptionRow, Section, Sheet, SwitchRow, Text } from '@/components';
import { usePreferences } from '@/modules/shared/hooks/usePreferences';
import { SPACING } from '@/theme';

const GENDER_FILTER_OPTIONS = [
  { value: 'everyone', title: 'Everyone', icon: 'people' },
  { value: 'same', title: 'Same gender', icon: 'person' },
] as const;

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Each choice is saved as it is made. */
export function FilterSheet({ isOpen, onClose }: FilterSheetProps): ReactNode {
  const { preferences, savePreferences } = usePreferences();

  return (
    <Sheet
      isOpen={isOpen}
      title="Filters"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Section title="Show me">
        <View role="radiogroup" aria-label="Show me" style={styles.options}>
          {GENDER_FILTER_OPTIONS.map(({ value, title, icon }) => (
            <OptionRow
              key={value}
              title={title}
              icon={icon}
              isSelected={preferences.genderFilter === value}
              onPress={() => savePreferences({ genderFilter: value })}
            />
          ))}
        </View>
        <Text variant="small" color="textSecondary">
          This only changes who you see, here and in “Wants a matcha with you”.
        </Text>
      </Section>
      <Section title="Who sees me">
        <SwitchRow
          icon="eye-off"
          label="Only show me to my gender"
          description="Others won’t see your card or your matchas. Your matches still see you."
          isOn={preferences.isVisibleToSameGenderOnly ?? false}
          onChange={(isVisibleToSameGenderOnly) => savePreferences({ isVisibleToSameGenderOnly })}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
