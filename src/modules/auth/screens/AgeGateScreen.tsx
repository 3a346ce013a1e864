import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function AgeGateScreen(): ReactNode {
  return <Screen header={<TabHeader title="AgeGate" />}>{null}</Screen>;
}
