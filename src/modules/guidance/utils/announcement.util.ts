import type { RouteProgress } from '../progress.interface';
import type { Direction, Maneuver } from './direction.util';
import { getNextStopIndex } from './matching.util';
import { isOffLine } from './progress.util';
import type { RouteGeometry } from './route-geometry.util';

/** An announcement is due at `leadTimeSec` before its point, and at `minDistanceM` at the latest. */
interface Lead {
  minDistanceM: number;
  leadTimeSec: number;
}

const PREPARE_LEAD: Lead = { minDistanceM: 250, leadTimeSec: 20 };
const EXECUTE_LEAD: Lead = { minDistanceM: 40, leadTimeSec: 5 };
const STOP_LEAD: Lead = { minDistanceM: 180, leadTimeSec: 14 };
/** Nearer than this to the turn, a preparation would run into the announcement of the turn. */
const MIN_PREPARE_DISTANCE_M = 120;

/** Each `key` is spoken once per trip. */
export type Announcement = { key: string } & (
  | { kind: 'prepare'; maneuver: Maneuver; distanceM: number }
  | { kind: 'execute'; maneuver: Maneuver; followingManeuver: Maneuver | null }
  | { kind: 'nextStop'; stopIndex: number }
  | { kind: 'hold'; untilMs: number }
  | { kind: 'offRoute' }
);

function isDue(
  lead: Lead,
  distanceM: number,
  progress: RouteProgress,
): boolean {
  const speedMps = progress.previousFix?.speedMps ?? 0;
  return distanceM <= Math.max(lead.minDistanceM, lead.leadTimeSec * speedMps);
}

function getDirectionAnnouncements(
  direction: Direction,
  progress: RouteProgress,
): Announcement[] {
  if (direction.kind === 'returnToRoute') {
    // The position is frozen while the bus is off the route, so each detour has one key.
    return [{ key: `offRoute:${progress.distanceM}`, kind: 'offRoute' }];
  }
  if (direction.kind !== 'maneuver') {
    return [];
  }
  const { maneuver, followingManeuver, distanceM } = direction;
  if (isDue(EXECUTE_LEAD, distanceM, progress)) {
    return [
      {
        key: `execute:${maneuver.distanceM}`,
        kind: 'execute',
        maneuver,
        followingManeuver,
      },
    ];
  }
  if (
    distanceM >= MIN_PREPARE_DISTANCE_M &&
    isDue(PREPARE_LEAD, distanceM, progress)
  ) {
    return [
      {
        key: `prepare:${maneuver.distanceM}`,
        kind: 'prepare',
        maneuver,
        distanceM,
      },
    ];
  }
  return [];
}

function getStopAnnouncements(
  route: RouteGeometry,
  direction: Direction,
  progress: RouteProgress,
): Announcement[] {
  const stopIndex = getNextStopIndex(route, progress);
  const stop = route.stops[stopIndex];
  if (
    stop === undefined ||
    (isOffLine(progress) && direction.kind !== 'headToStop')
  ) {
    return [];
  }
  const distanceM =
    direction.kind === 'headToStop'
      ? direction.distanceM
      : stop.distanceM - progress.distanceM;
  return isDue(STOP_LEAD, distanceM, progress)
    ? [{ key: `nextStop:${stopIndex}`, kind: 'nextStop', stopIndex }]
    : [];
}

/** The announcements that apply at this position, the most urgent first. */
export function getDueAnnouncements(
  route: RouteGeometry,
  direction: Direction,
  progress: RouteProgress,
): Announcement[] {
  return [
    ...getDirectionAnnouncements(direction, progress),
    ...getStopAnnouncements(route, direction, progress),
  ];
}
