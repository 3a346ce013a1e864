import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, MaxFontScaleContext, SkeletonBlock, Text, Touchable } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import {
  formatDaysLeft,
  formatLocation,
  REASON_ICONS,
  REASON_LABELS,
} from '@/modules/shared/profileText';
import type { DeckCard } from '@/store/api/generatedApi';
import { CARD_SHADOW, createThemedStyles, RADIUS, SPACING } from '@/theme';

import { formatCardLabel, MAX_CARD_FONT_SCALE } from '../cardText';
import { CoverPhoto } from './CoverPhoto';
import { NameAndAge } from './NameAndAge';

export function IncomingSwipeTile({ card }: { card: DeckCard }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerCity = useMe()?.profile?.station.city;
  const { profile, isTreat } = card;
  const { reason, daysLeft } = profile;
  const stay =
    daysLeft === null
      ? ({ icon: REASON_ICONS[reason], color: 'primary', text: REASON_LABELS[reason] } as const)
      : ({ icon: 'hourglass-outline', color: 'treat', text: formatDaysLeft(daysLeft) } as const);

  return (
    <MaxFontScaleContext value={MAX_CARD_FONT_SCALE}>
      <Touchable
        aria-label={formatCardLabel(card, viewerCity)}
        onPress={() => navigation.navigate('Profile', { profile, source: 'incoming_swipes' })}
        style={styles.tile}
      >
        <View style={styles.photo}>
          <CoverPhoto
            photo={profile.photos[0]}
            isTreat={isTreat}
            badgePosition={{ top: SPACING.sm, left: SPACING.sm }}
          />
        </View>
        <View style={styles.texts}>
          <NameAndAge profile={profile} variant="subheading" />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatLocation(profile, viewerCity)}
          </Text>
          <View style={styles.stay}>
            <Icon name={stay.icon} size={12} color={stay.color} />
            <Text variant="caption" color={stay.color} style={styles.stayText}>
              {stay.text}
            </Text>
          </View>
        </View>
      </Touchable>
    </MaxFontScaleContext>
  );
}

export function IncomingSwipeTileSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.photo} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <SkeletonBlock width="55%" height={18} />
        <SkeletonBlock width="85%" height={11} />
        <SkeletonBlock width="45%" height={11} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: '48%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...CARD_SHADOW,
  },
  photo: {
    aspectRatio: 0.85,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  texts: { gap: 2, padding: SPACING.md, paddingTop: SPACING.sm },
  stay: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stayText: { flexShrink: 1 },
  skeletonLines: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
