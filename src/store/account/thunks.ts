import { endSession } from '../session/thunks';
import type { AppThunk } from '../types';
import { accountApi } from './api';

/** Clears the phone even if the server cannot be reached to revoke the session. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(accountApi.endpoints.signOut.initiate());
    await dispatch(endSession({ isForced: false }));
  };
}
