import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function PaywallScreen(): ReactNode {
  return <Screen header={<TabHeader title="Paywall" />}>{null}</Screen>;
}
