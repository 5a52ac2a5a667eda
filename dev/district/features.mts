import type { Feature, LineString, Polygon } from 'geojson';

import {
  AVENUES,
  buildRoundaboutArc,
  COAST_Y_M,
  locateGridPoint,
  projectPath,
  projectPoint,
  ROUNDABOUT_CENTER,
  STREETS,
  type PlanPoint,
  type Road,
} from './grid.mts';

type Rectangle = [west: number, south: number, east: number, north: number];

const WIDTH_M = AVENUES.at(-1)![0];
const HEIGHT_M = STREETS.at(-1)![0];
const OUTSKIRTS_M = 12_000;
const CREEK_AVENUE_INDEX = 4;
const CREEK_START_Y_M = 520;
const PARK_SECTORS = ['1,4', '7,4', '6,0'];
const SMALL_PARK_SHARE = 0.08;
const ISLAND_RADIUS_M = 26;

/** A repeatable value in [0, 1) for a point, so every run draws the same district. */
function hashPoint(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;
}

function buildStreet(
  path: PlanPoint[],
  highway: string,
  name?: string,
  nameAr?: string,
): Feature<LineString> {
  return {
    type: 'Feature',
    properties: { highway, name, name_ar: nameAr },
    geometry: { type: 'LineString', coordinates: projectPath(path) },
  };
}

function buildArea(kind: string, ring: PlanPoint[]): Feature<Polygon> {
  const closedRing = [...ring, ring[0]!];
  const positions =
    kind === 'building'
      ? closedRing.map(projectPoint)
      : projectPath(closedRing);
  return {
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'Polygon', coordinates: [positions] },
  };
}

function buildRing(
  [west, south, east, north]: Rectangle,
  insetM = 0,
): PlanPoint[] {
  return [
    [west + insetM, south + insetM],
    [east - insetM, south + insetM],
    [east - insetM, north - insetM],
    [west + insetM, north - insetM],
  ];
}

/** `partCount + 1` unevenly spaced offsets from `startM` to `endM`. */
function splitRange(
  startM: number,
  endM: number,
  partCount: number,
  seed: number,
): number[] {
  return Array.from({ length: partCount + 1 }, (_, index) => {
    const jitter =
      index % partCount === 0
        ? 0
        : (hashPoint(startM + index, seed) - 0.5) * 0.4;
    return startM + ((endM - startM) * (index + jitter)) / partCount;
  });
}

function buildCells(xs: number[], ys: number[]): Rectangle[] {
  return xs
    .slice(1)
    .flatMap((east, column) =>
      ys
        .slice(1)
        .map((north, row): Rectangle => [xs[column]!, ys[row]!, east, north]),
    );
}

function buildBlock(block: Rectangle): Feature[] {
  const [west, south, east, north] = block;
  if (hashPoint(west, south) < SMALL_PARK_SHARE) {
    return [buildArea('park', buildRing(block, 14))];
  }
  const lots = buildCells(
    splitRange(west + 17, east - 17, 2, south),
    splitRange(south + 17, north - 17, 2, west),
  );
  return lots
    .filter(([x, y]) => hashPoint(x, y) > 0.12)
    .filter(([x, y, lotEast, lotNorth]) => {
      const [centerX, centerY] = ROUNDABOUT_CENTER;
      return (
        Math.hypot((x + lotEast) / 2 - centerX, (y + lotNorth) / 2 - centerY) >
        90
      );
    })
    .map(lot =>
      buildArea('building', buildRing(lot, 3 + 4 * hashPoint(lot[1], lot[0]))),
    );
}

/** The area between two avenues and two streets: a park, or nine blocks with numbered streets. */
function buildSector(avenueIndex: number, streetIndex: number): Feature[] {
  const [west, south] = locateGridPoint([avenueIndex, streetIndex]);
  const [east, north] = locateGridPoint([avenueIndex + 1, streetIndex + 1]);
  if (
    avenueIndex === CREEK_AVENUE_INDEX ||
    PARK_SECTORS.includes(`${avenueIndex},${streetIndex}`)
  ) {
    return [buildArea('park', buildRing([west, south, east, north], 18))];
  }
  const xs = splitRange(west, east, 3, Math.floor(streetIndex / 2));
  const ys = splitRange(south, north, 3, Math.floor(avenueIndex / 2));
  const buildNumberedStreet = (path: PlanPoint[], number: number) =>
    buildStreet(path, 'residential', `Street ${number}`, `شارع ${number}`);
  return [
    ...xs.slice(1, -1).map((x, index) =>
      buildNumberedStreet(
        [
          [x, south],
          [x, north],
        ],
        4 * avenueIndex + 2 * index + 1,
      ),
    ),
    ...ys.slice(1, -1).map((y, index) =>
      buildNumberedStreet(
        [
          [west, y],
          [east, y],
        ],
        4 * streetIndex + 2 * index + 2,
      ),
    ),
    ...buildCells(xs, ys).flatMap(buildBlock),
  ];
}

function buildCreek(): Feature {
  const [centerX] = locateGridPoint([CREEK_AVENUE_INDEX + 0.5, 0]);
  const buildBank = (side: number) =>
    Array.from({ length: 121 }, (_, step): PlanPoint => {
      const progress = step / 120;
      const y = CREEK_START_Y_M + (COAST_Y_M + 20 - CREEK_START_Y_M) * progress;
      const halfWidthM =
        80 * Math.min(Math.sqrt(progress * 25), 1) + 70 * progress ** 4;
      return [centerX + 60 * Math.sin(y / 260) + side * halfWidthM, y];
    });
  return buildArea('water', [...buildBank(-1), ...buildBank(1).reverse()]);
}

function buildNamedRoads(): Feature[] {
  // Primary roads continue out of the district.
  const getOverrunM = ([, highway]: Road) =>
    highway === 'primary' ? OUTSKIRTS_M / 4 : 0;
  return [
    ...AVENUES.map(road => {
      const [x, ...properties] = road;
      return buildStreet(
        [
          [x, -getOverrunM(road)],
          [x, HEIGHT_M],
        ],
        ...properties,
      );
    }),
    ...STREETS.map(road => {
      const [y, ...properties] = road;
      return buildStreet(
        [
          [-getOverrunM(road), y],
          [WIDTH_M + getOverrunM(road), y],
        ],
        ...properties,
      );
    }),
  ];
}

/** Streets carry `highway`, `name` and `name_ar`; areas carry `kind`. */
export function buildDistrictFeatures(): Feature[] {
  const roundaboutRing = buildRoundaboutArc(0, 2 * Math.PI);
  return [
    buildArea(
      'land',
      buildRing([-OUTSKIRTS_M, -OUTSKIRTS_M, WIDTH_M + OUTSKIRTS_M, COAST_Y_M]),
    ),
    buildCreek(),
    ...AVENUES.slice(1).flatMap((_avenue, avenueIndex) =>
      STREETS.slice(1).flatMap((_street, streetIndex) =>
        buildSector(avenueIndex, streetIndex),
      ),
    ),
    ...buildNamedRoads(),
    buildStreet(roundaboutRing, 'primary'),
    buildArea('island', buildRoundaboutArc(0, 2 * Math.PI, ISLAND_RADIUS_M)),
  ];
}
