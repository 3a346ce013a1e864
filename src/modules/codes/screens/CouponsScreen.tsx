import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  DetailHeader,
  EmptyState,
  ErrorNotice,
  Screen,
  ScrollScreen,
  Section,
  Skeleton,
  SkeletonBlock,
  useShowToast,
} from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { getErrorText } from '@/modules/shared/errorText';
import { formatCount } from '@/services/text';
import { useClaimCouponMutation, useListCouponsQuery } from '@/store/codes/api';
import { RADIUS, SIZE, SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { CODE_ERROR_TEXTS } from '../codeText';
import { CodeField } from '../components/CodeField';
import { CouponCard } from '../components/CouponCard';
import { TicketIllustration } from '../components/TicketIllustration';

export function CouponsScreen({ navigation }: ScreenProps<'Coupons'>): ReactNode {
  const query = useListCouponsQuery();
  const [claimCoupon] = useClaimCouponMutation();
  const showToast = useShowToast();
  const [typedCode, setTypedCode] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [listError, setListError] = useState<string | null>(null);

  async function claimCode(code: string, showError: (text: string | null) => void): Promise<void> {
    showError(null);
    const { data: coupon, error } = await claimCoupon({ codeInput: { code } });
    if (!coupon) {
      showError(getErrorText(error, CODE_ERROR_TEXTS));
      return;
    }
    setTypedCode('');
    showToast({ icon: 'checkmark-circle', text: `${formatCount(coupon.matchas, 'matcha')} added` });
  }

  const claimTypedCode = (): Promise<void> => claimCode(typedCode, setFieldError);
  const header = <DetailHeader title="Coupons" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<CouponsSkeleton />} />
      </Screen>
    );
  }

  return (
    <ScrollScreen header={header} contentStyle={styles.content}>
      <Section title="Your codes">
        {query.data.coupons.map((coupon) => (
          <CouponCard
            key={coupon.code}
            coupon={coupon}
            onClaim={() => claimCode(coupon.code, setListError)}
          />
        ))}
        {query.data.coupons.length === 0 && (
          <Card style={styles.emptyCard}>
            <EmptyState
              illustration={<TicketIllustration />}
              title="No coupons here"
              message="You joined without a code, but an invite earns you free days."
              action={{ label: 'Invite a friend', onPress: () => navigation.navigate('Invite') }}
            />
          </Card>
        )}
        <ErrorNotice text={listError} />
      </Section>
      <Section>
        <CodeField
          label="Enter a code"
          hint="The one you joined with."
          value={typedCode}
          error={fieldError}
          onChangeText={(text) => {
            setTypedCode(text);
            setFieldError(null);
          }}
          onSubmit={claimTypedCode}
        />
        <Button
          label="Use code"
          variant="secondary"
          isDisabled={!typedCode.trim()}
          onPress={claimTypedCode}
        />
      </Section>
    </ScrollScreen>
  );
}

function CouponsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={180} radius={RADIUS.card} />
      <SkeletonBlock height={SIZE.control} radius={RADIUS.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  emptyCard: { padding: 0 },
  skeleton: { gap: SPACING.xl, padding: SPACING.lg },
});
