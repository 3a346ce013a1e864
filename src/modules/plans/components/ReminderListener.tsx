import type { ReactNode } from 'react';

export function ReminderListener(): ReactNode {
  return null;
}
