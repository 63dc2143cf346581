import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../../domain/schemas/event';
import { signedOut } from '../actions';

interface ActiveSessionState {
  sessionIdsByEvent: Record<string, string | undefined>;
  /** Also increases when the session that is already active is selected. */
  selectionCount: number;
}

const initialState: ActiveSessionState = {
  sessionIdsByEvent: {},
  selectionCount: 0,
};

export const activeSessionSlice = createSlice({
  name: 'activeSession',
  initialState,
  reducers: {
    sessionSelected(state, { payload: session }: PayloadAction<Session>) {
      state.sessionIdsByEvent[session.eventId] = session.id;
      state.selectionCount += 1;
    },
    sessionCleared(state, { payload: eventId }: PayloadAction<string>) {
      delete state.sessionIdsByEvent[eventId];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { sessionSelected, sessionCleared } = activeSessionSlice.actions;
