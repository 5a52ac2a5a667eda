import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { guidanceActions } from './guidance.slice';

/** The stored distance changes in these steps, which limits writes to disk. */
const DISTANCE_STEP_M = 50;

/** What a restarted app needs to continue a trip. It holds no coordinates. */
interface TripProgressState {
  tripId: string | null;
  distanceM: number;
  /** The furthest stop at which the driver has finished counting, or -1. */
  completedStopIndex: number;
}

declare global {
  namespace Wardiya {
    interface State {
      tripProgress: TripProgressState;
    }
  }
}

const initialState: TripProgressState = {
  tripId: null,
  distanceM: 0,
  completedStopIndex: -1,
};

export const { reducer: tripProgressReducer, actions: tripProgressActions } =
  createSlice({
    name: 'tripProgress',
    initialState,
    reducers: {
      completeStop(state, action: PayloadAction<number>) {
        state.completedStopIndex = action.payload;
      },
    },
    extraReducers: builder =>
      builder.addCase(
        guidanceActions.setTrackedTrip,
        (state, { payload: trackedTrip }) => {
          if (trackedTrip === null) {
            return;
          }
          if (state.tripId !== trackedTrip.tripId) {
            state.tripId = trackedTrip.tripId;
            state.completedStopIndex = initialState.completedStopIndex;
          }
          state.distanceM =
            Math.floor(trackedTrip.progress.distanceM / DISTANCE_STEP_M) *
            DISTANCE_STEP_M;
        },
      ),
  });
