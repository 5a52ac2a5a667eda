import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** State of this launch. It is not persisted. */
export interface RuntimeState {
  isOnline: boolean;
  /** The user whose queue and cache have been loaded. */
  loadedUserId: string | null;
}

const initialState: RuntimeState = { isOnline: true, loadedUserId: null };

export const { reducer: runtimeReducer, actions: runtimeActions } = createSlice(
  {
    name: 'runtime',
    initialState,
    reducers: {
      setOnline(state, action: PayloadAction<boolean>) {
        state.isOnline = action.payload;
      },
      setLoadedUserId(state, action: PayloadAction<string | null>) {
        state.loadedUserId = action.payload;
      },
    },
  },
);
