import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Notice, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useNow } from '@/modules/shared/hooks/useNow';
import { getJapanDate } from '@/services/japanTime';
import { useUpdatePreferencesMutation } from '@/store/account/api';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** At most one thing that the member should put right: a paused profile, or a past departure. */
export function DeckNotice(): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const me = useMe();
  const today = getJapanDate(useNow(DATE_CHECK_INTERVAL_MS));
  const [updatePreferences] = useUpdatePreferencesMutation();

  async function resumeProfile(): Promise<void> {
    const { error } = await updatePreferences({ preferencesUpdate: { isPaused: false } });
    if (error) showToast({ icon: 'alert-circle', text: getErrorText(error) });
  }

  if (me?.isPaused) {
    return (
      <Notice
        icon="pause-circle"
        tone="treat"
        text="You’re paused. No one new sees you."
        action={<Button label="Resume" variant="plain" isCompact onPress={resumeProfile} />}
      />
    );
  }
  if (me?.departureDate && me.departureDate < today) {
    return (
      <Notice
        icon="airplane"
        tone="treat"
        text="Your departure date has passed."
        action={
          <Button
            label="Update"
            accessibilityLabel="Update departure date"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
    );
  }
  return null;
}
