import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function SubscriptionScreen(): ReactNode {
  return <Screen header={<TabHeader title="Subscription" />}>{null}</Screen>;
}
