import { selectServerConfig, type AppServices } from '../../../core';
import type { LocationFix } from '../../../platform';
import type { Shift } from '../../shift';

/** Returns a function that takes every fix and sends `location:update` when one is due. */
export function createLocationReporter({
  realtime,
  store,
}: AppServices): (shift: Shift, fix: LocationFix) => void {
  let lastSentAtMs = -Infinity;
  let lastLegKey = '';

  return function reportFix({ trips }, fix) {
    const state = store.getState();
    const { trackedTrip } = state.guidance;
    // In a layover the position belongs to the trip ahead.
    const tripId =
      trackedTrip?.tripId ??
      (trips.find(trip => trip.status === 'scheduled') ?? trips.at(-1))?.id;
    const progress = trackedTrip?.progress;
    // The reply carries the prediction, which a new trip or an arrival makes obsolete.
    const legKey = `${tripId}:${progress?.arrivedStopIndex}`;
    const intervalMs =
      selectServerConfig(state).locationUpdateIntervalSec * 1000;
    const isDue =
      legKey !== lastLegKey ||
      Math.abs(fix.timestampMs - lastSentAtMs) >= intervalMs;
    if (tripId === undefined || !isDue) {
      return;
    }
    lastSentAtMs = fix.timestampMs;
    lastLegKey = legKey;
    realtime.emitEvent('location:update', {
      tripId,
      lat: fix.lat,
      lng: fix.lng,
      recordedAt: new Date(fix.timestampMs).toISOString(),
      routeDistanceM:
        progress?.unmatchedFixCount === 0 ? progress.distanceM : undefined,
      heading: fix.heading ?? undefined,
      speedMps: fix.speedMps ?? undefined,
      accuracyM: fix.accuracyM,
    });
  };
}
