import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  userId: string;
  token: string;
}

export interface SessionState {
  /** False until the phone's storage has been read. */
  isRestored: boolean;
  tutorialSeen: boolean;
  userId: string | null;
  token: string | null;
  /** The code of the 401 or 403 that ended the last session or refused a sign-in. */
  rejectionCode: string | null;
  /** The tokens of sessions that have ended on the phone, but not yet on the server. */
  tokensToRevoke: string[];
}

const initialState: SessionState = {
  isRestored: false,
  tutorialSeen: false,
  userId: null,
  token: null,
  rejectionCode: null,
  tokensToRevoke: [],
};

/** The server answered 401 or 403 with this error code. */
export const rejectSession = createAction<string>('session/rejectSession');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    finishRestore(state, { payload }: PayloadAction<{ tutorialSeen: boolean }>) {
      state.isRestored = true;
      state.tutorialSeen = payload.tutorialSeen;
    },
    markTutorialSeen(state) {
      state.tutorialSeen = true;
    },
    setCredentials(state, { payload }: PayloadAction<Credentials>) {
      return { ...state, ...payload, rejectionCode: null };
    },
    /** Also resets every slice that holds a member's data. */
    clearCredentials(state) {
      state.userId = null;
      state.token = null;
    },
    dismissRejection(state) {
      state.rejectionCode = null;
    },
    queueRevocation(state, { payload }: PayloadAction<string>) {
      state.tokensToRevoke.push(payload);
    },
    finishRevocation(state, { payload }: PayloadAction<string>) {
      state.tokensToRevoke = state.tokensToRevoke.filter((token) => token !== payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(rejectSession, (state, { payload }) => {
      state.rejectionCode = payload;
    });
  },
});

export const {
  finishRestore,
  markTutorialSeen,
  setCredentials,
  clearCredentials,
  dismissRejection,
  queueRevocation,
  finishRevocation,
} = sessionSlice.actions;
