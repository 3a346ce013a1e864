import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Notice, Skeleton } from '@/components';
import { InviteCard, InviteCardSkeleton } from '@/modules/codes/components/InviteCard';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { useGetInviteQuery } from '@/store/codes/api';
import type { PaywallTrigger } from '@/types/navigation';

import { PaywallIntro } from './PaywallIntro';
import { PaywallLayout } from './PaywallLayout';

interface InvitePaywallProps {
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
}

/** The Paywall of a build without a `Billing` adapter, where only an invite gives access. */
export function InvitePaywall({ trigger, allowance }: InvitePaywallProps): ReactNode {
  const navigation = useNavigation();
  const { data: invite, isError } = useGetInviteQuery();

  function renderInvite(): ReactNode {
    if (invite) return <InviteCard invite={invite} />;
    if (isError) {
      return (
        <Button
          label="Invite a friend"
          variant="matcha"
          onPress={() => navigation.navigate('Invite')}
        />
      );
    }
    return (
      <Skeleton>
        <InviteCardSkeleton />
      </Skeleton>
    );
  }

  return (
    <PaywallLayout>
      <PaywallIntro trigger={trigger} allowance={allowance} />
      <Notice
        icon="gift"
        tone="matcha"
        text="Purchases are unavailable for now. Invite a friend, and you both get 7 days free."
      />
      {renderInvite()}
    </PaywallLayout>
  );
}
