import { useCallback, useEffect, useState } from 'react';

const TILE_TIMEOUT_MS = 8_000;

/** The map reports no failure, so tiles that have not loaded in time count as unavailable. */
export function useMapAvailability(): {
  isMapUnavailable: boolean;
  markTilesLoaded(): void;
} {
  const [hasTiles, setHasTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return {
    isMapUnavailable: hasTimedOut && !hasTiles,
    markTilesLoaded: useCallback(() => setHasTiles(true), []),
  };
}
