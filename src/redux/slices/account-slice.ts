import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasPermission } from '../../../domain/permissions';
import type { EventListResponse } from '../../../domain/schemas/event';
import type { Account } from '../../services/auth/account-services';
import { signedIn, signedOut } from '../actions';

interface AccountState {
  account: Account | null;
  /** Null until the first response after sign-in. */
  eventList: EventListResponse | null;
  hasLoginExpired: boolean;
}

const initialState: AccountState = {
  account: null,
  eventList: null,
  hasLoginExpired: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    eventListLoaded(state, action: PayloadAction<EventListResponse>) {
      state.eventList = action.payload;
    },
    eventRemoved({ eventList }, { payload: eventId }: PayloadAction<string>) {
      if (eventList) {
        eventList.events = eventList.events.filter(({ id }) => id !== eventId);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, action) => {
        state.account = action.payload;
        state.hasLoginExpired = false;
      })
      .addCase(signedOut, (_state, action) => ({
        ...initialState,
        hasLoginExpired: action.payload === 'expired',
      })),
  selectors: {
    selectEventList: state => state.eventList,
    selectEventSummary: (state, eventId: string | undefined) =>
      state.eventList?.events.find(({ id }) => id === eventId),
    selectOwnedOrgId: state =>
      state.eventList?.memberships.find(({ role }) =>
        hasPermission(role, 'manageEvents'),
      )?.orgId,
  },
});

export const { eventListLoaded, eventRemoved } = accountSlice.actions;
export const { selectEventList, selectEventSummary, selectOwnedOrgId } =
  accountSlice.selectors;
