import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../../services/sync/sync-engine';
import { signedOut } from '../actions';

const initialState: SyncStatus = {
  isOnline: true,
  pendingCount: 0,
  blockedCount: 0,
  lastSyncAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, { payload }: PayloadAction<SyncStatus>) => ({
      ...payload,
      lastSyncAt: payload.lastSyncAt ?? state.lastSyncAt,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;
