import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Chip, Icon, type IconName, MaxFontScaleContext, Photo, Text } from '@/components';
import { ProfileChips } from '@/modules/shared/components/ProfileChips';
import { useMe } from '@/modules/shared/hooks/useMe';
import { DISTANCE_LABELS, formatStationName, GENDER_LABELS } from '@/modules/shared/profileText';
import type { Profile, ProfileView } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

const PHOTO_ASPECT_RATIO = 4 / 5;
// Leaves room for the name under the first photo, also on a short phone.
const MAIN_PHOTO_WINDOW_RATIO = 0.44;
// Larger badges would cover the face in the photo.
const MAX_BADGE_FONT_SCALE = 1.3;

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
  const isOwnProfile = profile.id === me?.id;
  const viewerCity = isOwnProfile ? undefined : me?.profile?.station.city;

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
        <MaxFontScaleContext value={MAX_BADGE_FONT_SCALE}>
          <View style={styles.badges}>
            {incomingSwipeKind === 'treat' && <Chip icon="gift" tone="gold" label="my treat" />}
            {incomingSwipeKind === 'matcha' && (
              <Chip icon="sparkles" tone="matcha" label="Wants a matcha with you" />
            )}
            {otherPhotos.length > 0 && (
              <Chip icon="images" label={`${profile.photos.length} photos`} />
            )}
          </View>
        </MaxFontScaleContext>
        <View style={styles.details}>
          <Text role="heading" variant="title">{`${profile.firstName}, ${profile.age}`}</Text>
          <View style={styles.facts}>
            <Fact icon="train-outline" text={formatStationName(profile.station, viewerCity)} />
            {!isOwnProfile && (
              <Fact icon="navigate-outline" text={DISTANCE_LABELS[profile.distanceBand]} />
            )}
            <Fact icon="person-outline" text={GENDER_LABELS[profile.gender]} />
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

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text color="textSecondary" style={styles.factText}>
        {text}
      </Text>
    </View>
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
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  fact: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  factText: { flexShrink: 1 },
  bio: { marginTop: SPACING.xs },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADIUS.sheet },
}));
