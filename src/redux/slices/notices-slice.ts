import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conflict } from '../../services/sync/conflicts';
import { signedOut } from '../actions';
import { eventRemoved } from './account-slice';

interface NoticesState {
  /** An object, so that repeating the same text restarts the toast's timer. */
  toast: { text: string } | null;
  conflicts: Conflict[];
  revokedEventName: string | null;
}

const initialState: NoticesState = {
  toast: null,
  conflicts: [],
  revokedEventName: null,
};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<string>) {
      state.toast = { text: action.payload };
    },
    toastExpired(state) {
      state.toast = null;
    },
    conflictReported(state, action: PayloadAction<Conflict>) {
      state.conflicts.unshift(action.payload);
    },
    conflictsDismissed(state) {
      state.conflicts = [];
    },
    revocationReported(state, { payload: eventName }: PayloadAction<string>) {
      state.revokedEventName ??= eventName;
    },
    revocationDismissed(state) {
      state.revokedEventName = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(eventRemoved, (state, { payload }) => {
        state.conflicts = state.conflicts.filter(
          ({ eventId }) => eventId !== payload,
        );
      }),
});

export const {
  toastShown,
  toastExpired,
  conflictReported,
  conflictsDismissed,
  revocationReported,
  revocationDismissed,
} = noticesSlice.actions;
