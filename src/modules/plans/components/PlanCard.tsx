import { type ComponentProps, memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, Chip, Notice, Text } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import type { PlanDetails, Profile } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { CancelPlanButton } from './CancelPlanButton';
import { DateTile } from './DateTile';
import { MapButton } from './MapButton';
import { PlanAnswerButtons } from './PlanAnswerButtons';
import { PlanShortcuts } from './PlanShortcuts';
import { usePlanContext } from '../hooks/usePlanContext';
import { buildMapUrl } from '../mapUrls';
import {
  getPlanStatus,
  isConfirmed,
  isAwaitingAnswer,
  isAborted,
  type PlanStatus,
} from '../planStatus';
import { describeWalk, DRINK_LABELS } from '../planText';

/** At the default text size. Narrower details wrap below the date. */
const MIN_DETAILS_WIDTH = 110;

const STATUS_CHIPS: Record<PlanStatus, ComponentProps<typeof Chip>> = {
  awaiting_me: { icon: 'time-outline', label: 'Waiting for you' },
  awaiting_other: { icon: 'time-outline', label: 'Waiting for a reply' },
  accepted: { icon: 'checkmark-circle', label: 'You’re both in', tone: 'matcha' },
  in_progress: { icon: 'cafe', label: 'Happening now', tone: 'matcha' },
  past: { icon: 'checkmark', label: 'Past plan' },
  declined: { icon: 'close-circle-outline', label: 'Declined' },
  cancelled: { icon: 'close-circle-outline', label: 'Cancelled', tone: 'danger' },
  expired: { icon: 'hourglass-outline', label: 'Expired' },
};

interface PlanCardProps {
  plan: PlanDetails;
  /** Null for a deleted member, whose plans have no actions. */
  otherProfile: Profile | null;
  isLatest: boolean;
  onSuggestAnother: (plan: PlanDetails) => void;
}

export const PlanCard = memo(function PlanCard({
  plan,
  otherProfile,
  isLatest,
  onSuggestAnother,
}: PlanCardProps): ReactNode {
  const context = usePlanContext();
  const status = getPlanStatus(plan, context);
  const isOwnPlan = plan.proposerId === context.userId;
  const otherTitle = otherProfile ? `${otherProfile.firstName}’s plan` : 'Their plan';

  return (
    <Card role="group" aria-label={`Plan at ${plan.placeName}`} style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" color="textSecondary" style={styles.owner}>
          {isOwnPlan ? 'Your plan' : otherTitle}
        </Text>
        <Chip {...STATUS_CHIPS[status]} />
      </View>
      <PlanSummary plan={plan} status={status} />
      {(isConfirmed(status) || (isAwaitingAnswer(status) && !plan.place)) && (
        <Notice
          icon="shield-checkmark"
          tone="matcha"
          text="Meet in public, and let a friend know where you’ll be."
        />
      )}
      {otherProfile && (
        <>
          {status === 'awaiting_me' && <PlanAnswerButtons planId={plan.id} />}
          {isConfirmed(status) && <PlanShortcuts plan={plan} firstName={otherProfile.firstName} />}
          {(status === 'awaiting_other' || status === 'accepted') && (
            <CancelPlanButton planId={plan.id} firstName={otherProfile.firstName} />
          )}
          {isAborted(status) && isLatest && (
            <Button
              label="Suggest another time"
              variant="secondary"
              onPress={() => onSuggestAnother(plan)}
            />
          )}
        </>
      )}
    </Card>
  );
});

function PlanSummary({ plan, status }: { plan: PlanDetails; status: PlanStatus }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { place } = plan;
  const isInactive = isAborted(status) || status === 'past';
  return (
    <View style={styles.summary}>
      <DateTile startsAt={plan.startsAt} isMuted={isInactive} />
      <View style={{ flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH * fontScale }}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <Text variant="subheading" color={isInactive ? 'textSecondary' : 'text'}>
              {plan.placeName}
            </Text>
            {place?.nameJa && !isInactive ? (
              <Text variant="small" color="textSecondary">
                {place.nameJa}
              </Text>
            ) : null}
          </View>
          {place && isAwaitingAnswer(status) && (
            <View style={styles.mapButton}>
              <MapButton name={place.name} url={buildMapUrl(place)} />
            </View>
          )}
        </View>
        <Text variant="small" color="textSecondary">
          {`${formatJapanTime(plan.startsAt, 'HH:mm')} Japan time · ${DRINK_LABELS[plan.drink]}`}
        </Text>
        {place && (
          <Text variant="small" color="textSecondary">
            {describeWalk(place)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  owner: { flexShrink: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  mapButton: { marginRight: -SPACING.sm, marginVertical: -SPACING.sm },
});
