import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Schemas } from '../../../core';
import type { TimedStop } from './estimate.util';
import { buildRouteGeometry, type RouteGeometry } from './route-geometry.util';

type RouteVersion = Schemas['RouteVersionResponse'];

export type TripStop = Schemas['StopResponse'] & TimedStop;

/** A trip joined with the route version that it runs on. */
export interface TripRoute {
  version: RouteVersion;
  geometry: RouteGeometry;
  stops: TripStop[];
}

// A route version keeps its identity across refetches and queued writes.
const getGeometry = weakMapMemoize(buildRouteGeometry);

export function buildTripRoute(
  version: RouteVersion,
  trip: Pick<Schemas['TripResponse'], 'plannedStart' | 'stopEvents'>,
): TripRoute {
  const eventsByStopId = new Map(
    trip.stopEvents.map(event => [event.stopId, event]),
  );
  const stops = version.stops.map(stop => {
    const { plannedAt = trip.plannedStart, arrivedAt } =
      eventsByStopId.get(stop.id) ?? {};
    return {
      ...stop,
      plannedAtMs: Date.parse(plannedAt),
      arrivedAtMs: arrivedAt ? Date.parse(arrivedAt) : null,
    };
  });
  return { version, geometry: getGeometry(version), stops };
}
