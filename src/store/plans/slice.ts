import { createSlice } from '@reduxjs/toolkit';

export const plansSlice = createSlice({
  name: 'plans',
  initialState: { stored: {} },
  reducers: {},
});
