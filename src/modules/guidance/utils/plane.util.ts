import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinate } from '../../../platform';

/**
 * Meters east (`x`) and north (`y`) in an azimuthal equidistant projection of WGS84. Within 50 km
 * of the origin, a distance in this plane is within 0.001% of the geodesic distance.
 */
export interface PlanePoint {
  x: number;
  y: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectToPlane(
  origin: Coordinate,
  coordinate: Coordinate,
): PlanePoint {
  const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(
    origin.lat,
    origin.lng,
    coordinate.lat,
    coordinate.lng,
  );
  const azimuth = azi1 * RADIANS_PER_DEGREE;
  return { x: s12 * Math.sin(azimuth), y: s12 * Math.cos(azimuth) };
}

export function projectToCoordinate(
  origin: Coordinate,
  point: PlanePoint,
): Coordinate {
  const center = { x: 0, y: 0 };
  const { lat2 = origin.lat, lon2 = origin.lng } = Geodesic.WGS84.Direct(
    origin.lat,
    origin.lng,
    calculateHeading(center, point),
    calculateDistance(center, point),
  );
  return { lat: lat2, lng: lon2 };
}

export function calculateDistance(start: PlanePoint, end: PlanePoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Degrees clockwise from north, in [0, 360). */
export function calculateHeading(start: PlanePoint, end: PlanePoint): number {
  const degrees =
    Math.atan2(end.x - start.x, end.y - start.y) / RADIANS_PER_DEGREE;
  return (degrees + 360) % 360;
}

export function interpolatePoint(
  start: PlanePoint,
  end: PlanePoint,
  fraction: number,
): PlanePoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** The foot of the perpendicular from `point`: 0 at `start`, 1 at `end`, not clamped. */
function calculateFootFraction(
  start: PlanePoint,
  end: PlanePoint,
  point: PlanePoint,
): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return 0;
  }
  return (
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    squaredLength
  );
}

export function projectOnSegment(
  start: PlanePoint,
  end: PlanePoint,
  point: PlanePoint,
): { fraction: number; offsetM: number } {
  const fraction = clampFraction(calculateFootFraction(start, end, point));
  const offsetM = calculateDistance(
    interpolatePoint(start, end, fraction),
    point,
  );
  return { fraction, offsetM };
}

/** The fraction of the segment at which it first comes within `radiusM` of `center`, or null. */
export function findCircleEntry(
  start: PlanePoint,
  end: PlanePoint,
  center: PlanePoint,
  radiusM: number,
): number | null {
  if (calculateDistance(start, center) <= radiusM) {
    return 0;
  }
  if (projectOnSegment(start, end, center).offsetM > radiusM) {
    return null;
  }
  const footFraction = calculateFootFraction(start, end, center);
  const footOffsetM = calculateDistance(
    interpolatePoint(start, end, footFraction),
    center,
  );
  const halfChordM = Math.sqrt(radiusM ** 2 - footOffsetM ** 2);
  return footFraction - halfChordM / calculateDistance(start, end);
}
