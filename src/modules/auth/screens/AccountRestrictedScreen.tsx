import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function AccountRestrictedScreen(): ReactNode {
  return <Screen header={<TabHeader title="AccountRestricted" />}>{null}</Screen>;
}
