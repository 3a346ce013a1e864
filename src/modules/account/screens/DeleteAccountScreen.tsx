import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function DeleteAccountScreen(): ReactNode {
  return <Screen header={<TabHeader title="DeleteAccount" />}>{null}</Screen>;
}
