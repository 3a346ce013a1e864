import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useGetAllowanceQuery } from '@/store/billing/api';
import type { ScreenProps } from '@/types/navigation';

import { InviteOffer } from '../components/InviteOffer';
import { PaywallHeader } from '../components/PaywallLayout';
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

  if (!billing) return <InviteOffer trigger={trigger} allowance={allowance} />;

  return <ProductOffer billing={billing} flow={flow} trigger={trigger} allowance={allowance} />;
}
