import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components';

export function EditProfileScreen(): ReactNode {
  return <Screen header={<TabHeader title="EditProfile" />}>{null}</Screen>;
}
