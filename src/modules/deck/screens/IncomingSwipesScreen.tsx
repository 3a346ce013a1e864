import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function IncomingSwipesScreen(): ReactNode {
  return <Screen header={<TabHeader title="IncomingSwipes" />}>{null}</Screen>;
}
