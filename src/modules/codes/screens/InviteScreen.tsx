import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DetailHeader,
  Row,
  RowGroup,
  Screen,
  ScrollScreen,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { formatCount } from '@/services/text';
import { useGetInviteQuery } from '@/store/codes/api';
import { RADIUS, SPACING } from '@/theme';

import { formatTrial } from '../codeText';
import { InviteCard, InviteCardSkeleton } from '../components/InviteCard';
import { InviteSteps } from '../components/InviteSteps';

export function InviteScreen(): ReactNode {
  const query = useGetInviteQuery();
  const header = <DetailHeader title="Invite" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<InviteSkeleton />} />
      </Screen>
    );
  }

  const { completedInviteeCount: inviteeCount, trialDays } = query.data;
  return (
    <ScrollScreen header={header}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">{`${formatTrial(trialDays)} for two`}</Text>
        <Text color="textSecondary">Bring along someone else who’s new here.</Text>
      </View>
      <InviteCard invite={query.data} />
      <RowGroup>
        <Row
          icon="people"
          tone="matcha"
          label={
            inviteeCount > 0
              ? `${formatCount(inviteeCount, 'friend')} joined`
              : 'No friends have joined yet'
          }
          description={
            inviteeCount > 0
              ? `That’s ${formatTrial(inviteeCount * trialDays)} so far.`
              : 'They count once their profile is complete.'
          }
        />
      </RowGroup>
      <InviteSteps trialDays={trialDays} />
    </ScrollScreen>
  );
}

function InviteSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.heading}>
        <SkeletonBlock width="70%" height={36} />
        <SkeletonBlock width="85%" height={22} />
      </View>
      <InviteCardSkeleton />
      <SkeletonBlock height={68} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, padding: SPACING.lg },
  heading: { gap: SPACING.xs },
});
