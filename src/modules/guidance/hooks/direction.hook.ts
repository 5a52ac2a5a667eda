import { useAppSelector } from '../../../core';
import { selectProgress } from '../store/guidance.selector';
import { getDirection, type Direction } from '../utils/direction.util';
import type { TripRoute } from '../utils/trip-route.util';

/** Re-renders its component on every fix. */
export function useDirection({ geometry, version }: TripRoute): Direction {
  return getDirection(
    geometry,
    version.maneuvers,
    useAppSelector(selectProgress),
  );
}
