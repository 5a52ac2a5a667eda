import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationFix } from '../../../platform';
import type { RouteProgress } from '../progress.interface';

interface TrackedTrip {
  tripId: string;
  progress: RouteProgress;
}

/** Changes with every fix, so it is not persisted. */
export interface GuidanceState {
  gpsStatus: 'off' | 'searching' | 'active' | 'lost';
  /** Set while `gpsStatus` is `active`. Its time is on the server's clock. */
  lastFix: LocationFix | null;
  trackedTrip: TrackedTrip | null;
  isDisclosureDismissed: boolean;
}

declare global {
  namespace Wardiya {
    interface State {
      guidance: GuidanceState;
    }
  }
}

const initialState: GuidanceState = {
  gpsStatus: 'off',
  lastFix: null,
  trackedTrip: null,
  isDisclosureDismissed: false,
};

export const { reducer: guidanceReducer, actions: guidanceActions } =
  createSlice({
    name: 'guidance',
    initialState,
    reducers: {
      clearFix(
        state,
        action: PayloadAction<Exclude<GuidanceState['gpsStatus'], 'active'>>,
      ) {
        state.gpsStatus = action.payload;
        state.lastFix = null;
      },
      setFix(state, action: PayloadAction<LocationFix>) {
        state.gpsStatus = 'active';
        state.lastFix = action.payload;
      },
      setTrackedTrip(state, action: PayloadAction<TrackedTrip | null>) {
        state.trackedTrip = action.payload;
      },
      setDisclosureDismissed(state, action: PayloadAction<boolean>) {
        state.isDisclosureDismissed = action.payload;
      },
    },
  });
