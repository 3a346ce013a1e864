import { STORAGE_KEYS } from '@/services/storage';

import { clearSetupDraft, setInviteCode } from './slice';
import { profileApi } from '../profile/api';
import { finishRestore } from '../session/slice';
import type { StartListening } from '../types';

export function registerSetupListeners(startListening: StartListening): void {
  startListening({
    matcher: profileApi.endpoints.completeProfile.matchFulfilled,
    effect: (_, { dispatch }) => {
      dispatch(clearSetupDraft());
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
