import type { PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../api/generatedApi';
import { profileApi } from '../profile/api';
import type { StartListening } from '../types';
import { accountApi } from './api';

export function registerAccountListeners(startListening: StartListening): void {
  const { setBirthDate, updatePreferences } = accountApi.endpoints;
  const { completeProfile, updateProfile } = profileApi.endpoints;

  // Each answers with the whole account, so it needs no refetch.
  for (const endpoint of [setBirthDate, updatePreferences, completeProfile, updateProfile]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload }: PayloadAction<Me>, { dispatch }) => {
        dispatch(accountApi.util.updateQueryData('getMe', undefined, () => payload));
      },
    });
  }
}
