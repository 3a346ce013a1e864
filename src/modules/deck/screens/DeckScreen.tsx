import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function DeckScreen(): ReactNode {
  return <Screen header={<TabHeader title="Deck" />}>{null}</Screen>;
}
