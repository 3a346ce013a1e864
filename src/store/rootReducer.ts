import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { billingSlice } from './billing/slice';
import { chatSlice } from './chat/slice';
import { connectionSlice } from './connection/slice';
import { deckSlice } from './deck/slice';
import { outboxSlice } from './outbox/slice';
import { type MemberState, restoreMemberState, STORED_SLICE_NAMES } from './persistence/actions';
import { clearCredentials, sessionSlice } from './session/slice';
import { setupSlice } from './setup/slice';

const combinedReducer = combineSlices(
  baseApi,
  billingSlice,
  chatSlice,
  connectionSlice,
  deckSlice,
  outboxSlice,
  sessionSlice,
  setupSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && clearCredentials.match(action)) {
    // Every slice that is left out returns to its initial state.
    const { api, connection, session } = state;
    return combinedReducer({ api, connection, session }, action);
  }
  if (state && restoreMemberState.match(action)) {
    return combinedReducer(replaceStoredValues(state, action.payload), action);
  }
  return combinedReducer(state, action);
}

/** Builds on the initial state: a late action of the previous member may have changed `state`. */
function replaceStoredValues(state: RootState, values: MemberState): RootState {
  const initialState = combinedReducer(undefined, clearCredentials());
  const slices = STORED_SLICE_NAMES.map((name) => [
    name,
    { ...state[name], stored: { ...initialState[name].stored, ...values[name] } },
  ]);
  return { ...state, ...Object.fromEntries(slices) };
}
