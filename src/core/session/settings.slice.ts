import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../platform';
import { sessionActions } from './session.slice';

export type Appearance = 'system' | 'light' | 'dark';

export interface SettingsState {
  /** Null until the first launch has read the phone's language. */
  language: Language | null;
  /** The language was chosen on this phone and the account does not have it yet. */
  isLanguageUnsaved: boolean;
  appearance: Appearance;
  isVoiceEnabled: boolean;
}

const initialState: SettingsState = {
  language: null,
  isLanguageUnsaved: false,
  appearance: 'system',
  isVoiceEnabled: true,
};

export const { reducer: settingsReducer, actions: settingsActions } =
  createSlice({
    name: 'settings',
    initialState,
    reducers: {
      initializeLanguage(state, action: PayloadAction<Language>) {
        if (state.language === null) {
          state.language = action.payload;
          // English is the default of both phones and accounts, so it expresses no choice.
          state.isLanguageUnsaved = action.payload !== 'en';
        }
      },
      setLanguage(state, action: PayloadAction<Language>) {
        state.language = action.payload;
        state.isLanguageUnsaved = true;
      },
      setAppearance(state, action: PayloadAction<Appearance>) {
        state.appearance = action.payload;
      },
      setVoiceEnabled(state, action: PayloadAction<boolean>) {
        state.isVoiceEnabled = action.payload;
      },
    },
    extraReducers: builder =>
      builder
        .addCase(sessionActions.startSession, (state, { payload: user }) => {
          if (!state.isLanguageUnsaved) {
            state.language = user.locale;
          }
        })
        .addCase(sessionActions.updateUser, (state, { payload: user }) => {
          if (user.locale === state.language) {
            state.isLanguageUnsaved = false;
          }
        }),
  });
