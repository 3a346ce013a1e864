import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/components';
import { ProfileChips } from '@/modules/shared/components/ProfileChips';
import { useMe } from '@/modules/shared/hooks/useMe';
import { formatLocation } from '@/modules/shared/profileText';
import type { DeckCard, SwipeKind } from '@/store/api/generatedApi';
import { createThemedStyles, FONT_FAMILY, RADIUS, SIZE, SPACING } from '@/theme';

import { formatCardLabel } from '../cardText';
import { SWIPE_KINDS, SWIPE_LABELS } from '../swipeKinds';
import { TapArea } from './TapArea';

/** Below this window height, in units of the text size, the photo gets the space of the bio. */
const MIN_HEIGHT_FOR_BIO = 660;

const OPEN_ACTION = { name: 'activate', label: 'Open profile' };
const SWIPE_ACTIONS = SWIPE_KINDS.map((kind) => ({ name: kind, label: SWIPE_LABELS[kind] }));

interface CardDetailsProps {
  card: DeckCard;
  canSwipe: boolean;
  onSwipe: (kind: SwipeKind) => void;
  onOpenProfile: () => void;
}

/** The text panel, which opens the profile and stands for the whole card in a screen reader. */
export function CardDetails({
  card,
  canSwipe,
  onSwipe,
  onOpenProfile,
}: CardDetailsProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const viewerCity = useMe()?.profile?.station.city;
  const { profile } = card;
  const isRoomy = height / fontScale >= MIN_HEIGHT_FOR_BIO;

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const kind = SWIPE_KINDS.find((name) => name === nativeEvent.actionName);
    if (kind) onSwipe(kind);
    else onOpenProfile();
  }

  return (
    <TapArea
      accessible
      role="button"
      aria-label={formatCardLabel(card, viewerCity)}
      accessibilityHint={profile.bio}
      accessibilityActions={canSwipe ? [OPEN_ACTION, ...SWIPE_ACTIONS] : [OPEN_ACTION]}
      onAccessibilityAction={handleAction}
      gestureTestId={`details-${profile.id}`}
      onTap={onOpenProfile}
      style={[styles.details, !isRoomy && styles.compactDetails]}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <View style={styles.row}>
            <Text variant={isRoomy ? 'title' : 'heading'} numberOfLines={1} style={styles.text}>
              {profile.firstName}
            </Text>
            <Text variant={isRoomy ? 'title' : 'heading'} style={styles.age}>
              {profile.age}
            </Text>
          </View>
          <View style={styles.row}>
            <Icon name="train-outline" size={16} color="textSecondary" />
            <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.text}>
              {formatLocation(profile, viewerCity)}
            </Text>
          </View>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-up" size={20} color="text" />
        </View>
      </View>
      <ProfileChips profile={profile} />
      {isRoomy && profile.bio !== '' && <Text numberOfLines={2}>{profile.bio}</Text>}
    </TapArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { gap: 10, padding: SPACING.lg, paddingTop: SPACING.md },
  compactDetails: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: { flex: 1 },
  text: { flexShrink: 1 },
  age: { fontFamily: FONT_FAMILY.medium, flexShrink: 0 },
  chevron: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
}));
