import { useQuery } from '@tanstack/react-query';

import { useCurrentUser, useNowMs, useServices } from '../../../../core';
import {
  useAppNavigation,
  useScreenParams,
  type QueryState,
} from '../../../../shared';
import { isShiftOpen, useShift, type Shift } from '../../../shift';
import { buildEstimatesQuery } from '../../repositories/trip.repository';
import { estimateFromPlan, type TripEstimate } from '../../utils/estimate.util';

interface ShiftDetailViewModel {
  query: QueryState<Shift>;
  findEstimate(tripId: string): TripEstimate | undefined;
  refreshShift(): Promise<unknown>;
  /** Undefined for a dispatcher: the Trip screen is the driver's. */
  openTrip: ((tripId: string) => void) | undefined;
  openSummary(): void;
}

export function useShiftDetailViewModel(): ShiftDetailViewModel {
  const { shiftId } = useScreenParams<'ShiftDetail'>();
  const navigation = useAppNavigation();
  const isDriver = useCurrentUser().role === 'driver';
  const nowMs = useNowMs();
  const query = useShift(shiftId);
  const isOpen = query.data !== undefined && isShiftOpen(query.data);
  const estimatesQuery = useQuery({
    ...buildEstimatesQuery(useServices(), shiftId),
    enabled: isOpen,
  });

  const plannedEstimates = estimateFromPlan(query.data?.trips ?? [], nowMs);
  const serverEstimates = estimatesQuery.isSuccess
    ? estimatesQuery.data.trips
    : [];
  // The server's estimates are behind while the end of a trip is waiting to sync.
  const estimates =
    serverEstimates[0]?.tripId === plannedEstimates[0]?.tripId
      ? serverEstimates
      : plannedEstimates;

  return {
    query,
    findEstimate: tripId => estimates.find(item => item.tripId === tripId),
    refreshShift: () =>
      Promise.all([query.refetch(), isOpen && estimatesQuery.refetch()]),
    openTrip: isDriver
      ? tripId => navigation.navigate('Trip', { tripId, shiftId })
      : undefined,
    openSummary: () =>
      navigation.navigate('ShiftSummary', { shiftId }, { pop: true }),
  };
}
