import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useNow } from '@/modules/shared/hooks/useNow';
import { usePreferences } from '@/modules/shared/hooks/usePreferences';
import { getJapanDate } from '@/services/japanTime';

const DATE_CHECK_INTERVAL_MS = 60_000;

export interface DeckNoticeContent {
  icon: IconName;
  /** Replaces `text` in the header of a compact window. */
  title: string;
  text: string;
  action: { label: string; accessibilityLabel?: string; onPress: () => unknown };
}

/** Returns the first of these that applies: no photo, a paused profile, a past departure date. */
export function useDeckNotice(): DeckNoticeContent | null {
  const navigation = useNavigation();
  const me = useMe();
  const today = getJapanDate(useNow(DATE_CHECK_INTERVAL_MS));
  const { savePreferences } = usePreferences();
  const editProfile = (): void => navigation.navigate('EditProfile');

  if (me?.profile?.photos.length === 0) {
    return {
      icon: 'image',
      title: 'Hidden',
      text: 'You’re hidden without a photo.',
      action: { label: 'Add', accessibilityLabel: 'Add a photo', onPress: editProfile },
    };
  }
  if (me?.isPaused) {
    return {
      icon: 'pause-circle',
      title: 'Hidden',
      text: 'Paused. No one new sees you.',
      action: { label: 'Resume', onPress: () => savePreferences({ isPaused: false }) },
    };
  }
  if (me?.departureDate && me.departureDate < today) {
    return {
      icon: 'airplane',
      title: 'Still here?',
      text: 'Your departure date has passed.',
      action: {
        label: 'Update',
        accessibilityLabel: 'Update departure date',
        onPress: editProfile,
      },
    };
  }
  return null;
}
