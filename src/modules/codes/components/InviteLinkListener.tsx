import type { ReactNode } from 'react';

export function InviteLinkListener(): ReactNode {
  return null;
}
