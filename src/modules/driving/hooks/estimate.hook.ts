import {
  selectIsOnline,
  useAppSelector,
  useNowMs,
  useServices,
  type Schemas,
} from '../../../core';
import {
  estimateStop,
  selectLastFix,
  selectNextStopIndex,
  selectProgress,
  type StopEstimate,
} from '../../guidance';
import { useTripPrediction } from '../../trip';
import type { TripDetails } from '../driving.interface';

/** Null offline, and when the server has not answered a recent position. */
export function useLivePrediction(
  tripId: string,
): Schemas['TripPrediction'] | null {
  const prediction = useTripPrediction(tripId);
  return useAppSelector(selectIsOnline) ? prediction : null;
}

/**
 * Returns a function that estimates a stop of the running trip. It reads the position when called,
 * and re-renders its component with the clock and the prediction, not with a fix.
 */
export function useStopEstimator({
  trip,
  route,
}: TripDetails): (stopIndex: number) => StopEstimate | null {
  const { clock, store } = useServices();
  const prediction = useLivePrediction(trip.id);
  useNowMs();

  return stopIndex => {
    const state = store.getState();
    const position = {
      nextStopIndex: selectNextStopIndex(state, route.geometry),
      distanceM: selectLastFix(state) && selectProgress(state).distanceM,
    };
    return estimateStop(
      route.stops,
      stopIndex,
      position,
      prediction,
      clock.getNowMs(),
    );
  };
}
