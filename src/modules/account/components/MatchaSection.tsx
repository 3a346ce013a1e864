import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, type IconName, Row, RowGroup, Text } from '@/components';
import { useGetAllowanceQuery } from '@/store/billing/api';
import { useGetInviteQuery, useListCouponsQuery } from '@/store/codes/api';
import { SPACING } from '@/theme';

const MIN_STATISTIC_WIDTH = 84;

/** The member's statistics, and the rows that lead to more matchas. The rows work without data. */
export function MatchaSection(): ReactNode {
  const navigation = useNavigation();
  const { data: allowance } = useGetAllowanceQuery();
  const { data: couponList } = useListCouponsQuery();
  const { data: invite } = useGetInviteQuery();
  const claimableCount = couponList?.coupons.filter((coupon) => coupon.isClaimable).length;
  const inviteeCount = invite?.completedInviteeCount;

  return (
    <>
      <View style={styles.statistics}>
        {allowance?.access ? (
          <Statistic icon="infinite" label="unlimited" />
        ) : (
          <Statistic value={allowance?.remainingToday} label="left today" />
        )}
        <Statistic value={allowance?.bonusBalance} label="bonus" />
        <Statistic
          value={inviteeCount}
          label={inviteeCount === 1 ? 'friend invited' : 'friends invited'}
        />
      </View>
      <RowGroup title="Matchas">
        <Row
          icon="sparkles"
          label="Subscription"
          value={allowance && (allowance.access ? 'Unlimited' : 'Free')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <Row
          icon="ticket"
          label="Coupons"
          value={claimableCount ? `${claimableCount} to claim` : undefined}
          onPress={() => navigation.navigate('Coupons')}
        />
        <Row
          icon="gift"
          label="Invite"
          value={invite && `${invite.trialDays} days free`}
          onPress={() => navigation.navigate('Invite')}
        />
      </RowGroup>
    </>
  );
}

interface StatisticProps {
  value?: number;
  /** Replaces `value`. */
  icon?: IconName;
  label: string;
}

function Statistic({ value, icon, label }: StatisticProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.statistic, { flexBasis: MIN_STATISTIC_WIDTH * fontScale }]}>
      {icon ? (
        <Icon name={icon} size={26} color="matcha" />
      ) : (
        <Text variant="heading">{value ?? '–'}</Text>
      )}
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
