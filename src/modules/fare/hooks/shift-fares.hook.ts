import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  createWritesSelector,
  useAppSelector,
  useServices,
} from '../../../core';
import type { QueryState } from '../../../shared';
import { useShift } from '../../shift';
import type { FareView } from '../fare.interface';
import { buildShiftFaresQuery } from '../repositories/fare.repository';
import { applyFareWrites } from '../utils/fares.util';

const selectFareWrites = createWritesSelector('fare.create', 'fare.void');

/** The shift's fares with the queued ones applied, newest first. */
export function useShiftFares(shiftId: string): QueryState<FareView[]> {
  const shiftQuery = useShift(shiftId);
  const faresQuery = useQuery(buildShiftFaresQuery(useServices(), shiftId));
  const writes = useAppSelector(selectFareWrites);
  const trips = shiftQuery.data?.trips;
  // Offline with nothing cached, the fares that wait on this phone must still show.
  const serverFares = faresQuery.data;
  const hasOnlyQueuedFares =
    faresQuery.errorUpdateCount > 0 && writes.length > 0;
  const data = useMemo(
    () =>
      trips && (serverFares || hasOnlyQueuedFares)
        ? applyFareWrites(
            serverFares ?? [],
            writes,
            trips.map(trip => trip.id),
          )
        : undefined,
    [trips, serverFares, hasOnlyQueuedFares, writes],
  );
  return {
    data,
    error: faresQuery.error ?? shiftQuery.error,
    refetch: () => Promise.all([faresQuery.refetch(), shiftQuery.refetch()]),
  };
}
