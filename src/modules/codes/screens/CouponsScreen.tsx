import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  DetailHeader,
  EmptyStateContent,
  Screen,
  ScrollScreen,
  Section,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useListCouponsQuery } from '@/store/codes/api';
import { RADIUS, SIZE, SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { CouponCard, CouponCardSkeleton } from '../components/CouponCard';
import { CouponCodeForm } from '../components/CouponCodeForm';
import { TicketIllustration } from '../components/TicketIllustration';

/** The height of the hint and the button below the code field. */
const KEYBOARD_CLEARANCE = SIZE.control + SPACING.xxxl;

export function CouponsScreen({ navigation }: ScreenProps<'Coupons'>): ReactNode {
  const query = useListCouponsQuery();
  const header = <DetailHeader title="Coupons" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<CouponsSkeleton />} />
      </Screen>
    );
  }

  const { coupons } = query.data;
  return (
    <ScrollScreen
      header={header}
      keyboardClearance={KEYBOARD_CLEARANCE}
      contentStyle={styles.content}
    >
      <Section title="Your codes">
        {coupons.map((coupon) => (
          <CouponCard key={coupon.code} coupon={coupon} />
        ))}
        {coupons.length === 0 && (
          <Card style={styles.emptyCard}>
            <EmptyStateContent
              illustration={<TicketIllustration />}
              title="No coupons here"
              message="You joined without a code, but an invite earns you free days."
              action={{ label: 'Invite a friend', onPress: () => navigation.navigate('Invite') }}
            />
          </Card>
        )}
      </Section>
      <CouponCodeForm />
    </ScrollScreen>
  );
}

function CouponsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <Section>
        <SkeletonBlock width="25%" height={18} />
        <CouponCardSkeleton />
      </Section>
      <Section>
        <SkeletonBlock width="25%" height={18} />
        <SkeletonBlock height={SIZE.control} radius={RADIUS.control} />
      </Section>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  emptyCard: { padding: SPACING.xl },
  skeleton: { gap: SPACING.xl, padding: SPACING.lg },
});
