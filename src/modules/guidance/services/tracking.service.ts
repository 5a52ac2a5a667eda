import { observeQuery, type AppServices } from '../../../core';
import type { LocationFix, Unsubscribe } from '../../../platform';
import { buildPermissionQuery } from '../../../shared';
import { subscribeToCurrentShift, type Shift } from '../../shift';
import { guidanceActions } from '../store/guidance.slice';
import { startGps, stopNativeTracking } from './gps.service';
import { createLocationReporter } from './location-reporter.service';
import { startTripTracker, type TripTracker } from './trip-tracker.service';

/** A session task: GPS runs while a shift is active, and a tracker while one of its trips runs. */
export function trackShifts(services: AppServices): Unsubscribe {
  const { queryClient, store } = services;
  const reportFix = createLocationReporter(services);
  let activeShift: Shift | null = null;
  let isPermitted = false;
  let stopGps: Unsubscribe | null = null;
  let tracker: TripTracker | null = null;

  function handleFix(fix: LocationFix): void {
    tracker?.applyFix(fix);
    if (activeShift) {
      reportFix(activeShift, fix);
    }
  }

  function updateGps(): void {
    if (activeShift && isPermitted) {
      stopGps ??= startGps(services, handleFix);
    } else {
      stopGps?.();
      stopGps = null;
    }
  }

  function updateTracker(): void {
    const trip = activeShift?.trips.find(({ status }) => status === 'running');
    const version = activeShift?.routeVersions.find(
      ({ id }) => id === trip?.routeVersionId,
    );
    if (trip === undefined || version === undefined) {
      tracker = null;
      store.dispatch(guidanceActions.setTrackedTrip(null));
    } else if (
      tracker?.tripId === trip.id &&
      tracker.versionId === version.id
    ) {
      tracker.updateTrip(trip);
    } else {
      tracker = startTripTracker(services, trip, version);
    }
  }

  function setShift(shift: Shift | null): void {
    activeShift = shift?.status === 'active' ? shift : null;
    updateTracker();
    updateGps();
  }

  const stopObservingShift = subscribeToCurrentShift(services, setShift);
  const stopObservingPermission = observeQuery(
    queryClient,
    buildPermissionQuery(services, 'location'),
    status => {
      isPermitted = status === 'granted';
      updateGps();
    },
  );
  // The native service outlives the process, so it may still run for a shift that has ended.
  if (activeShift === null) {
    stopNativeTracking(services);
  }

  return () => {
    stopObservingShift();
    stopObservingPermission();
    setShift(null);
  };
}
