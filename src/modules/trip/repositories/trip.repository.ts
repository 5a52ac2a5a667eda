import { queryOptions, skipToken } from '@tanstack/react-query';

import type { AppServices, Schemas } from '../../../core';

export type TripPrediction = Schemas['TripPrediction'];

/** Has no request: `trip:updated` events supply its data. */
export function buildPredictionQuery(tripId: string | undefined) {
  return queryOptions<TripPrediction>({
    queryKey: ['trips', 'prediction', tripId],
    queryFn: skipToken,
  });
}

export function buildEstimatesQuery({ api }: AppServices, shiftId: string) {
  return queryOptions({
    queryKey: ['trips', 'estimates', shiftId],
    queryFn: () =>
      api.get('/shifts/{shift_id}/estimates', { path: { shift_id: shiftId } }),
    meta: { events: ['shift:updated'], writeKinds: ['trip.start', 'trip.end'] },
  });
}
