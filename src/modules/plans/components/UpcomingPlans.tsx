import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  IconButton,
  Notice,
  Section,
  Text,
  Touchable,
  useShowToast,
} from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { formatJapanTime } from '@/services/japanTime';
import type { PlanNoticeDetails, UpcomingPlan } from '@/store/api/generatedApi';
import { useDismissPlanNoticeMutation, useGetPlanAgendaQuery } from '@/store/plans/api';
import { SPACING } from '@/theme';

import { usePlanContext } from '../hooks/usePlanContext';
import { buildDirectionsUrl } from '../mapUrls';
import { getPlanStatus, isConfirmed } from '../planStatus';
import { describeMeeting, formatPlanTime } from '../planText';

interface UpcomingPlansProps {
  onOpenChat: (matchId: string) => void;
}

/** The top of Chats: cancellation notices, then the next accepted plan. */
export function UpcomingPlans({ onOpenChat }: UpcomingPlansProps): ReactNode {
  const { data: agenda } = useGetPlanAgendaQuery();
  const context = usePlanContext();
  const nextPlan = agenda?.upcomingPlans.find(({ plan }) =>
    isConfirmed(getPlanStatus(plan, context)),
  );

  return (
    <>
      {agenda?.notices.map((notice) => (
        <CancellationNotice key={notice.planId} notice={notice} />
      ))}
      {nextPlan && (
        <Section title="Next plan">
          <NextPlanCard upcomingPlan={nextPlan} now={context.now} onOpenChat={onOpenChat} />
        </Section>
      )}
    </>
  );
}

function CancellationNotice({ notice }: { notice: PlanNoticeDetails }): ReactNode {
  const showToast = useShowToast();
  const [dismissNotice, { isLoading, isSuccess }] = useDismissPlanNoticeMutation();
  if (isLoading || isSuccess) return null;

  async function handleDismiss(): Promise<void> {
    const { error } = await dismissNotice({ planId: notice.planId });
    if (error) showToast({ icon: 'alert-circle', text: getErrorText(error) });
  }

  return (
    <Notice
      icon="calendar-clear"
      tone="treat"
      text={`Your plan on ${formatJapanTime(notice.startsAt, "EEE d MMM 'at' HH:mm")} is off.`}
      action={<IconButton icon="close" color="treat" label="Dismiss" onPress={handleDismiss} />}
    />
  );
}

interface NextPlanCardProps extends UpcomingPlansProps {
  upcomingPlan: UpcomingPlan;
  now: number;
}

function NextPlanCard({ upcomingPlan, now, onOpenChat }: NextPlanCardProps): ReactNode {
  const { plan, otherFirstName, otherPhoto } = upcomingPlan;
  const openUrl = useOpenUrl();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpenChat(plan.matchId)} style={styles.summary}>
        <Avatar photo={otherPhoto} size={56} />
        <View style={styles.details}>
          <Text variant="smallStrong" color="matcha">
            {formatPlanTime(plan.startsAt, now)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {describeMeeting(plan, otherFirstName)}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {plan.place ? `${plan.placeName} · ${plan.place.stationName}` : plan.placeName}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="navigate"
        color="matcha"
        label={`Directions to ${plan.placeName}`}
        onPress={() => openUrl(buildDirectionsUrl(plan))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
});
