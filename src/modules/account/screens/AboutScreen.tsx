import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function AboutScreen(): ReactNode {
  return <Screen header={<TabHeader title="About" />}>{null}</Screen>;
}
