import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n/create-i18n';
import type { ThemeSetting } from '../../platform/system';
import { signedIn } from '../actions';

export interface Settings {
  /** Null selects the build's default server. */
  serverUrl: string | null;
  theme: ThemeSetting;
  language: Language | 'system';
  isSoundEnabled: boolean;
  isPrinterEnabled: boolean;
  isPrintOnCheckInEnabled: boolean;
}

const initialState: Settings = {
  serverUrl: null,
  theme: 'dark',
  language: 'system',
  isSoundEnabled: true,
  isPrinterEnabled: true,
  isPrintOnCheckInEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, action) => {
      state.serverUrl = action.payload.serverUrl;
    }),
});

export const { settingsChanged } = settingsSlice.actions;
