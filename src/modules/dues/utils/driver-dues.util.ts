import type { QueueItem, ServerConfig } from '../../../core';
import { toFils } from '../../../shared';
import type { Shift } from '../../shift';
import type { DriverDue, Due } from '../dues.interface';
import { isOverdueAge } from './age.util';

export type FareWrite = QueueItem<'fare.create' | 'fare.void'>;
type UnagedDue = Omit<DriverDue, 'ageMs' | 'isOverdue'>;

function collectVoidedIds(writes: FareWrite[]): Set<unknown> {
  return new Set(
    writes.flatMap(write =>
      write.kind === 'fare.void'
        ? [write.body.fareId ?? write.body.fareLocalId]
        : [],
    ),
  );
}

/** The post-paid fares in the queue that no queued write voids, oldest first. */
export function selectQueuedDues(
  writes: FareWrite[],
): QueueItem<'fare.create'>[] {
  const voidedIds = collectVoidedIds(writes);
  return writes.flatMap(write =>
    write.kind === 'fare.create' &&
    write.body.method === 'postpaid' &&
    !voidedIds.has(write.body.localId)
      ? [write]
      : [],
  );
}

function convertServerDue(due: Due, shift: Shift | null): UnagedDue {
  return {
    id: due.id,
    accountRef: due.accountRef,
    amountFils: toFils(due.amount),
    createdAt: due.createdAt,
    routeCode: due.routeCode,
    fleetNo: due.fleetNo,
    isOnCurrentBus: due.vehicleId === shift?.vehicleId,
    isOwn: due.localId !== null,
    isWaiting: false,
  };
}

function convertQueuedDue(
  { body, status }: QueueItem<'fare.create'>,
  shift: Shift | null,
): UnagedDue {
  return {
    id: body.localId,
    accountRef: body.accountRef ?? '',
    amountFils: toFils(body.amount),
    createdAt: body.recordedAt,
    routeCode: null,
    fleetNo: null,
    isOnCurrentBus: shift?.trips.some(({ id }) => id === body.tripId) ?? false,
    isOwn: true,
    isWaiting: status === 'waiting',
  };
}

interface DriverDuesInput {
  serverDues: Due[];
  writes: FareWrite[];
  shift: Shift | null;
  config: ServerConfig;
  nowMs: number;
}

/** The server's dues with the queued fares and voids applied, oldest first, aged by `nowMs`. */
export function buildDriverDues({
  serverDues,
  writes,
  shift,
  config,
  nowMs,
}: DriverDuesInput): DriverDue[] {
  const voidedIds = collectVoidedIds(writes);
  const syncedLocalIds = new Set(serverDues.map(due => due.localId));
  const dues = [
    ...serverDues
      .filter(due => !voidedIds.has(due.id) && !voidedIds.has(due.localId))
      .map(due => convertServerDue(due, shift)),
    ...selectQueuedDues(writes)
      .filter(write => !syncedLocalIds.has(write.body.localId))
      .map(write => convertQueuedDue(write, shift)),
  ];
  return (
    dues
      // The cache may still hold the dues of the previous shift's bus.
      .filter(due => due.isOwn || due.isOnCurrentBus)
      .map(due => {
        const ageMs = nowMs - Date.parse(due.createdAt);
        return { ...due, ageMs, isOverdue: isOverdueAge(ageMs, config) };
      })
      .sort((first, second) => second.ageMs - first.ageMs)
  );
}

export function sumDriverDues(dues: DriverDue[]): number {
  return dues.reduce((total, due) => total + due.amountFils, 0);
}
