import { createSlice } from '@reduxjs/toolkit';
import { GUEST_OWNER_ID } from '../database/userScope';

const accountSlice = createSlice({
  name: 'account',
  initialState: { ownerId: GUEST_OWNER_ID },
  reducers: {},
});

export const accountReducer = accountSlice.reducer;
