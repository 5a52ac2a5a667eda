import { useQuery } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';

import {
  useAppSelector,
  useNowMs,
  useServices,
  type AppServices,
} from '../../../core';
import type { QueryState } from '../../../shared';
import {
  buildShiftQuery,
  buildTodayQuery,
  shiftKeys,
} from '../repositories/shift.repository';
import {
  getAppliedShift,
  getCachedShifts,
  getCurrentShift,
  getSchedule,
  selectShiftWrites,
  subscribeToShiftData,
} from '../services/schedule.service';
import type { Schedule, Shift } from '../shift.interface';

/** `getValue` must return the same reference for as long as the data is unchanged. */
function useShiftData<Value>(
  getValue: (services: AppServices) => Value,
): Value {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToShiftData(services, listener),
    [services],
  );
  return useSyncExternalStore(subscribe, () => getValue(services));
}

/** The driver's current shift with queued writes applied. Null for a dispatcher. */
export function useCurrentShift(): Shift | null {
  return useShiftData(getCurrentShift);
}

export function useSchedule(): QueryState<Schedule> {
  const services = useServices();
  const { data, error, refetch } = useQuery(buildTodayQuery(services));
  // The schedule also changes with a queued write, the next shift's data and the time.
  useShiftData(() => getCachedShifts(services)[0]);
  useShiftData(() => getCachedShifts(services)[1]);
  useNowMs();
  return { data: data && getSchedule(services), error, refetch };
}

/** Any shift that the user may read, with queued writes applied. */
export function useShift(shiftId: string): QueryState<Shift> {
  const services = useServices();
  const writes = useAppSelector(selectShiftWrites);
  const cachedShift = useShiftData(() =>
    getCachedShifts(services).find(shift => shift.id === shiftId),
  );
  const { data, error, refetch } = useQuery({
    ...buildShiftQuery(services, shiftId),
    enabled: !cachedShift,
  });
  const shift = cachedShift ?? (data && getAppliedShift(data, writes));

  // A shift that closes leaves the cache. It stays on screen until its own query answers.
  const [lastShift, setLastShift] = useState(shift);
  if (shift && shift !== lastShift) {
    setLastShift(shift);
  }
  return {
    data: shift ?? (lastShift?.id === shiftId ? lastShift : undefined),
    error,
    refetch: cachedShift
      ? () => services.queryClient.refetchQueries({ queryKey: shiftKeys.today })
      : refetch,
  };
}
