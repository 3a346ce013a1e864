import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components';
import type { Profile } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { formatDaysLeft, REASON_ICONS, REASON_LABELS } from '../profileText';

/** Why a member is in Japan and, if they leave soon, for how much longer. */
export function ProfileChips({ profile }: { profile: Profile }): ReactNode {
  return (
    <View style={styles.row}>
      <Chip icon={REASON_ICONS[profile.reason]} label={REASON_LABELS[profile.reason]} />
      {profile.daysLeft !== null && (
        <Chip icon="hourglass-outline" tone="treat" label={formatDaysLeft(profile.daysLeft)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
