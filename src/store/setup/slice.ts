import { createSlice } from '@reduxjs/toolkit';

export const setupSlice = createSlice({
  name: 'setup',
  initialState: { stored: {} },
  reducers: {},
});
