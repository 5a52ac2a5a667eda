import type {
  Coordinate,
  LocationAdapter,
  LocationFix,
} from '../../src/platform';
import { createEmitter } from './emitter';

const FIX_INTERVAL_MS = 1_000;

export type FakePosition = Coordinate & Partial<LocationFix>;

export interface FakeLocation extends LocationAdapter {
  isTracking(): boolean;
  /** Reported at once and then every second while tracking. Null means no GPS signal. */
  setPosition(position: FakePosition | null): void;
}

export function createFakeLocation(isPermitted: () => boolean): FakeLocation {
  const fixes = createEmitter<LocationFix>();
  let position: FakePosition | null = null;
  let timer: ReturnType<typeof setInterval> | null = null;

  function buildFix(): LocationFix | null {
    const defaults = { accuracyM: 8, heading: null, speedMps: 0 };
    return position && isPermitted()
      ? { ...defaults, timestampMs: Date.now(), ...position }
      : null;
  }

  function emitFix(): void {
    const fix = buildFix();
    if (fix && timer !== null) {
      fixes.emit(fix);
    }
  }

  return {
    onFix: fixes.subscribe,
    isTracking: () => timer !== null,
    async startTracking() {
      timer ??= setInterval(emitFix, FIX_INTERVAL_MS);
    },
    async stopTracking() {
      clearInterval(timer ?? undefined);
      timer = null;
    },
    async getCurrentFix() {
      const fix = buildFix();
      if (fix === null) {
        throw new Error('No position is set, or location is not permitted');
      }
      return fix;
    },
    setPosition(newPosition) {
      position = newPosition;
      emitFix();
    },
  };
}
