import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { formatDaysLeft, formatLocation, REASON_LABELS } from '@/modules/shared/profileText';
import type { DeckCard } from '@/store/api/generatedApi';
import { CARD_SHADOW, createThemedStyles, RADIUS, SPACING } from '@/theme';

import { formatCardLabel } from '../cardText';
import { CoverPhoto } from './CoverPhoto';

export const TILE_WIDTH = '48%';

export function IncomingSwipeTile({ card }: { card: DeckCard }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerCity = useMe()?.profile?.station.city;
  const { profile, isTreat } = card;

  return (
    <Touchable
      aria-label={formatCardLabel(card, viewerCity)}
      onPress={() => navigation.navigate('Profile', { profile, source: 'incoming_swipes' })}
      style={styles.tile}
    >
      <View style={styles.photo}>
        <CoverPhoto
          photo={profile.photos[0]}
          isTreat={isTreat}
          badgePosition={{ bottom: SPACING.sm, left: SPACING.sm }}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={1}>
          {profile.firstName}, {profile.age}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {/* A tile is narrow enough to wrap inside the distance, which gets its own line. */}
          {formatLocation(profile, viewerCity).replace(' · ', '\n')}
        </Text>
        <Text variant="caption" color={profile.daysLeft === null ? 'textSecondary' : 'treat'}>
          {profile.daysLeft === null
            ? REASON_LABELS[profile.reason]
            : formatDaysLeft(profile.daysLeft)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_WIDTH,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...CARD_SHADOW,
  },
  photo: {
    aspectRatio: 0.9,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  texts: { gap: 2, padding: SPACING.md, paddingTop: SPACING.sm },
}));
