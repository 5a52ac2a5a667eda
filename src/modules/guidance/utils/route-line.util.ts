import { decode } from '@googlemaps/polyline-codec';

import type { Coordinate } from '../../../platform';
import {
  calculateDistance,
  calculateHeading,
  clampFraction,
  interpolatePoint,
  projectToCoordinate,
  projectToPlane,
  type PlanePoint,
} from './plane.util';
import { findIndexBeyond } from './search.util';

const HEADING_LOOKAHEAD_M = 15;

interface LineVertex {
  coordinate: Coordinate;
  point: PlanePoint;
  distanceM: number;
}

/** A decoded polyline. Every `distanceM` is measured along it from its first vertex. */
export interface RouteLine {
  origin: Coordinate;
  lengthM: number;
  vertices: LineVertex[];
}

export function decodeRouteLine(polyline: string): RouteLine {
  const coordinates = decode(polyline).map(([lat, lng]) => ({ lat, lng }));
  const [origin] = coordinates;
  if (origin === undefined) {
    throw new Error('polyline must contain at least one point');
  }
  let lengthM = 0;
  let previousPoint: PlanePoint = { x: 0, y: 0 };
  const vertices = coordinates.map(coordinate => {
    const point = projectToPlane(origin, coordinate);
    lengthM += calculateDistance(previousPoint, point);
    previousPoint = point;
    return { coordinate, point, distanceM: lengthM };
  });
  return { origin, lengthM, vertices };
}

/** `distanceM` is clamped to the ends of the line. */
export function getPointAt(line: RouteLine, distanceM: number): PlanePoint {
  const endIndex = findIndexBeyond(line.vertices, distanceM);
  const start = line.vertices[endIndex - 1];
  const end = line.vertices[endIndex];
  if (start === undefined || end === undefined) {
    return start?.point ?? { x: 0, y: 0 };
  }
  const fraction =
    (distanceM - start.distanceM) / (end.distanceM - start.distanceM);
  return interpolatePoint(start.point, end.point, clampFraction(fraction));
}

export function getCoordinateAt(
  line: RouteLine,
  distanceM: number,
): Coordinate {
  return projectToCoordinate(line.origin, getPointAt(line, distanceM));
}

export function getHeadingAt(line: RouteLine, distanceM: number): number {
  const startM = Math.min(distanceM, line.lengthM - HEADING_LOOKAHEAD_M);
  return calculateHeading(
    getPointAt(line, startM),
    getPointAt(line, startM + HEADING_LOOKAHEAD_M),
  );
}

export function sliceRouteLine(
  line: RouteLine,
  startM: number,
  endM: number,
): Coordinate[] {
  const innerVertices = line.vertices.slice(
    findIndexBeyond(line.vertices, startM),
    findIndexBeyond(line.vertices, endM),
  );
  return [
    getCoordinateAt(line, startM),
    ...innerVertices.map(vertex => vertex.coordinate),
    getCoordinateAt(line, endM),
  ];
}
