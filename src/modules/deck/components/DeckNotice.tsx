import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useNow } from '@/modules/shared/hooks/useNow';
import { usePreferences } from '@/modules/shared/hooks/usePreferences';
import { getJapanDate } from '@/services/japanTime';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Shows at most one notice: a paused profile, or else a departure date in the past. */
export function DeckNotice(): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const today = getJapanDate(useNow(DATE_CHECK_INTERVAL_MS));
  const { savePreferences } = usePreferences();

  if (me?.isPaused) {
    return (
      <Notice
        icon="pause-circle"
        tone="treat"
        text="You’re paused. No one new sees you."
        action={
          <Button
            label="Resume"
            variant="plain"
            isCompact
            onPress={() => savePreferences({ isPaused: false })}
          />
        }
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
