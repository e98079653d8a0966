import { createSlice } from "@reduxjs/toolkit";

/** `accounts` holds `{ token, user, organisation }` for each account on the phone, active first. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { accounts: [], isEnding: false },
  reducers: {
    accountUpdated(state, { payload }) {
      Object.assign(state.accounts[0], payload);
    },
    sessionEnding(state) {
      state.isEnding = true;
    },
  },
  selectors: {
    selectAccounts: (state) => state.accounts,
    selectActiveAccount: (state) => state.accounts[0],
  },
});

export const { accountUpdated, sessionEnding } = sessionSlice.actions;
export const { selectAccounts, selectActiveAccount } = sessionSlice.selectors;
