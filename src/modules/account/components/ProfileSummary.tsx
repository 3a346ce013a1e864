import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Chip, Text, Touchable } from '@/components';
import { REASON_LABELS } from '@/modules/shared/profileText';
import type { Profile } from '@/store/api/generatedApi';
import { SIZE, SPACING } from '@/theme';

const AVATAR_SIZE = 80;

export function ProfileSummary({ profile }: { profile: Profile }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="View my profile"
        onPress={() => navigation.navigate('Profile', { profile, source: 'self' })}
      >
        <Avatar photo={profile.photos[0]} size={AVATAR_SIZE} />
      </Touchable>
      <View style={styles.details}>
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
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1 },
  editButton: {
    minHeight: SIZE.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
});
