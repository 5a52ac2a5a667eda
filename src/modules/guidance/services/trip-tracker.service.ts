import {
  selectServerConfig,
  type AppServices,
  type Schemas,
} from '../../../core';
import type { LocationFix } from '../../../platform';
import { showToast } from '../../../shared';
import type { Trip } from '../../shift';
import { recordArrival } from '../../trip';
import type { DetectedArrival, RouteProgress } from '../progress.interface';
import { selectProgress } from '../store/guidance.selector';
import { guidanceActions } from '../store/guidance.slice';
import {
  advanceProgress,
  applyRecordedArrival,
  INITIAL_PROGRESS,
} from '../utils/progress.util';
import { buildTripRoute } from '../utils/trip-route.util';
import { createAnnouncer } from './announcer.service';

type RouteVersion = Schemas['RouteVersionResponse'];

export interface TripTracker {
  tripId: string;
  versionId: string;
  /** Call whenever the trip changes, so that manual arrivals reach the detector. */
  updateTrip(trip: Trip): void;
  applyFix(fix: LocationFix): void;
}

/** Follows one running trip: keeps its progress in the store, records arrivals and speaks. */
export function startTripTracker(
  services: AppServices,
  startedTrip: Trip,
  version: RouteVersion,
): TripTracker {
  const { adapters, i18n, store } = services;
  const tripId = startedTrip.id;
  const announceProgress = createAnnouncer(services);
  const startedAtMs = Date.parse(
    startedTrip.actualStart ?? startedTrip.plannedStart,
  );
  let route = buildTripRoute(version, startedTrip);

  function setProgress(progress: RouteProgress): void {
    store.dispatch(guidanceActions.setTrackedTrip({ tripId, progress }));
  }

  function applyRecordedArrivals(progress: RouteProgress): RouteProgress {
    const config = selectServerConfig(store.getState());
    return route.stops.reduce(
      (result, { arrivedAtMs: timestampMs }, stopIndex) =>
        timestampMs === null
          ? result
          : applyRecordedArrival(
              route.geometry,
              result,
              { stopIndex, timestampMs },
              config,
            ),
      progress,
    );
  }

  async function storeArrival({
    stopIndex,
    timestampMs,
  }: DetectedArrival): Promise<void> {
    const stop = route.stops[stopIndex];
    if (stop === undefined) {
      return;
    }
    try {
      const recordedAt = new Date(
        Math.max(timestampMs, startedAtMs),
      ).toISOString();
      await recordArrival(services, { tripId, stopId: stop.id, recordedAt });
      adapters.haptics.trigger('success');
    } catch {
      showToast('danger', i18n.t('errors.storage_failed'));
      const { trackedTrip } = store.getState().guidance;
      // The stop becomes the next stop again, so a later fix or a tap can record it.
      if (
        trackedTrip?.tripId === tripId &&
        trackedTrip.progress.arrivedStopIndex === stopIndex
      ) {
        setProgress({
          ...trackedTrip.progress,
          arrivedStopIndex: stopIndex - 1,
        });
      }
    }
  }

  function applyFix(fix: LocationFix): void {
    const state = store.getState();
    const storedProgress = selectProgress(state);
    // Fixes arrive in order, so an earlier time means that the clock was corrected.
    const wasClockCorrected =
      fix.timestampMs < (storedProgress.previousFix?.timestampMs ?? 0);
    const { progress, arrivals } = advanceProgress(
      route.geometry,
      wasClockCorrected
        ? { ...storedProgress, previousFix: null, rejoinFix: null }
        : storedProgress,
      fix,
      selectServerConfig(state),
    );
    setProgress(progress);
    arrivals.forEach(storeArrival);
    announceProgress(route);
  }

  const { tripProgress } = store.getState();
  const distanceM = tripProgress.tripId === tripId ? tripProgress.distanceM : 0;
  setProgress(applyRecordedArrivals({ ...INITIAL_PROGRESS, distanceM }));

  return {
    tripId,
    versionId: version.id,
    applyFix,
    updateTrip(trip) {
      route = buildTripRoute(version, trip);
      setProgress(applyRecordedArrivals(selectProgress(store.getState())));
      announceProgress(route);
    },
  };
}
