import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinate } from '../../../platform';

const NEARBY_RADIUS_M = 400;

/** The stop that is closest to `position`, if one is close enough to describe it. */
export function findNearbyStop<Stop extends Coordinate>(
  stops: Stop[],
  position: Coordinate,
): Stop | undefined {
  const distancesM = stops.map(
    ({ lat, lng }) =>
      Geodesic.WGS84.Inverse(position.lat, position.lng, lat, lng).s12 ??
      Infinity,
  );
  return stops[distancesM.indexOf(Math.min(NEARBY_RADIUS_M, ...distancesM))];
}
