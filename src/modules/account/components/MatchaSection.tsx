import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Row, RowGroup, Text } from '@/components';
import { useGetAllowanceQuery } from '@/store/billing/api';
import { useGetInviteQuery, useListCouponsQuery } from '@/store/codes/api';
import { SPACING } from '@/theme';

const MIN_FIGURE_WIDTH = 88;

/** The member's figures, and the rows that lead to more matchas. The rows work without data. */
export function MatchaSection(): ReactNode {
  const navigation = useNavigation();
  const { data: allowance } = useGetAllowanceQuery();
  const { data: couponList } = useListCouponsQuery();
  const { data: invite } = useGetInviteQuery();
  const claimableCount = couponList?.coupons.filter((coupon) => coupon.isClaimable).length;
  const inviteeCount = invite?.completedInviteeCount;

  return (
    <>
      <View style={styles.figures}>
        {allowance?.access ? (
          <Figure value="∞" label="unlimited" />
        ) : (
          <Figure value={allowance?.remainingToday} label="left today" />
        )}
        <Figure value={allowance?.bonusBalance} label="bonus" />
        <Figure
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

function Figure({ value = '–', label }: { value?: number | string; label: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}>
      <Text variant="heading">{value}</Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: {
    flexGrow: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
