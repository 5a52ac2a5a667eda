import { replaceEqualDeep } from '@tanstack/react-query';

import {
  createWritesSelector,
  observeQuery,
  selectServerConfig,
  type AppServices,
  type Schemas,
  type SessionTask,
} from '../../../core';
import type { Unsubscribe } from '../../../platform';
import {
  buildNextShiftQuery,
  buildTodayQuery,
  shiftKeys,
} from '../repositories/shift.repository';
import {
  SHIFT_WRITE_KINDS,
  type Schedule,
  type Shift,
  type ShiftWrite,
} from '../shift.interface';
import { applyWrites } from '../utils/apply-writes.util';
import { buildSchedule } from '../utils/schedule.util';

export const selectShiftWrites = createWritesSelector(...SHIFT_WRITE_KINDS);

const resultsByShift = new WeakMap<
  Shift,
  { writes: ShiftWrite[]; result: Shift }
>();

/** `applyWrites`, memoized. Parts that a new write leaves unchanged keep their identity. */
export function getAppliedShift(shift: Shift, writes: ShiftWrite[]): Shift {
  const previous = resultsByShift.get(shift);
  if (previous?.writes === writes) {
    return previous.result;
  }
  const result = replaceEqualDeep(
    previous?.result ?? shift,
    applyWrites(shift, writes),
  );
  resultsByShift.set(shift, { writes, result });
  return result;
}

function getToday({
  queryClient,
}: AppServices): Schemas['TodayResponse'] | undefined {
  return queryClient.getQueryData(shiftKeys.today);
}

/** The shifts that can be driven offline, in order, with the queued writes applied. */
export function getCachedShifts(services: AppServices): Shift[] {
  const today = getToday(services);
  const nextId = today?.upcomingShifts[0]?.id;
  const nextShift = nextId
    ? services.queryClient.getQueryData<Shift>(shiftKeys.getNext(nextId))
    : undefined;
  const writes = selectShiftWrites(services.store.getState());
  return [today?.shift, nextShift].flatMap(shift =>
    shift ? [getAppliedShift(shift, writes)] : [],
  );
}

/** Undefined until the driver's shifts have loaded once on this phone. */
export function getSchedule(services: AppServices): Schedule | undefined {
  const today = getToday(services);
  return (
    today &&
    buildSchedule(
      today,
      getCachedShifts(services),
      selectServerConfig(services.store.getState()),
      services.clock.getNowMs(),
    )
  );
}

export function getCurrentShift(services: AppServices): Shift | null {
  return getSchedule(services)?.currentShift ?? null;
}

/** Calls `listener` whenever the cached shifts may have changed. */
export function subscribeToShiftData(
  { queryClient, store }: AppServices,
  listener: () => void,
): Unsubscribe {
  const stopStore = store.subscribe(listener);
  const stopCache = queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.query.queryKey[0] === 'shifts') {
      listener();
    }
  });
  return () => {
    stopStore();
    stopCache();
  };
}

/** Calls `listener` now, and again whenever the current shift changes. */
export function subscribeToCurrentShift(
  services: AppServices,
  listener: (shift: Shift | null) => void,
): Unsubscribe {
  let lastShift: Shift | null | undefined;
  function notifyListener(): void {
    const shift = getCurrentShift(services);
    if (shift !== lastShift) {
      lastShift = shift;
      listener(shift);
    }
  }
  const unsubscribe = subscribeToShiftData(services, notifyListener);
  notifyListener();
  return unsubscribe;
}

/** Keeps the current and the next shift fetched and stored, whichever screen is open. */
export const cacheShifts: SessionTask = services => {
  const { queryClient } = services;
  let nextId: string | undefined;
  let stopNext: Unsubscribe | undefined;
  const stopToday = observeQuery(
    queryClient,
    buildTodayQuery(services),
    ({ upcomingShifts: [nextShift] }) => {
      if (nextShift?.id !== nextId) {
        nextId = nextShift?.id;
        stopNext?.();
        stopNext =
          nextShift &&
          observeQuery(
            queryClient,
            buildNextShiftQuery(services, nextShift.id),
          );
      }
    },
  );
  return () => {
    stopToday();
    stopNext?.();
  };
};
