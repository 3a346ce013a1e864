import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function MatchScreen(): ReactNode {
  return <Screen header={<TabHeader title="Match" />}>{null}</Screen>;
}
