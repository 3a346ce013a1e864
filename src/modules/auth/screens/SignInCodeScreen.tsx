import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function SignInCodeScreen(): ReactNode {
  return <Screen header={<TabHeader title="SignInCode" />}>{null}</Screen>;
}
