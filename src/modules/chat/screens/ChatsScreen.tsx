import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function ChatsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Chats" />}>{null}</Screen>;
}
