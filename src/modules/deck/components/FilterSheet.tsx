import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, OptionRow, Section, Sheet, SwitchRow, Text } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useUpdatePreferencesMutation } from '@/store/account/api';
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
  const me = useMe();
  const [updatePreferences, { error, isLoading, originalArgs, reset }] =
    useUpdatePreferencesMutation();
  const pendingUpdate = isLoading ? originalArgs?.preferencesUpdate : undefined;
  const preferences = { ...me, ...pendingUpdate };

  function handleClose(): void {
    reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Filters" onClose={handleClose}>
      <Section title="Show me">
        <View role="radiogroup" aria-label="Show me" style={styles.options}>
          {GENDER_FILTER_OPTIONS.map(({ value, title, icon }) => (
            <OptionRow
              key={value}
              title={title}
              icon={icon}
              isSelected={preferences.genderFilter === value}
              onPress={() => updatePreferences({ preferencesUpdate: { genderFilter: value } })}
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
          description="Your matches can still see you."
          isOn={preferences.isVisibleToSameGenderOnly ?? false}
          onChange={(isVisibleToSameGenderOnly) =>
            updatePreferences({ preferencesUpdate: { isVisibleToSameGenderOnly } })
          }
        />
      </Section>
      <ErrorNotice text={error && getErrorText(error)} />
      <Button label="Done" onPress={handleClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
