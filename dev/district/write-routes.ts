// Writes routes.json, which the seed reads. Run `npx tsx dev/district/write-routes.ts` after
// changing grid.mts or lines.mts.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encode } from '@googlemaps/polyline-codec';

import {
  buildRoundaboutArc,
  locateGridPoint,
  projectPath,
  projectPoint,
  ROUNDABOUT_CENTER,
  type PlanPoint,
} from './grid.mts';
import { LINES, type Line, type Waypoint } from './lines.mts';

const FULL_TURN_RAD = 2 * Math.PI;

function insertRoundaboutArc(points: PlanPoint[]): PlanPoint[] {
  const [centerX, centerY] = ROUNDABOUT_CENTER;
  const calculateAngle = ([x, y]: PlanPoint) =>
    Math.atan2(y - centerY, x - centerX);
  return points.flatMap((point, index) => {
    if (point[0] !== centerX || point[1] !== centerY) {
      return [point];
    }
    const entryRad = calculateAngle(points[index - 1]!);
    const exitRad = calculateAngle(points[index + 1]!);
    return buildRoundaboutArc(
      entryRad,
      (exitRad - entryRad + FULL_TURN_RAD) % FULL_TURN_RAD,
    );
  });
}

function buildRoute({ code, color, loopName }: Line, waypoints: Waypoint[]) {
  const stops = waypoints
    .filter(([, name]) => name !== undefined)
    .map(([point, name, nameAr, instruction]) => {
      const [lng, lat] = projectPoint(locateGridPoint(point));
      return { name, nameAr, lat, lng, instruction };
    });
  const [firstStop, lastStop] = [stops[0]!, stops.at(-1)!];
  const [name, nameAr] = loopName ?? [
    `${firstStop.name} – ${lastStop.name}`,
    `${firstStop.nameAr} – ${lastStop.nameAr}`,
  ];
  const positions = projectPath(
    insertRoundaboutArc(waypoints.map(([point]) => locateGridPoint(point))),
  );
  const polyline = encode(positions.map(([lng, lat]) => [lat, lng]));
  return { code, name, nameAr, color, polyline, stops };
}

const routes = LINES.flatMap(line => [
  buildRoute(line, line.waypoints),
  ...(line.loopName ? [] : [buildRoute(line, line.waypoints.toReversed())]),
]);
writeFileSync(
  path.join(__dirname, 'routes.json'),
  `${JSON.stringify(routes, null, 2)}\n`,
);
