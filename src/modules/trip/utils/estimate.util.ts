import type { Schemas } from '../../../core';
import type { Trip } from '../../shift';

export type TripEstimate = Schemas['TripEstimate'];

/**
 * Estimates without the server: the running trip keeps its delay, and a later trip starts at its
 * planned time or when the one before it ends.
 */
export function estimateFromPlan(trips: Trip[], nowMs: number): TripEstimate[] {
  const estimates: TripEstimate[] = [];
  let availableAtMs = nowMs;
  for (const trip of trips) {
    if (trip.status !== 'running' && trip.status !== 'scheduled') {
      continue;
    }
    const plannedStartMs = Date.parse(trip.plannedStart);
    const delayMs = trip.actualStart
      ? trip.delaySec * 1000
      : Math.max(availableAtMs - plannedStartMs, 0);
    availableAtMs = Math.max(Date.parse(trip.plannedEnd) + delayMs, nowMs);
    estimates.push({
      tripId: trip.id,
      estimatedStart:
        trip.actualStart ?? new Date(plannedStartMs + delayMs).toISOString(),
      estimatedEnd: new Date(availableAtMs).toISOString(),
    });
  }
  return estimates;
}
