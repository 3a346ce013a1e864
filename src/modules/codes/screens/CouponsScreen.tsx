import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function CouponsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Coupons" />}>{null}</Screen>;
}
