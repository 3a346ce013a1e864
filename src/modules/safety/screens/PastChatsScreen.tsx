import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function PastChatsScreen(): ReactNode {
  return <Screen header={<TabHeader title="PastChats" />}>{null}</Screen>;
}
