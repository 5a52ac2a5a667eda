import type { Coordinate } from '../../../platform';
import {
  calculateDistance,
  projectToPlane,
  type PlanePoint,
} from './plane.util';
import { decodeRouteLine, getPointAt, type RouteLine } from './route-line.util';
import { buildSegmentGrid, type SegmentGrid } from './segment-grid.util';

const MAX_LOOP_GAP_M = 200;

/** The part of a route version that matching needs. */
export interface RouteShape {
  polyline: string;
  isLineApproximate: boolean;
  stops: (Coordinate & { distanceM: number })[];
}

export interface RouteGeometry {
  line: RouteLine;
  grid: SegmentGrid;
  stops: { point: PlanePoint; distanceM: number }[];
  isLoop: boolean;
  isLineApproximate: boolean;
}

export function buildRouteGeometry(route: RouteShape): RouteGeometry {
  const line = decodeRouteLine(route.polyline);
  const endGapM = calculateDistance(
    getPointAt(line, 0),
    getPointAt(line, line.lengthM),
  );
  return {
    line,
    grid: buildSegmentGrid(line),
    stops: route.stops.map(stop => ({
      point: projectToPlane(line.origin, stop),
      distanceM: stop.distanceM,
    })),
    isLoop: endGapM <= MAX_LOOP_GAP_M && endGapM < line.lengthM / 2,
    isLineApproximate: route.isLineApproximate,
  };
}
