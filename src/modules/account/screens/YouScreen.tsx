import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function YouScreen(): ReactNode {
  return <Screen header={<TabHeader title="You" />}>{null}</Screen>;
}
