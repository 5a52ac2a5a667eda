import type { QueueItem } from '../../../core';
import type {
  PassengerCount,
  Shift,
  ShiftWrite,
  Trip,
} from '../shift.interface';

// Every function here leaves a write out when the server's data already shows its effect.

export function calculateDelaySec(plannedAt: string, actualAt: string): number {
  return Math.round((Date.parse(actualAt) - Date.parse(plannedAt)) / 1000);
}

function calculateLoad(counts: PassengerCount[]): number {
  const balance = counts.reduce(
    (sum, { boarded, alighted }) => sum + boarded - alighted,
    0,
  );
  return Math.max(balance, 0);
}

function applyTripStart(trip: Trip, startedAt: string): Trip {
  if (trip.status !== 'scheduled') {
    return trip;
  }
  const delaySec = calculateDelaySec(trip.plannedStart, startedAt);
  return { ...trip, status: 'running', actualStart: startedAt, delaySec };
}

function applyTripEnd(trip: Trip, endedAt: string): Trip {
  return trip.status === 'running'
    ? { ...trip, status: 'completed', actualEnd: endedAt }
    : trip;
}

function applyArrival(trip: Trip, stopId: string, arrivedAt: string): Trip {
  const event = trip.stopEvents.find(item => item.stopId === stopId);
  if (event?.arrivedAt !== null) {
    return trip;
  }
  const isFurthest = trip.stopEvents.every(
    item => item.seq <= event.seq || item.arrivedAt === null,
  );
  return {
    ...trip,
    delaySec: isFurthest
      ? calculateDelaySec(event.plannedAt, arrivedAt)
      : trip.delaySec,
    stopEvents: trip.stopEvents.map(item =>
      item === event ? { ...event, arrivedAt } : item,
    ),
  };
}

function applyCounts(trip: Trip, writes: QueueItem<'trip.count'>[]): Trip {
  if (writes.length === 0) {
    return trip;
  }
  const storedIds = new Set(trip.counts.map(count => count.localId));
  const queuedCounts = writes
    .filter(({ body }) => !storedIds.has(body.localId))
    .map(({ body }) => ({
      ...body,
      id: body.localId,
      tripId: trip.id,
      replacesLocalId: body.replacesLocalId ?? null,
    }));
  const allCounts = [...trip.counts, ...queuedCounts];
  const replacedIds = new Set(allCounts.map(count => count.replacesLocalId));
  const counts = allCounts.filter(count => !replacedIds.has(count.localId));
  return { ...trip, counts, load: calculateLoad(counts) };
}

function applyTripWrite(trip: Trip, { kind, body }: ShiftWrite): Trip {
  switch (kind) {
    case 'trip.start':
      return applyTripStart(trip, body.recordedAt);
    case 'trip.end':
      return applyTripEnd(trip, body.recordedAt);
    case 'trip.arrival':
      return applyArrival(trip, body.stopId, body.recordedAt);
    default:
      return trip;
  }
}

function applyTripWrites(trip: Trip, writes: ShiftWrite[]): Trip {
  const tripWrites = writes.filter(write => write.targetId === trip.id);
  return applyCounts(
    tripWrites.reduce(applyTripWrite, trip),
    tripWrites.filter(write => write.kind === 'trip.count'),
  );
}

function applyShiftWrite(shift: Shift, { kind, body }: ShiftWrite): Shift {
  if (kind === 'shift.start' && shift.status === 'assigned') {
    return { ...shift, status: 'active', actualStart: body.recordedAt };
  }
  if (kind === 'shift.end' && shift.status === 'active') {
    return {
      ...shift,
      status: 'completed',
      actualEnd: body.recordedAt,
      endSource: 'driver',
      trips: shift.trips.map(trip =>
        trip.status === 'scheduled'
          ? { ...trip, status: 'cancelled' }
          : applyTripEnd(trip, body.recordedAt),
      ),
    };
  }
  return shift;
}

/** Returns `shift` as the server will have it once `writes` have synced. */
export function applyWrites(shift: Shift, writes: ShiftWrite[]): Shift {
  const trips = shift.trips.map(trip => applyTripWrites(trip, writes));
  return writes
    .filter(write => write.targetId === shift.id)
    .reduce(applyShiftWrite, { ...shift, trips });
}
