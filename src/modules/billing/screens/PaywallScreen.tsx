import type { ReactNode } from 'react';

import { Notice, Screen } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useGetAllowanceQuery } from '@/store/billing/api';
import type { ScreenProps } from '@/types/navigation';

import { PaywallIntro } from '../components/PaywallIntro';
import { InviteButton, PaywallHeader, PaywallLayout } from '../components/PaywallLayout';
import { ProductOffer } from '../components/ProductOffer';
import { PurchaseSuccess } from '../components/PurchaseSuccess';
import { usePurchaseFlow } from '../hooks/usePurchaseFlow';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { trigger } = route.params;
  const { billing } = useAdapters();
  const flow = usePurchaseFlow();
  const query = useGetAllowanceQuery();
  const allowance = query.data;

  if (!allowance) {
    return (
      <Screen header={<PaywallHeader />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  if (flow.status === 'purchased' || flow.status === 'restored') {
    return (
      <PurchaseSuccess
        title={flow.status === 'purchased' ? 'You’re all set' : 'Purchases restored'}
        allowance={allowance}
        action={
          trigger === 'incoming_swipes' && allowance.access
            ? { label: 'See who', onPress: () => navigation.replace('IncomingSwipes') }
            : { label: 'Continue', onPress: navigation.goBack }
        }
      />
    );
  }

  if (!billing) {
    return (
      <PaywallLayout footer={<InviteButton isMainAction />}>
        <PaywallIntro trigger={trigger} allowance={allowance} />
        <Notice
          icon="gift"
          text="Purchases are unavailable for now. When a friend joins with your code, you both get 7 days free."
        />
      </PaywallLayout>
    );
  }

  return <ProductOffer billing={billing} flow={flow} trigger={trigger} allowance={allowance} />;
}
