import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Gender, ProfilePhoto, StationSummary, StayReason } from '../api/generatedApi';

/** What the member has entered in setup or Edit profile, valid or not. */
export interface ProfileDraft {
  firstName: string;
  gender: Gender | null;
  photos: ProfilePhoto[];
  reason: StayReason | null;
  departureDate: string | null;
  station: StationSummary | null;
  bio: string;
  code: string;
}

interface SetupState {
  stored: { draft: ProfileDraft; stepIndex: number };
  /** The code of an invite link that setup has not yet copied into the draft. */
  inviteCode: string | null;
}

const initialState: SetupState = {
  stored: {
    draft: {
      firstName: '',
      gender: null,
      photos: [],
      reason: null,
      departureDate: null,
      station: null,
      bio: '',
      code: '',
    },
    stepIndex: 0,
  },
  inviteCode: null,
};

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    saveSetupDraft(state, { payload }: PayloadAction<ProfileDraft>) {
      state.stored.draft = payload;
    },
    setSetupStep(state, { payload }: PayloadAction<number>) {
      state.stored.stepIndex = payload;
    },
    clearSetupDraft(state) {
      state.stored = initialState.stored;
    },
    setInviteCode(state, { payload }: PayloadAction<string | null>) {
      state.inviteCode = payload;
    },
  },
});

export const { saveSetupDraft, setSetupStep, clearSetupDraft, setInviteCode } = setupSlice.actions;
