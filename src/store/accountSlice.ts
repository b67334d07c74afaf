import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { GUEST_ACCOUNT, type Account } from '../database/account';

const accountSlice = createSlice({
  name: 'account',
  initialState: GUEST_ACCOUNT,
  reducers: {
    /** Dispatched by AccountManager, after it has stored the change. */
    accountChanged: (_state, { payload }: PayloadAction<Account>) => payload,
  },
});

export const { accountChanged } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;
