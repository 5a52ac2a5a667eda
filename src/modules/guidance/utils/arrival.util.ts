import type {
  DetectedArrival,
  PlaneFix,
  RouteProgress,
} from '../progress.interface';
import {
  getNextStopIndex,
  isAdvancePlausible,
  isTravelPlausible,
  PROGRESS_TOLERANCE_M,
  type LineMatch,
} from './matching.util';
import {
  calculateDistance,
  findCircleEntry,
  type PlanePoint,
} from './plane.util';
import type { RouteGeometry } from './route-geometry.util';
import { getPointAt } from './route-line.util';

/** When the path from `previousFix` to `fix` first came within `radiusM` of `stopPoint`, or null. */
function findEntryTime(
  previousFix: PlaneFix | null,
  fix: PlaneFix,
  stopPoint: PlanePoint,
  radiusM: number,
): number | null {
  // No bus drove the path to or from an outlier, so then only `fix` itself counts.
  const start =
    previousFix !== null && isTravelPlausible(previousFix, fix)
      ? previousFix
      : fix;
  const fraction = findCircleEntry(start, fix, stopPoint, radiusM);
  if (fraction === null) {
    return null;
  }
  return Math.round(
    start.timestampMs + (fix.timestampMs - start.timestampMs) * fraction,
  );
}

/** Arrivals at the stops on the matched stretch of the line, in route order. */
export function detectArrivalsOnLine(
  route: RouteGeometry,
  progress: RouteProgress,
  match: LineMatch,
  fix: PlaneFix,
  radiusM: number,
): DetectedArrival[] {
  const arrivals: DetectedArrival[] = [];
  const firstIndex = getNextStopIndex(route, {
    ...progress,
    distanceM: match.startM,
  });
  for (let stopIndex = firstIndex; ; stopIndex += 1) {
    const stop = route.stops[stopIndex];
    if (
      stop === undefined ||
      stop.distanceM > match.endM + PROGRESS_TOLERANCE_M
    ) {
      return arrivals;
    }
    const entryTimeMs = findEntryTime(match.startFix, fix, stop.point, radiusM);
    if (entryTimeMs !== null) {
      const timestampMs = Math.max(
        entryTimeMs,
        arrivals.at(-1)?.timestampMs ?? 0,
      );
      arrivals.push({ stopIndex, timestampMs });
    } else if (stop.distanceM > match.endM) {
      // This stop can still be reached; an arrival at a later one would skip it.
      return arrivals;
    }
  }
}

/**
 * An arrival at one of the next two stops by a fix away from the line: the stop is in a bus station
 * that the line does not enter, or the bus left the line right after the stop.
 */
export function detectArrivalsOffLine(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
  radiusM: number,
): DetectedArrival[] {
  const linePoint = getPointAt(route.line, progress.distanceM);
  const nextStopIndex = getNextStopIndex(route, progress);
  for (const stopIndex of [nextStopIndex, nextStopIndex + 1]) {
    const stop = route.stops[stopIndex];
    // A stop across the street is near in a straight line but far along the route.
    if (
      stop &&
      isAdvancePlausible(
        stop.distanceM - progress.distanceM,
        calculateDistance(linePoint, stop.point),
      )
    ) {
      const timestampMs = findEntryTime(
        progress.previousFix,
        fix,
        stop.point,
        radiusM,
      );
      if (timestampMs !== null) {
        return [{ stopIndex, timestampMs }];
      }
    }
  }
  return [];
}
