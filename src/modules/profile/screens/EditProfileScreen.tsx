import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Button,
  DetailHeader,
  Dialog,
  ErrorNotice,
  ScrollScreen,
  Section,
  useShowToast,
} from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useUpdateProfileMutation } from '@/store/profile/api';
import type { ProfileDraft } from '@/store/setup/slice';
import { SPACING } from '@/theme';

import { DepartureDateField } from '../components/DepartureDateField';
import { PhotoGrid } from '../components/PhotoGrid';
import { BioField, IdentityFields, ReasonField } from '../components/ProfileFields';
import { StationField } from '../components/StationField';
import { useProfileForm } from '../hooks/useProfileForm';
import {
  buildProfileDraft,
  buildProfileInput,
  isPastDate,
  type ProfileField,
} from '../profileForm';

/** In the order of the screen, with the words that name them in an error. */
const FIELDS: { name: ProfileField; label: string }[] = [
  { name: 'photos', label: 'photos' },
  { name: 'firstName', label: 'first name' },
  { name: 'gender', label: 'gender' },
  { name: 'bio', label: 'bio' },
  { name: 'reason', label: 'reason for being here' },
  { name: 'departureDate', label: 'leaving date' },
  { name: 'station', label: 'station' },
];

export function EditProfileScreen(): ReactNode {
  const me = useMe();
  return me?.profile ? <ProfileEditor savedDraft={buildProfileDraft(me.profile, me)} /> : null;
}

function ProfileEditor({ savedDraft }: { savedDraft: ProfileDraft }): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const form = useProfileForm(savedDraft);
  const [updateProfile, { isSuccess: isSaved }] = useUpdateProfileMutation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // The deck sends the member here to update a date that has passed.
  const [isDepartureFirst] = useState(() => isPastDate(savedDraft.departureDate, Date.now()));
  usePreventRemove(form.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // Leaving waits for the render in which `usePreventRemove` no longer prevents it.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ icon: 'checkmark-circle', text: 'Profile saved' });
    navigation.goBack();
  }, [isSaved, navigation, showToast]);

  async function saveProfile(): Promise<void> {
    // On a short phone, the keyboard and an error in the footer would cover the whole form.
    Keyboard.dismiss();
    if (!(await form.validateFields(FIELDS.map(({ name }) => name)))) return;
    const { error } = await updateProfile({ profileInput: buildProfileInput(form.values) });
    if (error) form.showRequestError(error);
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  // Only the first invalid field is scrolled into view, so the footer names the next one.
  const invalidField = FIELDS.find(({ name }) => form.errors[name]);
  return (
    <ScrollScreen
      header={<DetailHeader title="Edit profile" />}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice
            text={
              invalidField ? `Not saved yet. Check your ${invalidField.label}.` : form.requestError
            }
          />
          <Button label="Save" isDisabled={!form.isDirty} onPress={saveProfile} />
        </>
      }
    >
      {isDepartureFirst && <DepartureDateField form={form} />}
      <Section title="Photos">
        <PhotoGrid form={form} />
      </Section>
      <Section title="About you">
        <View style={styles.fields}>
          <IdentityFields form={form} />
          <BioField form={form} />
        </View>
      </Section>
      <Section title="Your time in Japan">
        <View style={styles.fields}>
          <ReasonField form={form} />
          {!isDepartureFirst && <DepartureDateField form={form} />}
          <StationField form={form} />
        </View>
      </Section>
      <Dialog
        isOpen={blockedAction !== null}
        icon="create"
        tone="danger"
        title="Discard your changes?"
        message="Your profile will stay as it was."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl }, fields: { gap: SPACING.lg } });
