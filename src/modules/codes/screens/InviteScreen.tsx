import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function InviteScreen(): ReactNode {
  return <Screen header={<TabHeader title="Invite" />}>{null}</Screen>;
}
