import type { Coordinate } from '../../../platform';
import { calculateGeodesicDistance } from '../../guidance';

const NEARBY_RADIUS_M = 400;

/** The stop that is closest to `position`, if one is close enough to describe it. */
export function findNearbyStop<Stop extends Coordinate>(
  stops: Stop[],
  position: Coordinate,
): Stop | undefined {
  const distancesM = stops.map(stop =>
    calculateGeodesicDistance(position, stop),
  );
  return stops[distancesM.indexOf(Math.min(NEARBY_RADIUS_M, ...distancesM))];
}
