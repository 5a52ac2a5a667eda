import { AppRegistry, AppState } from 'react-native';
import BackgroundGeolocation, {
  type Config,
  type Location,
} from 'react-native-background-geolocation';

import type { LocationAdapter, LocationFix } from '../adapters.interface';

type Notice = Parameters<LocationAdapter['startTracking']>[0];

/** MainActivity.kt starts this task whenever the activity pauses. */
const KEEP_TIMERS_TASK = 'KeepTimersRunning';
const HEADLESS_TIMER_WINDOW_MS = 100;
const FIX_INTERVAL_MS = 1000;
const CURRENT_FIX_TIMEOUT_SEC = 10;
const CURRENT_FIX_MAX_AGE_MS = 30_000;

function buildConfig(notice: Notice | null): Config {
  return {
    geolocation: {
      desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
      activityType: BackgroundGeolocation.ActivityType.AutomotiveNavigation,
      // A bus that waits at a stop must keep reporting, or the app shows "No GPS".
      distanceFilter: 0,
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: false,
      locationUpdateInterval: FIX_INTERVAL_MS,
      fastestLocationUpdateInterval: FIX_INTERVAL_MS,
      // Tracking starts in the foreground, so it continues in the background with this permission.
      locationAuthorizationRequest: 'WhenInUse',
      disableLocationAuthorizationAlert: true,
      showsBackgroundLocationIndicator: true,
      // Arrival detection judges accuracy itself and needs unsmoothed positions.
      filter: {
        policy: BackgroundGeolocation.LocationFilterPolicy.PassThrough,
        useKalman: false,
      },
    },
    activity: {
      disableStopDetection: true,
      disableMotionActivityUpdates: true,
    },
    persistence: { persistMode: BackgroundGeolocation.PersistMode.None },
    app: {
      stopOnTerminate: false,
      enableHeadless: true,
      notification: {
        smallIcon: 'drawable/ic_notification',
        ...(notice && { ...notice, channelName: notice.title }),
      },
    },
  };
}

/** The library reports an unknown heading or speed as -1. */
function toKnownValue(value: number | undefined): number | null {
  return value === undefined || value < 0 ? null : value;
}

function toFix({ coords, timestamp }: Location): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: new Date(timestamp).getTime(),
    accuracyM: coords.accuracy,
    heading: toKnownValue(coords.heading),
    speedMps: toKnownValue(coords.speed),
  };
}

/** Registers headless tasks, so call it once, while the entry point loads. */
export function createLocationAdapter(): LocationAdapter {
  const fixListeners = new Set<(fix: LocationFix) => void>();
  const stopListeners: (() => void)[] = [];
  let activeNotice: Notice | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Serializes native calls: a stop that overtook a start would leave tracking on. */
  function applyTrackingState(): Promise<void> {
    const operation = lastOperation.then(async () => {
      const notice = activeNotice;
      await BackgroundGeolocation.ready(buildConfig(notice));
      if (notice) {
        await BackgroundGeolocation.start();
        await BackgroundGeolocation.changePace(true);
      } else {
        await BackgroundGeolocation.stop();
      }
    });
    lastOperation = Promise.allSettled([operation]);
    return operation;
  }

  function emitFix(location: Location): void {
    if (!location.sample) {
      const fix = toFix(location);
      fixListeners.forEach(listener => listener(fix));
    }
  }

  // A location error needs no handler: the app detects the absence of fixes.
  BackgroundGeolocation.onLocation(emitFix, () => {});

  // After Android destroys the activity, fixes arrive here instead of at onLocation.
  BackgroundGeolocation.registerHeadlessTask(async ({ name, params }) => {
    if (name === 'location') {
      emitFix(params as Location);
    }
    // In a process restarted without an activity, due timers fire only while this task runs.
    await new Promise<void>(resolve =>
      setTimeout(resolve, HEADLESS_TIMER_WINDOW_MS),
    );
  });

  // Android suspends JavaScript timers in the background unless a headless task is running.
  AppRegistry.registerHeadlessTask(KEEP_TIMERS_TASK, () => async () => {
    if (activeNotice) {
      await new Promise<void>(resolve => stopListeners.push(resolve));
    }
  });

  // A new activity receives onLocation events only after another call to ready().
  AppState.addEventListener('change', state => {
    if (state === 'active' && activeNotice) {
      // A rejection means no GPS or no permission, and the app detects both itself.
      applyTrackingState().catch(() => {});
    }
  });

  return {
    startTracking(notice) {
      activeNotice = notice;
      return applyTrackingState();
    },
    stopTracking() {
      activeNotice = null;
      stopListeners.splice(0).forEach(listener => listener());
      return applyTrackingState();
    },
    onFix(listener) {
      fixListeners.add(listener);
      return () => fixListeners.delete(listener);
    },
    async getCurrentFix() {
      await BackgroundGeolocation.ready(buildConfig(activeNotice));
      const location = await BackgroundGeolocation.getCurrentPosition({
        samples: 1,
        persist: false,
        timeout: CURRENT_FIX_TIMEOUT_SEC,
        maximumAge: CURRENT_FIX_MAX_AGE_MS,
      });
      return toFix(location);
    },
  };
}
