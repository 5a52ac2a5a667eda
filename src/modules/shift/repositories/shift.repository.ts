import { queryOptions } from '@tanstack/react-query';

import {
  ApiError,
  createWritesSelector,
  type AppServices,
  type QueryMeta,
  type Schemas,
} from '../../../core';
import { SHIFT_WRITE_KINDS, type Shift } from '../shift.interface';

const NEXT_SHIFT_POLL_INTERVAL_MS = 15 * 60_000;

const SHIFT_META: QueryMeta = {
  events: ['shift:updated'],
  writeKinds: [...SHIFT_WRITE_KINDS],
};

export const shiftKeys = {
  today: ['shifts', 'today'] as const,
  getNext: (shiftId: string) => ['shifts', 'next', shiftId] as const,
  getDetail: (shiftId: string) => ['shifts', 'detail', shiftId] as const,
};

const selectShiftStarts = createWritesSelector('shift.start');

async function fetchToday(
  services: AppServices,
): Promise<Schemas['TodayResponse']> {
  const { api, queue, queryClient, store } = services;
  const isStartWaiting = (): boolean =>
    selectShiftStarts(store.getState()).some(item => item.status === 'waiting');
  // Until an offline start has synced, the server may call the shift missed and leave it out.
  if (isStartWaiting() && queryClient.getQueryData(shiftKeys.today)) {
    await queue.flushQueue();
    if (isStartWaiting()) {
      const message = 'A write of kind=shift.start is still waiting';
      throw new ApiError(null, { code: 'offline', message });
    }
  }
  return api.get('/shifts/today');
}

function fetchShift({ api }: AppServices, shiftId: string): Promise<Shift> {
  return api.get('/shifts/{shift_id}', { path: { shift_id: shiftId } });
}

export function buildTodayQuery(services: AppServices) {
  return queryOptions({
    queryKey: shiftKeys.today,
    queryFn: () => fetchToday(services),
    meta: { ...SHIFT_META, isPersisted: true },
  });
}

/** The first upcoming shift, stored so that it can follow a shift that ends offline. */
export function buildNextShiftQuery(services: AppServices, shiftId: string) {
  return queryOptions({
    queryKey: shiftKeys.getNext(shiftId),
    queryFn: () => fetchShift(services, shiftId),
    refetchInterval: NEXT_SHIFT_POLL_INTERVAL_MS,
    meta: { events: SHIFT_META.events, isPersisted: true },
  });
}

export function buildShiftQuery(services: AppServices, shiftId: string) {
  return queryOptions({
    queryKey: shiftKeys.getDetail(shiftId),
    queryFn: () => fetchShift(services, shiftId),
    meta: SHIFT_META,
  });
}
