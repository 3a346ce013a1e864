import { STORAGE_KEYS } from '@/services/storage';

import { baseApi } from '../api/baseApi';
import { generatedApi, type SignInResult } from '../api/generatedApi';
import { restoreMemberState } from '../persistence/actions';
import {
  loadMemberState,
  MEMBER_STATE_NAMES,
  type MemberStateName,
  removeMemberValues,
} from '../persistence/memberStorage';
import type { AppThunk } from '../types';
import { loadTokensToRevoke } from './revocation';
import { clearCredentials, finishRestore, queueRevocation, setCredentials } from './slice';

/** Unsent messages and unverified receipts wait for a member who did not choose to sign out. */
const KEPT_AFTER_FORCED_SIGN_OUT: readonly MemberStateName[] = ['outbox', 'billing'];

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage, crashReporter }) => {
    let tutorialSeen = false;
    try {
      tutorialSeen = (await storage.getItem(STORAGE_KEYS.tutorialSeen)) === 'true';
      await dispatch(restoreTokens());
    } catch (error) {
      // An unreadable Keystore leads to Sign-in, not to a splash screen that never ends.
      crashReporter?.reportError(error);
    }
    dispatch(finishRestore({ tutorialSeen }));
  };
}

export function startSession({ token, me }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage, secureStorage }) => {
    await secureStorage.setItem(STORAGE_KEYS.sessionToken, token);
    await storage.setItem(STORAGE_KEYS.userId, me.id);
    await dispatch(loadMemberData(me.id));
    await dispatch(generatedApi.util.upsertQueryData('getMe', undefined, me));
    dispatch(setCredentials({ userId: me.id, token }));
  };
}

/** Clears the phone at once. The server revokes the session as soon as it can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { token } = getState().session;
    if (token) dispatch(queueRevocation(token));
    return dispatch(endSession({ isForced: false }));
  };
}

/** Removes the session and the member's data from the phone. It does not call the server. */
export function endSession({ isForced }: { isForced: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, secureStorage }) => {
    const { userId } = getState().session;
    if (userId === null) return;
    dispatch(clearCredentials());
    dispatch(baseApi.util.resetApiState());

    const keptNames = isForced ? KEPT_AFTER_FORCED_SIGN_OUT : [];
    const names = MEMBER_STATE_NAMES.filter((name) => !keptNames.includes(name));
    await Promise.all([
      secureStorage.removeItem(STORAGE_KEYS.sessionToken),
      storage.removeItem(STORAGE_KEYS.userId),
      removeMemberValues(storage, { userId, names }),
    ]);
  };
}

function restoreTokens(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage, secureStorage }) => {
    const [userId, token, tokensToRevoke] = await Promise.all([
      storage.getItem(STORAGE_KEYS.userId),
      secureStorage.getItem(STORAGE_KEYS.sessionToken),
      loadTokensToRevoke(secureStorage),
    ]);
    for (const endedToken of tokensToRevoke) dispatch(queueRevocation(endedToken));
    if (userId && token) {
      await dispatch(loadMemberData(userId));
      dispatch(setCredentials({ userId, token }));
    } else if (token) {
      // The iOS Keychain outlives the app, so this token belongs to an earlier install.
      dispatch(queueRevocation(token));
      await secureStorage.removeItem(STORAGE_KEYS.sessionToken);
    }
  };
}

function loadMemberData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage, crashReporter }) => {
    const onError = (error: unknown): void => crashReporter?.reportError(error);
    dispatch(restoreMemberState(await loadMemberState(storage, { userId, onError })));
  };
}
