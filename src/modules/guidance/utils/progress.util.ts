import type { LocationFix } from '../../../platform';
import type {
  DetectedArrival,
  DetectionThresholds,
  PlaneFix,
  RouteProgress,
} from '../progress.interface';
import { detectArrivalsOffLine, detectArrivalsOnLine } from './arrival.util';
import {
  getArrivedStopDistance,
  isTravelPlausible,
  matchAhead,
  matchRejoin,
  selectRejoinFix,
} from './matching.util';
import { projectToPlane } from './plane.util';
import type { RouteGeometry } from './route-geometry.util';

export const INITIAL_PROGRESS: RouteProgress = {
  distanceM: 0,
  arrivedStopIndex: -1,
  previousFix: null,
  unmatchedFixCount: 0,
  rejoinFix: null,
};

interface ProgressUpdate {
  progress: RouteProgress;
  arrivals: DetectedArrival[];
}

function matchFix(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
  radiusM: number,
): ProgressUpdate | null {
  const match =
    matchAhead(route, progress, fix) ?? matchRejoin(route, progress, fix);
  if (match === null) {
    return null;
  }
  const arrivals = detectArrivalsOnLine(route, progress, match, fix, radiusM);
  const isSuddenJump =
    progress.unmatchedFixCount === 0 &&
    progress.previousFix !== null &&
    !isTravelPlausible(progress.previousFix, fix);
  // A single fix at a stop counts. Any other jump needs a second fix.
  if (isSuddenJump && arrivals.length === 0) {
    return null;
  }
  return {
    arrivals,
    progress: {
      distanceM: match.endM,
      arrivedStopIndex: arrivals.at(-1)?.stopIndex ?? progress.arrivedStopIndex,
      previousFix: fix,
      unmatchedFixCount: 0,
      rejoinFix: null,
    },
  };
}

function applyUnmatchedFix(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: PlaneFix,
  radiusM: number,
): ProgressUpdate {
  const arrivals = detectArrivalsOffLine(route, progress, fix, radiusM);
  const rejoinFix = selectRejoinFix(route, progress, fix);
  // In a terminal with many lanes the position can be on the wrong pass of the line. Such a bus is
  // not off the route, unless it then fails to rejoin.
  const isRejoinPending =
    progress.distanceM > 0 &&
    rejoinFix !== null &&
    rejoinFix === progress.rejoinFix;
  const unmatchedProgress = {
    ...progress,
    arrivedStopIndex: arrivals.at(-1)?.stopIndex ?? progress.arrivedStopIndex,
    previousFix: fix,
    unmatchedFixCount: progress.unmatchedFixCount + (isRejoinPending ? 0 : 1),
    rejoinFix,
  };
  return {
    arrivals,
    progress:
      arrivals.length > 0
        ? moveToArrivedStop(route, unmatchedProgress)
        : unmatchedProgress,
  };
}

function moveToArrivedStop(
  route: RouteGeometry,
  progress: RouteProgress,
): RouteProgress {
  const distanceM = Math.max(
    progress.distanceM,
    getArrivedStopDistance(route, progress),
  );
  return { ...progress, distanceM };
}

/** The arrival detector: applies one fix. An inaccurate or out-of-order fix changes nothing. */
export function advanceProgress(
  route: RouteGeometry,
  progress: RouteProgress,
  fix: LocationFix,
  thresholds: DetectionThresholds,
): ProgressUpdate {
  const { lat, lng, ...measurements } = fix;
  const isOutOfOrder =
    fix.timestampMs < (progress.previousFix?.timestampMs ?? -Infinity);
  if (fix.accuracyM > thresholds.maxFixAccuracyM || isOutOfOrder) {
    return { progress, arrivals: [] };
  }
  const planeFix = {
    ...projectToPlane(route.line.origin, { lat, lng }),
    ...measurements,
  };
  return (
    matchFix(route, progress, planeFix, thresholds.arrivalRadiusM) ??
    applyUnmatchedFix(route, progress, planeFix, thresholds.arrivalRadiusM)
  );
}

/**
 * Applies an arrival that the detector did not produce, such as a tap on "Arrived at stop". It moves
 * the position only when GPS does not know better.
 */
export function applyRecordedArrival(
  route: RouteGeometry,
  progress: RouteProgress,
  arrival: DetectedArrival,
  thresholds: DetectionThresholds,
): RouteProgress {
  if (arrival.stopIndex <= progress.arrivedStopIndex) {
    return progress;
  }
  const fixAgeMs =
    arrival.timestampMs - (progress.previousFix?.timestampMs ?? -Infinity);
  const isPositionKnown =
    !isOffLine(progress) && fixAgeMs <= thresholds.gpsTimeoutSec * 1000;
  const arrivedProgress = { ...progress, arrivedStopIndex: arrival.stopIndex };
  return isPositionKnown
    ? arrivedProgress
    : moveToArrivedStop(route, arrivedProgress);
}

/** One unmatched fix may be an outlier; a second one confirms it. */
export function isOffLine(progress: RouteProgress): boolean {
  return progress.unmatchedFixCount >= 2;
}
