import type { ReactNode } from 'react';

import { TextField } from '@/components';

interface CodeFieldProps {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => unknown;
}

export function CodeField({ onSubmit, ...props }: CodeFieldProps): ReactNode {
  return (
    <TextField
      icon="ticket-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...props}
    />
  );
}
