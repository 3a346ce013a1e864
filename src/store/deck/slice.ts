import { createSlice } from '@reduxjs/toolkit';

export const deckSlice = createSlice({ name: 'deck', initialState: { stored: {} }, reducers: {} });
