import {
  retryUntilResolved,
  selectServerConfig,
  type AppServices,
} from '../../../core';
import type { LocationFix, Unsubscribe } from '../../../platform';
import { guidanceActions } from '../store/guidance.slice';

/**
 * Starts background tracking. Usable fixes go to the store and then to `listener`, with their time
 * on the server's clock.
 */
export function startGps(
  services: AppServices,
  listener: (fix: LocationFix) => void,
): Unsubscribe {
  const { adapters, clock, i18n, store } = services;
  const controller = new AbortController();
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(
      () => store.dispatch(guidanceActions.clearFix('lost')),
      selectServerConfig(store.getState()).gpsTimeoutSec * 1000,
    );
  }

  const stopListening = adapters.location.onFix(phoneFix => {
    const state = store.getState();
    const nowMs = clock.getNowMs();
    const timestampMs = Math.min(clock.toServerMs(phoneFix.timestampMs), nowMs);
    const fix = { ...phoneFix, timestampMs };
    // A last fix from the future means that the clock was corrected, not that this fix is old.
    const lastFixMs = state.guidance.lastFix?.timestampMs ?? -Infinity;
    const isOutOfOrder = timestampMs < lastFixMs && lastFixMs <= nowMs;
    if (
      fix.accuracyM > selectServerConfig(state).maxFixAccuracyM ||
      isOutOfOrder
    ) {
      return;
    }
    restartTimeout();
    store.dispatch(guidanceActions.setFix(fix));
    listener(fix);
  });

  store.dispatch(guidanceActions.clearFix('searching'));
  restartTimeout();
  retryUntilResolved(
    () =>
      adapters.location.startTracking(
        i18n.t('notice', { ns: 'guidance', returnObjects: true }),
      ),
    controller.signal,
  );

  return () => {
    controller.abort();
    clearTimeout(timeoutTimer);
    stopListening();
    store.dispatch(guidanceActions.clearFix('off'));
    stopNativeTracking(services);
  };
}

export function stopNativeTracking({ adapters }: AppServices): void {
  // Fixes have no listener after a failed stop, and the next launch stops the service again.
  adapters.location.stopTracking().catch(() => {});
}
