import { STORAGE_KEYS } from '@/services/storage';

import { profileApi } from './api';
import { accountApi } from '../account/api';
import { socketEvents } from '../connection/socketEvents';
import { finishRestore } from '../session/slice';
import { clearSetupDraft, setInviteCode } from '../setup/slice';
import type { StartListening } from '../types';

export function registerProfileListeners(startListening: StartListening): void {
  const { completeProfile, updateProfile } = profileApi.endpoints;

  for (const endpoint of [completeProfile, updateProfile]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload }, { dispatch }) => {
        dispatch(accountApi.util.updateQueryData('getMe', undefined, () => payload));
        dispatch(clearSetupDraft());
      },
    });
  }

  startListening({
    actionCreator: socketEvents['match:closed'],
    effect: (_, { dispatch }) => {
      dispatch(profileApi.util.invalidateTags(['Profile']));
    },
  });

  // An invite link arrives before sign-in, so its code is stored for the phone, not for a member.
  startListening({
    actionCreator: setInviteCode,
    effect: ({ payload }, { extra: { storage } }) =>
      payload === null
        ? storage.removeItem(STORAGE_KEYS.inviteCode)
        : storage.setItem(STORAGE_KEYS.inviteCode, payload),
  });

  startListening({
    actionCreator: finishRestore,
    effect: async (_, { dispatch, getState, extra: { storage } }) => {
      const storedCode = await storage.getItem(STORAGE_KEYS.inviteCode);
      if (storedCode && !getState().setup.inviteCode) dispatch(setInviteCode(storedCode));
    },
  });
}
