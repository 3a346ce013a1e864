import type { PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../api/generatedApi';
import type { StartListening } from '../types';
import { accountApi } from './api';

export function registerAccountListeners(startListening: StartListening): void {
  const { setBirthDate, updatePreferences } = accountApi.endpoints;

  // Both answer with the whole account, so it needs no refetch.
  for (const endpoint of [setBirthDate, updatePreferences]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload }: PayloadAction<Me>, { dispatch }) => {
        dispatch(accountApi.util.updateQueryData('getMe', undefined, () => payload));
      },
    });
  }
}
