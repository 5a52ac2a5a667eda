import type { Schemas } from '../../../core';
import type { Coordinate } from '../../../platform';
import type { RouteProgress } from '../progress.interface';
import { getNextStopIndex } from './matching.util';
import {
  calculateDistance,
  calculateHeading,
  projectToCoordinate,
  type PlanePoint,
} from './plane.util';
import { isOffLine } from './progress.util';
import type { RouteGeometry } from './route-geometry.util';
import { getPointAt } from './route-line.util';
import { findIndexBeyond } from './search.util';

export type Maneuver = Schemas['Maneuver'];

/** A maneuver stays current this far past its point, while the bus is still turning. */
const MANEUVER_EXIT_M = 10;
const MAX_FOLLOWING_MANEUVER_GAP_M = 120;
const RETURN_SEARCH_LENGTH_M = 2000;
const RETURN_SEARCH_STEP_M = 25;

/** A point that the bus has to reach by its own way. `distanceM` is the straight distance. */
interface StraightTarget {
  target: Coordinate;
  heading: number;
  distanceM: number;
}

/** What the driver should do next. */
export type Direction =
  | {
      kind: 'maneuver';
      maneuver: Maneuver;
      followingManeuver: Maneuver | null;
      distanceM: number;
    }
  | { kind: 'continue'; stopIndex: number; distanceM: number }
  | ({ kind: 'headToStop'; stopIndex: number } & StraightTarget)
  | ({ kind: 'returnToRoute' } & StraightTarget)
  | { kind: 'finished' };

function buildStraightTarget(
  route: RouteGeometry,
  start: PlanePoint,
  end: PlanePoint,
): StraightTarget {
  return {
    target: projectToCoordinate(route.line.origin, end),
    heading: calculateHeading(start, end),
    distanceM: calculateDistance(start, end),
  };
}

/** The nearest point on the stretch of the line after `startM`. */
function findReturnPoint(
  route: RouteGeometry,
  startM: number,
  position: PlanePoint,
): PlanePoint {
  let nearestPoint = getPointAt(route.line, startM);
  for (
    let offsetM = 0;
    offsetM <= RETURN_SEARCH_LENGTH_M;
    offsetM += RETURN_SEARCH_STEP_M
  ) {
    const point = getPointAt(route.line, startM + offsetM);
    if (
      calculateDistance(position, point) <
      calculateDistance(position, nearestPoint)
    ) {
      nearestPoint = point;
    }
  }
  return nearestPoint;
}

export function getDirection(
  route: RouteGeometry,
  maneuvers: Maneuver[],
  progress: RouteProgress,
): Direction {
  const stopIndex = getNextStopIndex(route, progress);
  const stop = route.stops[stopIndex];
  if (stop === undefined) {
    return { kind: 'finished' };
  }
  const position =
    progress.previousFix ?? getPointAt(route.line, progress.distanceM);
  if (route.isLineApproximate || (isOffLine(progress) && stopIndex === 0)) {
    return {
      kind: 'headToStop',
      stopIndex,
      ...buildStraightTarget(route, position, stop.point),
    };
  }
  if (isOffLine(progress)) {
    const returnPoint = findReturnPoint(route, progress.distanceM, position);
    return {
      kind: 'returnToRoute',
      ...buildStraightTarget(route, position, returnPoint),
    };
  }

  const maneuverIndex = findIndexBeyond(
    maneuvers,
    progress.distanceM - MANEUVER_EXIT_M,
  );
  const [maneuver, secondManeuver] = maneuvers.slice(
    maneuverIndex,
    maneuverIndex + 2,
  );
  if (maneuver === undefined) {
    return {
      kind: 'continue',
      stopIndex,
      distanceM: Math.max(0, stop.distanceM - progress.distanceM),
    };
  }
  const isSecondClose =
    secondManeuver !== undefined &&
    secondManeuver.distanceM - maneuver.distanceM <=
      MAX_FOLLOWING_MANEUVER_GAP_M;
  return {
    kind: 'maneuver',
    maneuver,
    followingManeuver: isSecondClose ? secondManeuver : null,
    distanceM: Math.max(0, maneuver.distanceM - progress.distanceM),
  };
}
