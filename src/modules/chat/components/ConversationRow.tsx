import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Text, Touchable } from '@/components';
import { PlanStatusChip } from '@/modules/plans';
import type { MatchDetails } from '@/store/api/generatedApi';
import { createThemedStyles, FONT_FAMILY, RADIUS, SPACING } from '@/theme';

import { formatActivityTime, formatPreview, formatUnreadCount, getOtherName } from '../chatText';
import { useUnsentMessages } from '../hooks/useUnsentMessages';

interface ConversationRowProps {
  match: MatchDetails;
  now: number;
  /** The first and last rows round the corners of the card that the rows form. */
  isFirst: boolean;
  isLast: boolean;
  onOpenChat: (matchId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  match,
  now,
  isFirst,
  isLast,
  onOpenChat,
}: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const pendingMessage = useUnsentMessages(match.id)
    .filter(({ failureCode }) => !failureCode)
    .at(-1);
  const isUnread = match.unreadCount > 0;
  const unreadText = formatUnreadCount(match.unreadCount);

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable onPress={() => onOpenChat(match.id)} style={styles.row}>
        <Avatar photo={match.otherProfile?.photos[0]} size={56} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.lineText}>
              {getOtherName(match)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatActivityTime(match.lastActivityAt, now)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              variant={isUnread ? 'smallStrong' : 'small'}
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.lineText}
            >
              {pendingMessage ? `Sending: ${pendingMessage.body}` : formatPreview(match)}
            </Text>
            {isUnread && (
              <View role="img" aria-label={`${unreadText} unread`} style={styles.badge}>
                <Text variant="caption" color="surface" align="center" style={styles.badgeText}>
                  {unreadText}
                </Text>
              </View>
            )}
          </View>
          <PlanStatusChip plan={match.latestPlan} />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { marginHorizontal: SPACING.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.matcha,
  },
  badgeText: { fontFamily: FONT_FAMILY.extraBold },
}));
