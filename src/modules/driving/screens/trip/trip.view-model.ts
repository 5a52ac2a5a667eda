import { useMemo } from 'react';

import { ApiError } from '../../../../core';
import { useScreenParams, type QueryState } from '../../../../shared';
import { buildTripRoute } from '../../../guidance';
import { useShift } from '../../../shift';
import type { TripDetails } from '../../driving.interface';

export function useTripViewModel(): QueryState<TripDetails> {
  const { shiftId, tripId } = useScreenParams<'Trip'>();
  const { data: shift, error, refetch } = useShift(shiftId);

  const details = useMemo(() => {
    const trip = shift?.trips.find(({ id }) => id === tripId);
    const version = shift?.routeVersions.find(
      ({ id }) => id === trip?.routeVersionId,
    );
    return (
      shift &&
      trip &&
      version && { shift, trip, route: buildTripRoute(version, trip) }
    );
  }, [shift, tripId]);

  return {
    data: details,
    error:
      shift && !details
        ? new ApiError(404, {
            code: 'not_found',
            message: `tripId=${tripId} is not in shiftId=${shiftId}`,
          })
        : error,
    refetch,
  };
}
