import type { ReactNode } from 'react';

export function WarningNotice(): ReactNode {
  return null;
}
