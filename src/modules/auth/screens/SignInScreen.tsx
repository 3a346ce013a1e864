import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function SignInScreen(): ReactNode {
  return <Screen header={<TabHeader title="SignIn" />}>{null}</Screen>;
}
