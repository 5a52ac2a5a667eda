import { useQuery } from '@tanstack/react-query';

import { useNowMs } from '../../../core';
import {
  buildPredictionQuery,
  type TripPrediction,
} from '../repositories/trip.repository';

const MAX_PREDICTION_AGE_MS = 60_000;

/** The server's answer to the latest position, or null when there is no recent one. */
export function useTripPrediction(
  tripId: string | undefined,
): TripPrediction | null {
  const { data } = useQuery(buildPredictionQuery(tripId));
  const nowMs = useNowMs();
  return data && nowMs - Date.parse(data.predictedAt) <= MAX_PREDICTION_AGE_MS
    ? data
    : null;
}
