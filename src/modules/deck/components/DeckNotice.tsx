import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { Button, type IconName, MaxFontScaleContext, Notice } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useNow } from '@/modules/shared/hooks/useNow';
import { usePreferences } from '@/modules/shared/hooks/usePreferences';
import { getJapanDate } from '@/services/japanTime';

import { MAX_CARD_FONT_SCALE } from '../cardText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Shows the first of these that applies: no photo, a paused profile, a past departure date. */
export function DeckNotice(): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const today = getJapanDate(useNow(DATE_CHECK_INTERVAL_MS));
  const { savePreferences } = usePreferences();
  const editProfile = (): void => navigation.navigate('EditProfile');

  if (me?.profile?.photos.length === 0) {
    return (
      <ActionNotice
        icon="image"
        text="You’re hidden without a photo."
        action={{ label: 'Add', accessibilityLabel: 'Add a photo', onPress: editProfile }}
      />
    );
  }
  if (me?.isPaused) {
    return (
      <ActionNotice
        icon="pause-circle"
        text="Paused. No one new sees you."
        action={{ label: 'Resume', onPress: () => savePreferences({ isPaused: false }) }}
      />
    );
  }
  if (me?.departureDate && me.departureDate < today) {
    return (
      <ActionNotice
        icon="airplane"
        text="Your departure date has passed."
        action={{
          label: 'Update',
          accessibilityLabel: 'Update departure date',
          onPress: editProfile,
        }}
      />
    );
  }
  return null;
}

interface ActionNoticeProps {
  icon: IconName;
  text: string;
  action: ComponentProps<typeof Button>;
}

function ActionNotice({ action, ...props }: ActionNoticeProps): ReactNode {
  // In a short window, a larger notice would leave the card no height for its photo.
  const maxFontScale = useIsShortWindow() ? 1 : MAX_CARD_FONT_SCALE;
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <Notice tone="treat" action={<Button variant="plain" isCompact {...action} />} {...props} />
    </MaxFontScaleContext>
  );
}
