import { selectServerConfig, type AppState } from '../../../core';
import type { LocationFix } from '../../../platform';
import type { RouteProgress } from '../progress.interface';
import {
  getArrivedStopDistance,
  getNextStopIndex,
  PROGRESS_TOLERANCE_M,
} from '../utils/matching.util';
import { INITIAL_PROGRESS } from '../utils/progress.util';
import type { RouteGeometry } from '../utils/route-geometry.util';
import type { GuidanceState } from './guidance.slice';

const KMH_PER_MPS = 3.6;

/** Null outside a shift, without the permission, and once GPS is lost. */
export function selectLastFix(state: AppState): LocationFix | null {
  return state.guidance.lastFix;
}

export function selectGpsStatus(state: AppState): GuidanceState['gpsStatus'] {
  return state.guidance.gpsStatus;
}

export function selectIsBusMoving(state: AppState): boolean {
  const speedMps = selectLastFix(state)?.speedMps ?? 0;
  return (
    speedMps > 0 &&
    speedMps * KMH_PER_MPS > selectServerConfig(state).movingSpeedKmh
  );
}

/** The progress of the running trip. */
export function selectProgress(state: AppState): RouteProgress {
  return state.guidance.trackedTrip?.progress ?? INITIAL_PROGRESS;
}

/** Stays at the last stop, so that the driver can still record an arrival there. */
export function selectNextStopIndex(
  state: AppState,
  route: RouteGeometry,
): number {
  return Math.min(
    getNextStopIndex(route, selectProgress(state)),
    route.stops.length - 1,
  );
}

/** The stop that the bus has reached, until it leaves or the driver finishes counting. */
export function selectCurrentStopIndex(
  state: AppState,
  route: RouteGeometry,
): number | null {
  const progress = selectProgress(state);
  const { arrivedStopIndex } = progress;
  const isAtLastStop = arrivedStopIndex === route.stops.length - 1;
  const isCounting =
    arrivedStopIndex > state.tripProgress.completedStopIndex &&
    progress.distanceM <=
      getArrivedStopDistance(route, progress) + PROGRESS_TOLERANCE_M;
  return isAtLastStop || isCounting ? arrivedStopIndex : null;
}
