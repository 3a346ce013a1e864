import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Chip, Icon, Photo, Text } from '@/components';
import { ProfileChips } from '@/modules/shared/components/ProfileChips';
import { useMe } from '@/modules/shared/hooks/useMe';
import { formatLocation, GENDER_LABELS } from '@/modules/shared/profileText';
import type { Profile, ProfileView } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { formatStation } from '../profileForm';

const PHOTO_ASPECT_RATIO = 4 / 5;
// Leaves room for the name under the first photo, also on a short phone.
const MAIN_PHOTO_WINDOW_RATIO = 0.44;

interface ProfileDetailsProps {
  profile: Profile;
  incomingSwipeKind?: ProfileView['incomingSwipeKind'];
}

/** The main photo with the member's details, then the other photos at full width. */
export function ProfileDetails({ profile, incomingSwipeKind }: ProfileDetailsProps): ReactNode {
  const styles = useStyles();
  const me = useMe();
  const { height } = useWindowDimensions();
  const [mainPhoto, ...otherPhotos] = profile.photos;
  const getPhotoLabel = (number: number): string =>
    `${profile.firstName}, photo ${number} of ${profile.photos.length}`;
  const location =
    profile.id === me?.id
      ? formatStation(profile.station)
      : formatLocation(profile, me?.profile?.station.city);

  return (
    <>
      <Card style={styles.card}>
        {mainPhoto ? (
          <Photo
            photo={mainPhoto}
            size="card"
            label={getPhotoLabel(1)}
            style={[styles.mainPhoto, { height: height * MAIN_PHOTO_WINDOW_RATIO }]}
          />
        ) : (
          <View style={[styles.mainPhoto, styles.photoPlaceholder]}>
            <Icon name="person" size={72} />
          </View>
        )}
        <View style={styles.badges}>
          {incomingSwipeKind === 'treat' && <Chip icon="gift" tone="gold" label="my treat" />}
          {incomingSwipeKind === 'matcha' && (
            <Chip icon="sparkles" tone="matcha" label="Wants a matcha with you" />
          )}
          {otherPhotos.length > 0 && (
            <Chip icon="images" label={`${profile.photos.length} photos`} />
          )}
        </View>
        <View style={styles.details}>
          <Text role="heading" variant="title">{`${profile.firstName}, ${profile.age}`}</Text>
          <View style={styles.fact}>
            <Icon name="train-outline" size={18} color="textSecondary" />
            <Text color="textSecondary" style={styles.factText}>
              {location}
            </Text>
          </View>
          <View style={styles.fact}>
            <Icon name="person-outline" size={18} color="textSecondary" />
            <Text color="textSecondary" style={styles.factText}>
              {GENDER_LABELS[profile.gender]}
            </Text>
          </View>
          <ProfileChips profile={profile} />
          {profile.bio ? <Text style={styles.bio}>{profile.bio}</Text> : null}
        </View>
      </Card>
      {otherPhotos.map((photo, index) => (
        <Photo
          key={photo.id}
          photo={photo}
          size="card"
          label={getPhotoLabel(index + 2)}
          style={styles.photo}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, borderRadius: RADIUS.sheet },
  mainPhoto: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  photoPlaceholder: {
    alignItems: 'center',
    paddingVertical: 56,
    backgroundColor: colors.highlight,
  },
  badges: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  details: { gap: SPACING.sm, padding: SPACING.lg },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  factText: { flex: 1 },
  bio: { marginTop: SPACING.xs },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADIUS.sheet },
}));
