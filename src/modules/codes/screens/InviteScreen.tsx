import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Card,
  DetailHeader,
  Row,
  RowGroup,
  Screen,
  ScrollScreen,
  Section,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { formatCount } from '@/services/text';
import { useGetInviteQuery } from '@/store/codes/api';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { formatTrial } from '../codeText';
import { InviteCard } from '../components/InviteCard';

export function InviteScreen(): ReactNode {
  const styles = useStyles();
  const query = useGetInviteQuery();
  const header = <DetailHeader title="Invite" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton style={styles.skeleton}>
              <SkeletonBlock width="70%" height={32} />
              <SkeletonBlock height={176} radius={RADIUS.sheet} />
              <SkeletonBlock height={68} radius={RADIUS.card} />
            </Skeleton>
          }
        />
      </Screen>
    );
  }

  const { completedInviteeCount: inviteeCount, trialDays } = query.data;
  const steps = [
    'Share your code with a friend in Japan.',
    'They enter it when they set up their profile.',
    `You both get ${formatCount(trialDays, 'day')} of unlimited matchas, added to any you have.`,
  ];
  return (
    <ScrollScreen header={header}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">{`${formatTrial(trialDays)} for two`}</Text>
        <Text color="textSecondary">Know someone else who’s new here? Bring them along.</Text>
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
      <Section title="How it works">
        <Card style={styles.steps}>
          {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <View style={styles.number}>
                <Text variant="bodyStrong" color="primary">
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: SPACING.lg, padding: SPACING.lg },
  heading: { gap: SPACING.xs },
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    minWidth: SIZE.iconTile,
    minHeight: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.highlight,
  },
  stepText: { flex: 1 },
}));
