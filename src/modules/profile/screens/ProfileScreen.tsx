import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function ProfileScreen(): ReactNode {
  return <Screen header={<TabHeader title="Profile" />}>{null}</Screen>;
}
