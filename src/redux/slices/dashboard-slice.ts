import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../actions';
import { serverQueries, type RefreshedDashboard } from '../server-queries';
import { eventRemoved } from './account-slice';

interface DashboardState {
  dashboardsByEvent: Record<string, RefreshedDashboard | undefined>;
}

const initialState: DashboardState = { dashboardsByEvent: {} };

/** Holds each event's last dashboard, so that it can be shown offline. */
export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(eventRemoved, (state, { payload: eventId }) => {
        delete state.dashboardsByEvent[eventId];
      })
      .addMatcher(
        serverQueries.endpoints.getDashboard.matchFulfilled,
        (state, { payload, meta }) => {
          state.dashboardsByEvent[meta.arg.originalArgs] = payload;
        },
      ),
});
