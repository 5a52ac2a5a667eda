import { sessionActions } from '../session/session.slice';
import type { AppStore } from '../state.interface';

/** The server's time, estimated from the phone's clock and the persisted offset. */
export interface Clock {
  getNowMs(): number;
  toServerMs(phoneTimeMs: number): number;
  /** Takes the time that the server stamped on a response to a request sent at `sentAtMs`. */
  recordServerTime(serverTimeMs: number, sentAtMs: number): void;
}

export function createClock(store: AppStore): Clock {
  const toServerMs = (phoneTimeMs: number): number =>
    phoneTimeMs + store.getState().session.clockOffsetMs;

  return {
    toServerMs,
    getNowMs: () => toServerMs(Date.now()),
    recordServerTime(serverTimeMs, sentAtMs) {
      // The stamp was taken between sending and now. An offset that agrees with that stays.
      const nowMs = Date.now();
      if (
        serverTimeMs < toServerMs(sentAtMs) ||
        serverTimeMs > toServerMs(nowMs)
      ) {
        const midpointMs = Math.round((sentAtMs + nowMs) / 2);
        store.dispatch(
          sessionActions.setClockOffset(serverTimeMs - midpointMs),
        );
      }
    },
  };
}
