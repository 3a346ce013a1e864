import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips, OptionRow, TextField } from '@/components';
import { GENDER_LABELS, REASON_ICONS, REASON_LABELS } from '@/modules/shared/profileText';
import { SPACING } from '@/theme';

import { FieldAnchor, FieldErrorNotice } from './FieldAnchor';
import { FieldGroup } from './FieldGroup';
import { listChoices } from '../choices';
import type { FieldProps } from '../hooks/useProfileForm';
import { PROFILE_LIMITS } from '../profileForm';

export function IdentityFields({ form }: FieldProps): ReactNode {
  return (
    <>
      <FieldAnchor form={form} name="firstName">
        <TextField
          label="First name"
          value={form.values.firstName}
          error={form.errors.firstName}
          limit={PROFILE_LIMITS.firstName}
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => form.setValue('firstName', text)}
        />
      </FieldAnchor>
      <FieldAnchor form={form} name="gender">
        <FieldGroup label="Gender" error={form.errors.gender}>
          <ChoiceChips
            label="Gender"
            choices={listChoices(GENDER_LABELS)}
            value={form.values.gender}
            onChange={(gender) => form.setValue('gender', gender)}
          />
        </FieldGroup>
      </FieldAnchor>
    </>
  );
}

export function ReasonField({ form }: FieldProps): ReactNode {
  return (
    <>
      <FieldErrorNotice form={form} name="reason" />
      <View role="radiogroup" aria-label="Reason for being in Japan" style={styles.reasons}>
        {listChoices(REASON_LABELS).map(({ value, label }) => (
          <OptionRow
            key={value}
            icon={REASON_ICONS[value]}
            title={label}
            isSelected={form.values.reason === value}
            onPress={() => form.setValue('reason', value)}
          />
        ))}
      </View>
    </>
  );
}

export function BioField({ form }: FieldProps): ReactNode {
  return (
    <FieldAnchor form={form} name="bio">
      <TextField
        label="Bio (optional)"
        placeholder="Just landed and looking for someone to try tiny cafés with."
        value={form.values.bio}
        error={form.errors.bio}
        limit={PROFILE_LIMITS.bio}
        multiline
        style={styles.bio}
        onChangeText={(text) => form.setValue('bio', text)}
      />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({ reasons: { gap: SPACING.sm }, bio: { minHeight: 140 } });
