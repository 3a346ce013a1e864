import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Icon,
  type IconName,
  MaxFontScaleContext,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import {
  formatDaysLeft,
  formatStationName,
  REASON_ICONS,
  REASON_LABELS,
} from '@/modules/shared/profileText';
import type { DeckCard } from '@/store/api/generatedApi';
import { CARD_SHADOW, type ColorName, createThemedStyles, RADIUS, SPACING } from '@/theme';

import { formatCardLabel, MAX_CARD_FONT_SCALE } from '../cardText';
import { CoverPhoto } from './CoverPhoto';
import { NameAndAge } from './NameAndAge';

export function IncomingSwipeTile({ card }: { card: DeckCard }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerCity = useMe()?.profile?.station.city;
  const { profile, isTreat } = card;
  const { station, reason, daysLeft } = profile;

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
          <DetailLine icon="train-outline" text={formatStationName(station, viewerCity)} />
          {daysLeft === null ? (
            <DetailLine icon={REASON_ICONS[reason]} text={REASON_LABELS[reason]} />
          ) : (
            <DetailLine icon="hourglass-outline" color="treat" text={formatDaysLeft(daysLeft)} />
          )}
        </View>
      </Touchable>
    </MaxFontScaleContext>
  );
}

interface DetailLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function DetailLine({ icon, text, color = 'textSecondary' }: DetailLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} style={styles.lineText}>
        {text}
      </Text>
    </View>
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
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lineText: { flexShrink: 1 },
  skeletonLines: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
