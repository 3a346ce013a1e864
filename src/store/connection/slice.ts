import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isSocketConnected: false },
  reducers: {
    setHasNetwork(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    setServerReachable(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    setSocketConnected(state, { payload }: PayloadAction<boolean>) {
      state.isSocketConnected = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
    selectIsSocketConnected: (state) => state.isSocketConnected,
  },
});

export const { setHasNetwork, setServerReachable, setSocketConnected } = connectionSlice.actions;
export const { selectIsOnline, selectIsSocketConnected } = connectionSlice.selectors;

/**
 * Events may have been missed: the socket connected, the server became reachable, or the app
 * returned to the foreground. Queries in use refetch, and slices that hold server data catch up.
 */
export const refreshServerData = createAction('connection/refreshServerData');
