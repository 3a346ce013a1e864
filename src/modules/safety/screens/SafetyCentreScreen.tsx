import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function SafetyCentreScreen(): ReactNode {
  return <Screen header={<TabHeader title="SafetyCentre" />}>{null}</Screen>;
}
