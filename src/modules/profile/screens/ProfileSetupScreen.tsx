import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function ProfileSetupScreen(): ReactNode {
  return <Screen header={<TabHeader title="ProfileSetup" />}>{null}</Screen>;
}
