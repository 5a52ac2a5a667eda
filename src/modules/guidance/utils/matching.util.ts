import type { PlaneFix, RouteProgress } from '../progress.interface';
import { calculateDistance, RADIANS_PER_DEGREE } from './plane.util';
import type { RouteGeometry } from './route-geometry.util';
import { getPointAt } from './route-line.util';
import { findIndexBeyond } from './search.util';
import { findProjections, type LineProjection } from './segment-grid.util';

/** How far GPS noise and the arrival radius can displace a position along the line. */
export const PROGRESS_TOLERANCE_M = 60;
const MAX_BUS_SPEED_MPS = 40;
const BASE_MATCH_RADIUS_M = 50;
/** The largest plausible ratio of road distance to straight distance between two fixes. */
const MAX_DETOUR_RATIO = 2;
const ADVANCE_ERROR_WEIGHT = 0.5;
const OPPOSITE_HEADING_COST_M = 40;
const MIN_HEADING_SPEED_MPS = 2;
const REJOIN_DISTANCE_M = 80;
const MAX_REJOIN_ERROR_RATIO = 0.4;

/** The stretch of the line that the bus covered since `startFix`. */
export interface LineMatch {
  startFix: PlaneFix | null;
  startM: number;
  endM: number;
}

function calculateMaxTravel(start: PlaneFix, end: PlaneFix): number {
  const elapsedSec = (end.timestampMs - start.timestampMs) / 1000;
  return MAX_BUS_SPEED_MPS * elapsedSec + PROGRESS_TOLERANCE_M;
}

export function isTravelPlausible(start: PlaneFix, end: PlaneFix): boolean {
  return calculateDistance(start, end) <= calculateMaxTravel(start, end);
}

export function isAdvancePlausible(
  advanceM: number,
  straightDistanceM: number,
): boolean {
  return (
    advanceM <= MAX_DETOUR_RATIO * straightDistanceM + PROGRESS_TOLERANCE_M
  );
}

/** The first stop that has no arrival and that the bus has not passed; `stops.length` if none. */
export function getNextStopIndex(
  route: RouteGeometry,
  progress: RouteProgress,
): number {
  const unpassedIndex = findIndexBeyond(
    route.stops,
    progress.distanceM - PROGRESS_TOLERANCE_M,
  );
  return Math.max(unpassedIndex, progress.arrivedStopIndex + 1);
}

export function getArrivedStopDistance(
  route: RouteGeometry,
  progress: RouteProgress,
): number {
  return route.stops[progress.arrivedStopIndex]?.distanceM ?? 0;
}

function findCandidates(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
): LineProjection[] {
  const { lengthM } = route.line;
  // Early in a loop, a bus on the loop's last stretch is still approaching the start.
  const isBeforeLoopStart = (projection: LineProjection) =>
    route.isLoop &&
    progress.distanceM + lengthM - projection.distanceM < lengthM / 4;
  const radiusM = BASE_MATCH_RADIUS_M + fix.accuracyM / 2;
  return findProjections(route.grid, fix, radiusM).filter(
    projection => !isBeforeLoopStart(projection),
  );
}

/** Lower for a projection that is near `fix`, agrees with the distance moved and with the heading. */
function calculateCost(
  projection: LineProjection,
  fix: PlaneFix,
  advanceErrorM: number,
): number {
  const headingError =
    fix.heading !== null && (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS
      ? (1 -
          Math.cos((fix.heading - projection.heading) * RADIANS_PER_DEGREE)) /
        2
      : 0;
  return (
    projection.offsetM +
    ADVANCE_ERROR_WEIGHT * advanceErrorM +
    OPPOSITE_HEADING_COST_M * headingError
  );
}

function selectLowestCost(
  options: { match: LineMatch; cost: number }[],
): LineMatch | null {
  return (
    options.sort((first, second) => first.cost - second.cost)[0]?.match ?? null
  );
}

/**
 * Matches `fix` between the current position and the stop after next, or as far as the bus can
 * have driven since its previous fix. The position never moves backward.
 */
export function matchAhead(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
): LineMatch | null {
  const { distanceM: startM, previousFix } = progress;
  const straightDistanceM = calculateDistance(
    getPointAt(route.line, startM),
    fix,
  );
  const stopAfterNext = route.stops[getNextStopIndex(route, progress) + 1];
  const windowEndM =
    (stopAfterNext?.distanceM ?? Infinity) + PROGRESS_TOLERANCE_M;
  const maxTravelM =
    previousFix !== null && progress.unmatchedFixCount === 0
      ? calculateMaxTravel(previousFix, fix)
      : 0;

  return selectLowestCost(
    findCandidates(route, progress, fix).flatMap(projection => {
      const advanceM = projection.distanceM - startM;
      const isReachable =
        advanceM <= maxTravelM &&
        isAdvancePlausible(advanceM, straightDistanceM);
      if (
        advanceM < -PROGRESS_TOLERANCE_M ||
        (projection.distanceM > windowEndM && !isReachable)
      ) {
        return [];
      }
      const endM = Math.max(startM, projection.distanceM);
      return {
        match: { startFix: previousFix, startM, endM },
        cost: calculateCost(
          projection,
          fix,
          Math.abs(advanceM - straightDistanceM),
        ),
      };
    }),
  );
}

/**
 * Matches `fix` anywhere after the last arrival, once the bus has followed the line in its direction
 * since `progress.rejoinFix`. Crossing the line, or one bad fix, therefore matches nothing.
 */
export function matchRejoin(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
): LineMatch | null {
  const { rejoinFix } = progress;
  if (rejoinFix === null || !isTravelPlausible(rejoinFix, fix)) {
    return null;
  }
  const straightDistanceM = calculateDistance(rejoinFix, fix);
  if (straightDistanceM < REJOIN_DISTANCE_M) {
    return null;
  }
  const minDistanceM = Math.min(
    progress.distanceM,
    getArrivedStopDistance(route, progress),
  );
  const startProjections = findCandidates(route, progress, rejoinFix);
  const endProjections = findCandidates(route, progress, fix).filter(
    end => end.distanceM >= minDistanceM,
  );

  return selectLowestCost(
    startProjections.flatMap(start =>
      endProjections.flatMap(end => {
        const advanceErrorM = Math.abs(
          end.distanceM - start.distanceM - straightDistanceM,
        );
        if (advanceErrorM > MAX_REJOIN_ERROR_RATIO * straightDistanceM) {
          return [];
        }
        // Where the line uses one road twice, the earlier pass skips fewer stops.
        const skippedFraction = end.distanceM / route.line.lengthM;
        return {
          match: {
            startFix: rejoinFix,
            startM: start.distanceM,
            endM: end.distanceM,
          },
          cost:
            calculateCost(end, fix, advanceErrorM) +
            skippedFraction * BASE_MATCH_RADIUS_M,
        };
      }),
    ),
  );
}

/** The value of `rejoinFix` after the unmatched `fix`. */
export function selectRejoinFix(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
): PlaneFix | null {
  if (findCandidates(route, progress, fix).length === 0) {
    return null;
  }
  const { rejoinFix } = progress;
  const isUndecided =
    rejoinFix !== null && calculateDistance(rejoinFix, fix) < REJOIN_DISTANCE_M;
  return isUndecided ? rejoinFix : fix;
}
