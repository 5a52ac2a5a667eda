import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueItem } from './queue.interface';

export interface QueueState {
  /** The signed-in user's items, in sequence order. */
  items: QueueItem[];
}

const initialState: QueueState = { items: [] };

export const { reducer: queueReducer, actions: queueActions } = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    setItems: (_, action: PayloadAction<QueueItem[]>) => ({
      items: action.payload,
    }),
  },
});
