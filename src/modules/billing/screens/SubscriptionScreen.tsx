import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  DetailHeader,
  Row,
  RowGroup,
  Screen,
  ScrollScreen,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import type { StoreName } from '@/store/api/generatedApi';
import { useGetAllowanceQuery } from '@/store/billing/api';
import { RADIUS, SIZE, SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { ENTITLEMENT_NAMES, formatAccessDate } from '../accessText';
import { AccessCard } from '../components/AccessCard';
import { DailyMatchaMeter } from '../components/DailyMatchaMeter';
import { UnconfirmedPurchaseNotice } from '../components/PurchaseNotices';

const STORES: Record<StoreName, { name: string; subscriptionsUrl: string }> = {
  app_store: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const openUrl = useOpenUrl();
  const query = useGetAllowanceQuery();
  const header = <DetailHeader title="Subscription" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<SubscriptionSkeleton />} />
      </Screen>
    );
  }

  const { access, bonusBalance, dailyLimit, remainingToday } = query.data;
  const isRenewing = access?.subscription?.willRenew ?? false;
  const store = access?.subscription && STORES[access.subscription.store];
  const footer = !isRenewing && (
    <Button
      label={access ? 'Add more days' : 'Go unlimited'}
      variant="matcha"
      onPress={() => navigation.navigate('Paywall', { trigger: 'upgrade' })}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <UnconfirmedPurchaseNotice />
      <AccessCard allowance={query.data} />
      {access && access.queuedPeriods.length > 0 && (
        <RowGroup title="Up next">
          {access.queuedPeriods.map(({ kind, startsAt, endsAt }) => (
            <Row
              key={startsAt}
              icon={kind === 'invite_trial' ? 'gift' : 'calendar'}
              label={ENTITLEMENT_NAMES[kind]}
              description={
                isRenewing
                  ? 'Saved for when your subscription ends'
                  : `${formatAccessDate(startsAt)} to ${formatAccessDate(endsAt)}`
              }
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Matchas">
        {!access && (
          <>
            <Row
              icon="sunny"
              label="Left today"
              description="Resets at midnight, Japan time"
              value={`${remainingToday} of ${dailyLimit}`}
            />
            <DailyMatchaMeter allowance={query.data} />
          </>
        )}
        <Row
          icon="sparkles"
          label="Bonus matchas"
          description={access ? 'Kept while you’re unlimited' : 'Used after your free ones'}
          value={String(bonusBalance)}
        />
      </RowGroup>
      {store && (
        <RowGroup title="Billing">
          <Row
            icon="card"
            label="Manage subscription"
            description={`Change or cancel it in ${store.name}`}
            trailingIcon="open-outline"
            onPress={() => openUrl(store.subscriptionsUrl)}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

function SubscriptionSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.lines}>
        <View style={styles.summary}>
          <SkeletonBlock width={64} height={64} radius={RADIUS.full} />
          <SkeletonBlock width="50%" height={24} />
        </View>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="85%" height={16} />
      </Card>
      <Card style={styles.lines}>
        <SkeletonBlock height={SIZE.iconTile} />
        <SkeletonBlock height={SIZE.iconTile} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl, padding: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { gap: SPACING.lg },
});
