import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function TutorialScreen(): ReactNode {
  return <Screen header={<TabHeader title="Tutorial" />}>{null}</Screen>;
}
