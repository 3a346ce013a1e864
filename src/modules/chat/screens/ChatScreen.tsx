import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function ChatScreen(): ReactNode {
  return <Screen header={<TabHeader title="Chat" />}>{null}</Screen>;
}
