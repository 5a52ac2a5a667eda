import { Geodesic } from 'geographiclib-geodesic';

import type { Schemas } from '../../../core';
import type { Coordinate } from '../../../platform';

const METERS_PER_POINT_AT_ZOOM_0 = 156_543;

/** A stop's `waypoints` shape the leg that leads to it. */
export interface DraftStop extends Required<Schemas['StopCreate']> {
  key: string;
}

interface WaypointRef {
  stopIndex: number;
  waypointIndex: number;
}

function replaceAt<Item>(
  items: Item[],
  index: number,
  removedCount: number,
  ...inserted: Item[]
): Item[] {
  return [
    ...items.slice(0, index),
    ...inserted,
    ...items.slice(index + removedCount),
  ];
}

/** Offsets count from the first stop, so they shift when another stop becomes the first. */
function rebaseOffsets(stops: DraftStop[]): DraftStop[] {
  const baseSec = stops[0]?.plannedOffsetSec ?? 0;
  return stops.map((stop, index) => ({
    ...stop,
    waypoints: index === 0 ? [] : stop.waypoints,
    plannedOffsetSec:
      index === 0 || stop.plannedOffsetSec === null
        ? null
        : Math.max(stop.plannedOffsetSec - baseSec, 0),
  }));
}

export function updateStop(
  stops: DraftStop[],
  index: number,
  changes: Partial<DraftStop>,
): DraftStop[] {
  return stops.map((stop, stopIndex) =>
    stopIndex === index ? { ...stop, ...changes } : stop,
  );
}

/** Clears the moved stop's planned offset, and the waypoints of every leg that changes. */
export function moveStop(
  stops: DraftStop[],
  fromIndex: number,
  toIndex: number,
): DraftStop[] {
  const moved = stops[fromIndex];
  if (!moved || fromIndex === toIndex || !stops[toIndex]) {
    return stops;
  }
  const reordered = replaceAt(
    replaceAt(stops, fromIndex, 1),
    toIndex,
    0,
    moved,
  );
  return rebaseOffsets(
    reordered.map((stop, index) => ({
      ...stop,
      plannedOffsetSec: stop === moved ? null : stop.plannedOffsetSec,
      waypoints:
        reordered[index - 1] === stops[stops.indexOf(stop) - 1]
          ? stop.waypoints
          : [],
    })),
  );
}

/** The line keeps its shape: the two legs of the removed stop become one. */
export function removeStop(stops: DraftStop[], index: number): DraftStop[] {
  const waypoints = stops
    .slice(index, index + 2)
    .flatMap(stop => stop.waypoints);
  return rebaseOffsets(
    updateStop(replaceAt(stops, index, 1), index, { waypoints }),
  );
}

function measureDistance(from: Coordinate, to: Coordinate): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lng, to.lat, to.lng).s12 ?? 0;
}

/** Whether the typical distance between consecutive stops is less than `sizePt` at `zoom`. */
export function areStopsCrowded(
  stops: Coordinate[],
  zoom: number,
  sizePt: number,
): boolean {
  const gapsM = stops
    .slice(1)
    .map((stop, index) => measureDistance(stops[index] ?? stop, stop))
    .sort((first, second) => first - second);
  const medianGapM = gapsM[Math.floor(gapsM.length / 2)] ?? Infinity;
  const latitudeScale = Math.cos(((stops[0]?.lat ?? 0) * Math.PI) / 180);
  return (
    medianGapM <
    (sizePt * METERS_PER_POINT_AT_ZOOM_0 * latitudeScale) / 2 ** zoom
  );
}

function spliceWaypoints(
  stops: DraftStop[],
  { stopIndex, waypointIndex }: WaypointRef,
  removedCount: number,
  ...inserted: Coordinate[]
): DraftStop[] {
  const waypoints = stops[stopIndex]?.waypoints ?? [];
  return updateStop(stops, stopIndex, {
    waypoints: replaceAt(waypoints, waypointIndex, removedCount, ...inserted),
  });
}

/** Inserts `point` where it lengthens the line least. */
export function addWaypoint(
  stops: DraftStop[],
  point: Coordinate,
): DraftStop[] {
  const [nearest] = stops
    .flatMap((stop, stopIndex) => {
      const previousStop = stops[stopIndex - 1];
      return previousStop
        ? [...stop.waypoints, stop].map((end, waypointIndex) => {
            const start = stop.waypoints[waypointIndex - 1] ?? previousStop;
            const detourM =
              measureDistance(start, point) +
              measureDistance(point, end) -
              measureDistance(start, end);
            return { stopIndex, waypointIndex, detourM };
          })
        : [];
    })
    .sort((first, second) => first.detourM - second.detourM);
  return nearest ? spliceWaypoints(stops, nearest, 0, point) : stops;
}

export function moveWaypoint(
  stops: DraftStop[],
  waypoint: WaypointRef,
  point: Coordinate,
): DraftStop[] {
  return spliceWaypoints(stops, waypoint, 1, point);
}

export function removeWaypoint(
  stops: DraftStop[],
  waypoint: WaypointRef,
): DraftStop[] {
  return spliceWaypoints(stops, waypoint, 1);
}
