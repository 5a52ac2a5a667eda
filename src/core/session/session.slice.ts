import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerConfig, User } from '../api/api.interface';

export interface SessionState {
  user: User | null;
  /** The last session ended because the server refused its refresh token. */
  hasExpired: boolean;
  serverConfig: ServerConfig | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

const initialState: SessionState = {
  user: null,
  hasExpired: false,
  serverConfig: null,
  clockOffsetMs: 0,
};

export const { reducer: sessionReducer, actions: sessionActions } = createSlice(
  {
    name: 'session',
    initialState,
    reducers: {
      startSession(state, action: PayloadAction<User>) {
        state.user = action.payload;
        state.hasExpired = false;
      },
      updateUser(state, action: PayloadAction<User>) {
        if (state.user?.id === action.payload.id) {
          state.user = action.payload;
        }
      },
      endSession(state, action: PayloadAction<{ hasExpired: boolean }>) {
        if (state.user !== null) {
          state.user = null;
          state.hasExpired = action.payload.hasExpired;
        }
      },
      clearExpiry(state) {
        state.hasExpired = false;
      },
      setServerConfig(state, action: PayloadAction<ServerConfig>) {
        state.serverConfig = action.payload;
      },
      setClockOffset(state, action: PayloadAction<number>) {
        state.clockOffsetMs = action.payload;
      },
    },
  },
);
