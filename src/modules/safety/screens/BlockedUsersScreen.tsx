import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function BlockedUsersScreen(): ReactNode {
  return <Screen header={<TabHeader title="BlockedUsers" />}>{null}</Screen>;
}
