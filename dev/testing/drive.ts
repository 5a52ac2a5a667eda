/** Synthetic routes and drives for tests and benchmarks. Points are meters east and north. */
import { encode } from '@googlemaps/polyline-codec';
import { randomLcg, randomNormal } from 'd3-random';

import type {
  DetectedArrival,
  DetectionThresholds,
  RouteProgress,
} from '../../src/modules/guidance/progress.interface';
import {
  projectToCoordinate,
  projectToPlane,
} from '../../src/modules/guidance/utils/plane.util';
import {
  advanceProgress,
  INITIAL_PROGRESS,
} from '../../src/modules/guidance/utils/progress.util';
import {
  buildRouteGeometry,
  type RouteGeometry,
  type RouteShape,
} from '../../src/modules/guidance/utils/route-geometry.util';
import {
  decodeRouteLine,
  getCoordinateAt,
  getHeadingAt,
  type RouteLine,
} from '../../src/modules/guidance/utils/route-line.util';
import type { Coordinate, LocationFix } from '../../src/platform';

export type Point = [eastM: number, northM: number];

export const THRESHOLDS: DetectionThresholds = {
  arrivalRadiusM: 40,
  maxFixAccuracyM: 100,
  gpsTimeoutSec: 30,
};
const ORIGIN = { lat: 25.07, lng: 55.14 };

export function convertToCoordinate([x, y]: Point): Coordinate {
  return projectToCoordinate(ORIGIN, { x, y });
}

export function encodePoints(points: Point[]): string {
  return encode(points.map(convertToCoordinate));
}

/** Each stop lies on the line, at one of `stopDistancesM`. */
export function buildRouteShape(
  points: Point[],
  stopDistancesM: number[],
): RouteShape {
  const polyline = encodePoints(points);
  const line = decodeRouteLine(polyline);
  const stops = stopDistancesM.map(distanceM => ({
    ...getCoordinateAt(line, distanceM),
    distanceM,
  }));
  return { polyline, stops, isLineApproximate: false };
}

export function buildRoute(
  points: Point[],
  stopDistancesM: number[],
): RouteGeometry {
  return buildRouteGeometry(buildRouteShape(points, stopDistancesM));
}

export function buildFix(
  point: Point,
  timeSec: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...convertToCoordinate(point),
    timestampMs: timeSec * 1000,
    accuracyM: 10,
    heading: null,
    speedMps: null,
    ...overrides,
  };
}

export interface DriveOptions {
  speedMps?: number;
  intervalSec?: number;
  /** Distances along the line at which the bus stands for `dwellSec`. */
  stopDistancesM?: number[];
  dwellSec?: number;
}

/** The exact fixes of a bus that drives all of `line`, from time 0. */
export function driveLine(
  line: RouteLine,
  options: DriveOptions = {},
): LocationFix[] {
  const {
    speedMps = 10,
    intervalSec = 1,
    stopDistancesM = [],
    dwellSec = 20,
  } = options;
  const samples: { distanceM: number; speedMps: number }[] = [];
  let distanceM = 0;
  for (const stopDistanceM of [...stopDistancesM, line.lengthM]) {
    for (; distanceM < stopDistanceM; distanceM += speedMps) {
      samples.push({ distanceM, speedMps });
    }
    distanceM = stopDistanceM;
    samples.push(
      ...Array.from({ length: dwellSec }, () => ({
        distanceM: stopDistanceM,
        speedMps: 0,
      })),
    );
  }
  return samples
    .map((sample, timeSec) => ({ ...sample, timeSec }))
    .filter(sample => sample.timeSec % intervalSec === 0)
    .map(sample => ({
      ...getCoordinateAt(line, sample.distanceM),
      timestampMs: sample.timeSec * 1000,
      accuracyM: 10,
      heading: getHeadingAt(line, sample.distanceM),
      speedMps: sample.speedMps,
    }));
}

export function drivePoints(
  points: Point[],
  options?: DriveOptions,
): LocationFix[] {
  return driveLine(decodeRouteLine(encodePoints(points)), options);
}

/** Adds Gaussian noise of `deviationM` on each axis, and drops heading and speed. */
export function addGpsNoise(
  fixes: LocationFix[],
  deviationM: number,
  seed: number,
): LocationFix[] {
  const drawError = randomNormal.source(randomLcg(seed))(0, deviationM);
  return fixes.map(fix => {
    const { x, y } = projectToPlane(ORIGIN, fix);
    const coordinate = convertToCoordinate([x + drawError(), y + drawError()]);
    return { ...fix, ...coordinate, heading: null, speedMps: null };
  });
}

export function replayFixes(
  route: RouteGeometry,
  fixes: LocationFix[],
  initialProgress = INITIAL_PROGRESS,
) {
  const arrivals: DetectedArrival[] = [];
  const history: RouteProgress[] = [];
  let progress = initialProgress;
  for (const fix of fixes) {
    const update = advanceProgress(route, progress, fix, THRESHOLDS);
    progress = update.progress;
    arrivals.push(...update.arrivals);
    history.push(progress);
  }
  return {
    progress,
    history,
    arrivals,
    stopIndexes: arrivals.map(arrival => arrival.stopIndex),
  };
}
