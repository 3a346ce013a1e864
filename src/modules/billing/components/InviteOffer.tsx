import type { ReactNode } from 'react';

import { Notice, Skeleton, SkeletonBlock } from '@/components';
import { InviteCard } from '@/modules/codes/components/InviteCard';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { useGetInviteQuery } from '@/store/codes/api';
import { RADIUS } from '@/theme';
import type { PaywallTrigger } from '@/types/navigation';

import { PaywallIntro } from './PaywallIntro';
import { InviteButton, PaywallLayout } from './PaywallLayout';

interface InviteOfferProps {
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
}

/** The Paywall of a build without a `Billing` adapter, where only an invite gives access. */
export function InviteOffer({ trigger, allowance }: InviteOfferProps): ReactNode {
  const { data: invite, isError } = useGetInviteQuery();

  return (
    <PaywallLayout footer={!invite && isError && <InviteButton isMainAction />}>
      <PaywallIntro trigger={trigger} allowance={allowance} />
      <Notice
        icon="gift"
        tone="matcha"
        text="Purchases are unavailable for now. Invite a friend, and you both get 7 days free."
      />
      {invite && <InviteCard invite={invite} />}
      {!invite && !isError && (
        <Skeleton>
          <SkeletonBlock height={176} radius={RADIUS.sheet} />
        </Skeleton>
      )}
    </PaywallLayout>
  );
}
