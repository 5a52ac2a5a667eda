import type { Coordinate, MapCamera, MapViewport } from '../../../src/platform';

export interface Point {
  x: number;
  y: number;
}

/** Everything that decides where a coordinate appears. Lengths are in points. */
export interface Frame {
  camera: Required<MapCamera>;
  width: number;
  height: number;
  padding: { top: number; bottom: number };
}

// World units are Web Mercator points at this zoom.
const WORLD_ZOOM = 16;
const WORLD_SIZE = 256 * 2 ** WORLD_ZOOM;
const MIN_ZOOM = 9;
const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 17;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toWorld({ lat, lng }: Coordinate): Point {
  return {
    x: (lng / 360) * WORLD_SIZE,
    y: (-Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

function fromWorld({ x, y }: Point): Coordinate {
  return {
    lat:
      (Math.atan(Math.sinh((-y / WORLD_SIZE) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x / WORLD_SIZE) * 360,
  };
}

export function getScale(zoom: number): number {
  return 2 ** (zoom - WORLD_ZOOM);
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** The middle of the area that the padding leaves. */
export function getFocusPoint({ width, height, padding }: Frame): Point {
  return { x: width / 2, y: (height + padding.top - padding.bottom) / 2 };
}

/** Returns the conversion from world units to points in the view. */
export function createProjector(frame: Frame): (point: Point) => Point {
  const center = toWorld(frame.camera.center);
  const focus = getFocusPoint(frame);
  const scale = getScale(frame.camera.zoom);
  const cos = scale * Math.cos(toRadians(frame.camera.heading));
  const sin = scale * Math.sin(toRadians(frame.camera.heading));
  return ({ x, y }) => ({
    x: focus.x + (x - center.x) * cos + (y - center.y) * sin,
    y: focus.y - (x - center.x) * sin + (y - center.y) * cos,
  });
}

export function unprojectPoint(frame: Frame, { x, y }: Point): Coordinate {
  const center = toWorld(frame.camera.center);
  const focus = getFocusPoint(frame);
  const scale = getScale(frame.camera.zoom);
  const cos = Math.cos(toRadians(frame.camera.heading)) / scale;
  const sin = Math.sin(toRadians(frame.camera.heading)) / scale;
  return fromWorld({
    x: center.x + (x - focus.x) * cos - (y - focus.y) * sin,
    y: center.y + (x - focus.x) * sin + (y - focus.y) * cos,
  });
}

export type Bounds = [min: Point, max: Point];

export function calculateBounds(points: Point[]): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return [
    { x: Math.min(...xs), y: Math.min(...ys) },
    { x: Math.max(...xs), y: Math.max(...ys) },
  ];
}

export function calculateVisibleBounds(frame: Frame): Bounds {
  const corners = [0, frame.width].flatMap(x =>
    [0, frame.height].map(y => ({ x, y })),
  );
  return calculateBounds(
    corners.map(corner => toWorld(unprojectPoint(frame, corner))),
  );
}

export function calculateViewport(frame: Frame): MapViewport {
  const [min, max] = calculateVisibleBounds(frame);
  return {
    southWest: fromWorld({ x: min.x, y: max.y }),
    northEast: fromWorld({ x: max.x, y: min.y }),
    zoom: frame.camera.zoom,
  };
}

export function calculateFitCamera(
  { width, height, padding }: Frame,
  coordinates: Coordinate[],
  marginPt: number,
): MapCamera {
  const [min, max] = calculateBounds(coordinates.map(toWorld));
  const scale = Math.min(
    Math.max(width - 2 * marginPt, 1) / (max.x - min.x),
    Math.max(height - padding.top - padding.bottom - 2 * marginPt, 1) /
      (max.y - min.y),
  );
  return {
    center: fromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clampZoom(Math.min(WORLD_ZOOM + Math.log2(scale), MAX_FIT_ZOOM)),
  };
}

export function interpolateCamera(
  start: Required<MapCamera>,
  end: Required<MapCamera>,
  progress: number,
): Required<MapCamera> {
  const interpolate = (from: number, to: number) =>
    from + (to - from) * progress;
  const shortestTurn =
    ((((end.heading - start.heading) % 360) + 540) % 360) - 180;
  return {
    center: {
      lat: interpolate(start.center.lat, end.center.lat),
      lng: interpolate(start.center.lng, end.center.lng),
    },
    zoom: interpolate(start.zoom, end.zoom),
    heading: start.heading + shortestTurn * progress,
  };
}
