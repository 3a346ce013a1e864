import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Card, Chip, Text, Touchable } from '@/components';
import { REASON_LABELS } from '@/modules/shared/profileText';
import type { Profile } from '@/store/api/generatedApi';
import { SIZE, SPACING } from '@/theme';

const AVATAR_SIZE = 80;
const MIN_DETAILS_WIDTH = 150;

interface ProfileSummaryProps {
  profile: Profile;
  isPaused: boolean;
}

export function ProfileSummary({ profile, isPaused }: ProfileSummaryProps): ReactNode {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="View my profile"
        accessibilityHint={isPaused ? 'It is paused' : undefined}
        onPress={() => navigation.navigate('Profile', { profile, source: 'self' })}
        style={styles.avatar}
      >
        <Avatar photo={profile.photos[0]} size={AVATAR_SIZE} />
        {isPaused && (
          <View style={styles.pausedBadge}>
            <Chip tone="gold" label="Paused" />
          </View>
        )}
      </Touchable>
      {/* At a large text size, the details wrap under the photo. */}
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_DETAILS_WIDTH * fontScale }}>
        <Text variant="heading" numberOfLines={2}>{`${profile.firstName}, ${profile.age}`}</Text>
        <Text variant="small" color="textSecondary">
          {`${REASON_LABELS[profile.reason]} · ${profile.station.name}`}
        </Text>
        <Touchable onPress={() => navigation.navigate('EditProfile')} style={styles.editButton}>
          <Chip icon="create-outline" label="Edit profile" />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  avatar: { alignItems: 'center' },
  pausedBadge: { marginTop: -SPACING.lg },
  editButton: {
    minHeight: SIZE.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
});
