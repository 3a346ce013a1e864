import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import type { MatchDetails } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { MatchAvatars } from './MatchAvatars';

/** Precedes the first message of a chat. */
export const ThreadStart = memo(function ThreadStart({
  otherProfile,
  createdAt,
}: Pick<MatchDetails, 'otherProfile' | 'createdAt'>): ReactNode {
  if (!otherProfile) return null;
  return (
    <View style={styles.start}>
      <MatchAvatars otherProfile={otherProfile} size={64} />
      <Text variant="bodyStrong" align="center">
        {`You matched with ${otherProfile.firstName}`}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {formatJapanTime(createdAt, 'EEEE d MMMM')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ start: { padding: SPACING.lg } });
