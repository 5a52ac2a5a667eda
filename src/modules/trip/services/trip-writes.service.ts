import type { AppServices } from '../../../core';
import { enqueueOnce, getCachedShifts, type Trip } from '../../shift';
import type { StopCounts } from '../utils/trip.util';

// The server refuses a record with more.
const MAX_PASSENGERS_PER_COUNT = 999;

interface StopTarget {
  tripId: string;
  stopId: string;
}

export function findCachedTrip(
  services: AppServices,
  tripId: string,
): Trip | undefined {
  return getCachedShifts(services)
    .flatMap(shift => shift.trips)
    .find(trip => trip.id === tripId);
}

export function startTrip(services: AppServices, trip: Trip): Promise<void> {
  return enqueueOnce(services, {
    kind: 'trip.start',
    targetId: trip.id,
    body: { routeVersionId: trip.routeVersionId },
  });
}

export function endTrip(services: AppServices, trip: Trip): Promise<void> {
  return enqueueOnce(services, {
    kind: 'trip.end',
    targetId: trip.id,
    body: {},
  });
}

/** `recordedAt` is on the server's clock and defaults to now. */
export function recordArrival(
  services: AppServices,
  { tripId, ...body }: StopTarget & { recordedAt?: string },
): Promise<void> {
  return enqueueOnce(services, {
    kind: 'trip.arrival',
    targetId: tripId,
    body,
  });
}

/** One stepper tap. It edits the stop's unsent item, else replaces the stop's newest record. */
export async function adjustCount(
  services: AppServices,
  change: StopTarget & { field: keyof StopCounts; delta: number },
): Promise<void> {
  const { tripId, stopId, field, delta } = change;
  const mergeKey = `trip.count:${tripId}:${stopId}`;
  await services.queue.mergeWrite<'trip.count'>(mergeKey, unsentItem => {
    const newestCount = findCachedTrip(services, tripId)
      ?.counts.filter(count => count.stopId === stopId)
      .at(-1);
    const { boarded = 0, alighted = 0 } = unsentItem?.body ?? newestCount ?? {};
    const counts = { boarded, alighted };
    counts[field] = Math.min(
      Math.max(counts[field] + delta, 0),
      MAX_PASSENGERS_PER_COUNT,
    );
    const replacesLocalId = unsentItem
      ? unsentItem.body.replacesLocalId
      : newestCount?.localId;
    return {
      kind: 'trip.count',
      targetId: tripId,
      body: { stopId, ...counts, replacesLocalId },
    };
  });
}
