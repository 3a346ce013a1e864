import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Adapters } from '@/services/adapters';

import type { RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, Adapters, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Adapters, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Adapters>;
