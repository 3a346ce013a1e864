import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/components';
import { ProfileChips } from '@/modules/shared/components/ProfileChips';
import { useMe } from '@/modules/shared/hooks/useMe';
import { formatLocation } from '@/modules/shared/profileText';
import type { DeckCard, SwipeKind } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { formatCardLabel } from '../cardText';
import { SWIPE_KINDS, SWIPE_LABELS } from '../swipeKinds';
import { NameAndAge } from './NameAndAge';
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

/** The text panel, which opens the profile and represents the whole card in a screen reader. */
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
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_BIO;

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
      // VoiceOver's double tap does not send the `activate` action.
      onAccessibilityTap={onOpenProfile}
      gestureTestId={`details-${profile.id}`}
      onTap={onOpenProfile}
      style={[styles.details, isCompact && styles.compactDetails]}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <NameAndAge profile={profile} variant={isCompact ? 'heading' : 'title'} />
          <View style={styles.row}>
            <Icon name="train-outline" size={16} color="textSecondary" />
            <Text
              variant="small"
              color="textSecondary"
              numberOfLines={isCompact ? 1 : 2}
              style={styles.location}
            >
              {formatLocation(profile, viewerCity)}
            </Text>
          </View>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-up" size={20} color="text" />
        </View>
      </View>
      <ProfileChips profile={profile} />
      {!isCompact && profile.bio !== '' && <Text numberOfLines={2}>{profile.bio}</Text>}
    </TapArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { gap: 10, padding: SPACING.lg, paddingTop: SPACING.md },
  compactDetails: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: { flex: 1 },
  location: { flexShrink: 1 },
  chevron: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
}));
