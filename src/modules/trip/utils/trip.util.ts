import type { Schemas, ServerConfig } from '../../../core';
import { calculateDelaySec, type Shift, type Trip } from '../../shift';
import { classifyDelay } from './delay.util';

export type StopCounts = Record<'boarded' | 'alighted', number>;

interface TripTotals {
  passengerCount: number;
  /** Null before the first arrival. */
  onTimePercent: number | null;
}

function sumCounts(counts: StopCounts[]): StopCounts {
  return {
    boarded: counts.reduce((sum, count) => sum + count.boarded, 0),
    alighted: counts.reduce((sum, count) => sum + count.alighted, 0),
  };
}

export function getStopCounts(trip: Trip, stopId: string): StopCounts {
  return sumCounts(trip.counts.filter(count => count.stopId === stopId));
}

export function getTripStops(
  shift: Shift,
  trip: Trip,
): Schemas['StopResponse'][] {
  const version = shift.routeVersions.find(
    ({ id }) => id === trip.routeVersionId,
  );
  return version?.stops ?? [];
}

/** The running trip, else the next scheduled one. */
export function findOpenTrip(shift: Shift): Trip | undefined {
  return shift.trips.find(
    ({ status }) => status === 'running' || status === 'scheduled',
  );
}

/** The event after the furthest stop reached. Undefined once the last stop has been reached. */
export function findNextStopEvent(
  trip: Trip,
): Schemas['StopEventResponse'] | undefined {
  const lastArrival = trip.stopEvents.filter(event => event.arrivedAt).at(-1);
  return trip.stopEvents.find(event => event.seq > (lastArrival?.seq ?? 0));
}

export function summarizeTrips(
  trips: Trip[],
  config: ServerConfig,
): TripTotals {
  const delays = trips
    .flatMap(trip => trip.stopEvents)
    .flatMap(({ plannedAt, arrivedAt }) =>
      arrivedAt ? [calculateDelaySec(plannedAt, arrivedAt)] : [],
    );
  const onTimeCount = delays.filter(
    delaySec => classifyDelay(delaySec, config) === 'onTime',
  ).length;
  return {
    passengerCount: sumCounts(trips.flatMap(trip => trip.counts)).boarded,
    onTimePercent:
      delays.length > 0
        ? Math.round((onTimeCount / delays.length) * 100)
        : null,
  };
}
