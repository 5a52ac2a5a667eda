import type { BoardEntry, BoardRoute } from '../board.interface';

const BUNCHING_GAP_SEC = 120;

export interface BusOnRoute {
  entry: BoardEntry;
  distanceM: number;
  /** Driving time to the bus ahead at the route's planned pace. Null when it is unknown. */
  gapSec: number | null;
  isBunched: boolean;
}

export interface RouteGroup {
  route: BoardRoute;
  entries: BoardEntry[];
  /** The buses whose position along the route is known, from the first stop to the last. */
  buses: BusOnRoute[];
  isBunched: boolean;
}

export function buildRouteGroup(
  route: BoardRoute,
  entries: BoardEntry[],
): RouteGroup {
  const positions = entries
    .flatMap(entry =>
      entry.tripStatus === 'running' && entry.routeDistanceM !== null
        ? [{ entry, distanceM: entry.routeDistanceM }]
        : [],
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  const secPerMeter = route.runTimeSec / route.lengthM;
  const buses = positions.map((position, index): BusOnRoute => {
    const ahead = positions[index + 1];
    // A bus without a signal is no longer where it was last seen.
    if (
      !ahead ||
      [position, ahead].some(bus => bus.entry.status === 'noSignal')
    ) {
      return { ...position, gapSec: null, isBunched: false };
    }
    const gapSec = (ahead.distanceM - position.distanceM) * secPerMeter;
    return { ...position, gapSec, isBunched: gapSec < BUNCHING_GAP_SEC };
  });
  return { route, entries, buses, isBunched: buses.some(bus => bus.isBunched) };
}

/** One group per route that has a bus in `entries`, in the order of `routes`. */
export function groupByRoute(
  routes: BoardRoute[],
  entries: BoardEntry[],
): RouteGroup[] {
  const entriesByRouteId = new Map<string, BoardEntry[]>(
    routes.map(route => [route.id, []]),
  );
  entries.forEach(entry => entriesByRouteId.get(entry.routeId)?.push(entry));
  return routes
    .map(route => buildRouteGroup(route, entriesByRouteId.get(route.id) ?? []))
    .filter(group => group.entries.length > 0);
}
