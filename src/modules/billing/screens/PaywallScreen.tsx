import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useGetAllowanceQuery } from '@/store/billing/api';
import type { ScreenProps } from '@/types/navigation';

import { InvitePaywall } from '../components/InvitePaywall';
import { PaywallHeader } from '../components/PaywallLayout';
import { StorePaywall } from '../components/StorePaywall';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const { trigger } = route.params;
  const { billing } = useAdapters();
  const query = useGetAllowanceQuery();
  const allowance = query.data;

  if (!allowance) {
    return (
      <Screen header={<PaywallHeader />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return billing ? (
    <StorePaywall billing={billing} trigger={trigger} allowance={allowance} />
  ) : (
    <InvitePaywall trigger={trigger} allowance={allowance} />
  );
}
