import { endSession } from '../session/thunks';
import type { AppThunk } from '../types';

/** Clears the phone at once, and revokes the session if the server can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState, { httpClient }) => {
    const headers = { Authorization: `Bearer ${getState().session.token}` };
    // This bypasses RTK Query, whose pending requests `endSession` aborts.
    httpClient.delete('/api/auth/session', { headers }).catch(() => undefined);
    return dispatch(endSession({ isForced: false }));
  };
}
