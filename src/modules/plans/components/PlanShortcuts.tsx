import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable, useShowToast } from '@/components';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import type { PlanDetails } from '@/store/api/generatedApi';
import { SIZE, SPACING } from '@/theme';

import { buildDirectionsUrl } from '../mapUrls';
import { buildCalendarEvent, buildFriendMessage } from '../planExports';

interface PlanShortcutsProps {
  plan: PlanDetails;
  firstName: string;
}

/** Passes an accepted plan to the phone's other apps. None of these needs a connection. */
export function PlanShortcuts({ plan, firstName }: PlanShortcutsProps): ReactNode {
  const { calendar, shareText } = useAdapters();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();

  function addToCalendar(): void {
    calendar
      .openEventForm(buildCalendarEvent(plan, firstName))
      .catch(() =>
        showToast({ icon: 'alert-circle', text: 'Your calendar didn’t open. Check Settings.' }),
      );
  }

  function sharePlan(): void {
    shareText(buildFriendMessage(plan, firstName)).catch(() =>
      showToast({ icon: 'alert-circle', text: 'Sharing didn’t work. Please try again.' }),
    );
  }

  return (
    <View style={styles.shortcuts}>
      <Shortcut
        icon="navigate-outline"
        label="Directions"
        onPress={() => openUrl(buildDirectionsUrl(plan))}
      />
      <Shortcut
        icon="calendar-outline"
        label="Calendar"
        accessibilityLabel="Add to calendar"
        onPress={addToCalendar}
      />
      <Shortcut icon="share-outline" label="Tell a friend" onPress={sharePlan} />
    </View>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function Shortcut({ icon, label, accessibilityLabel = label, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} />
      <Text variant="smallStrong" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    gap: 2,
  },
});
