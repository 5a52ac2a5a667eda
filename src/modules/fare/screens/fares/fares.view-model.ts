import { useState } from 'react';

import { useScreenParams } from '../../../../shared';
import { useShift } from '../../../shift';
import type { FareView } from '../../fare.interface';
import { useShiftFares } from '../../hooks/shift-fares.hook';
import { summarizeFares } from '../../utils/fares.util';

export type FareFilter = 'all' | 'paid' | 'pending';

function matchesFilter(fare: FareView, filter: FareFilter): boolean {
  return (
    filter === 'all' ||
    (fare.voidReason === null &&
      (fare.status === 'pending') === (filter === 'pending'))
  );
}

export function useFaresViewModel() {
  const { shiftId, tripId } = useScreenParams<'Fares'>();
  const shift = useShift(shiftId).data;
  const query = useShiftFares(shiftId);
  const [filter, setFilter] = useState<FareFilter>('all');
  const [isAdding, setIsAdding] = useState(false);
  const [voiding, setVoiding] = useState<{ fare: FareView; isOpen: boolean }>();

  const trip = shift?.trips.find(({ id }) => id === tripId);
  const fares = query.data?.filter(fare => fare.tripId === tripId) ?? [];
  const isShiftActive = shift?.status === 'active';

  return {
    query,
    tripId,
    trip,
    routeVersion: shift?.routeVersions.find(
      ({ id }) => id === trip?.routeVersionId,
    ),
    summary: summarizeFares(fares),
    hasFares: fares.length > 0,
    filter,
    setFilter,
    getFares: (value: FareFilter) =>
      fares.filter(fare => matchesFilter(fare, value)),
    canAddFare: isShiftActive && Boolean(trip?.actualStart),
    isAdding,
    setIsAdding,
    canVoidFare: (fare: FareView) =>
      isShiftActive && fare.voidReason === null && fare.status !== 'settled',
    voiding,
    openVoidSheet: (fare: FareView) => setVoiding({ fare, isOpen: true }),
    closeVoidSheet: () => setVoiding(voiding && { ...voiding, isOpen: false }),
  };
}
