import {
  calculateHeading,
  projectOnSegment,
  type PlanePoint,
} from './plane.util';
import { getPointAt, type RouteLine } from './route-line.util';

/** Also the largest search radius that the grid supports. */
const CELL_SIZE_M = 100;
const SEGMENT_LENGTH_M = 10;

interface GridSegment {
  start: PlanePoint;
  end: PlanePoint;
  startM: number;
  endM: number;
  heading: number;
}

/**
 * The line resampled into equal segments, listed in line order under their cell and its eight
 * neighbors. A lookup reads one cell, so its cost depends on neither point count nor line length.
 */
export type SegmentGrid = Map<string, GridSegment[]>;

export interface LineProjection {
  distanceM: number;
  offsetM: number;
  heading: number;
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x / CELL_SIZE_M)},${Math.floor(y / CELL_SIZE_M)}`;
}

export function buildSegmentGrid(line: RouteLine): SegmentGrid {
  const grid: SegmentGrid = new Map();
  const cellOffsets = [-CELL_SIZE_M, 0, CELL_SIZE_M];
  for (let startM = 0; startM < line.lengthM; startM += SEGMENT_LENGTH_M) {
    const endM = Math.min(startM + SEGMENT_LENGTH_M, line.lengthM);
    const start = getPointAt(line, startM);
    const end = getPointAt(line, endM);
    const segment = {
      start,
      end,
      startM,
      endM,
      heading: calculateHeading(start, end),
    };
    for (const offsetX of cellOffsets) {
      for (const offsetY of cellOffsets) {
        const cellKey = getCellKey(start.x + offsetX, start.y + offsetY);
        const segments = grid.get(cellKey) ?? [];
        segments.push(segment);
        grid.set(cellKey, segments);
      }
    }
  }
  return grid;
}

/** One projection for each pass of the line within `radiusM` of `point`, in line order. */
export function findProjections(
  grid: SegmentGrid,
  point: PlanePoint,
  radiusM: number,
): LineProjection[] {
  const projections = (grid.get(getCellKey(point.x, point.y)) ?? []).map(
    segment => {
      const { fraction, offsetM } = projectOnSegment(
        segment.start,
        segment.end,
        point,
      );
      const distanceM =
        segment.startM + (segment.endM - segment.startM) * fraction;
      return { distanceM, offsetM, heading: segment.heading };
    },
  );
  const isNearerNeighbor = (
    neighbor: LineProjection | undefined,
    projection: LineProjection,
  ) =>
    neighbor !== undefined &&
    Math.abs(neighbor.distanceM - projection.distanceM) <=
      2 * SEGMENT_LENGTH_M &&
    neighbor.offsetM < projection.offsetM;
  return projections.filter(
    (projection, index) =>
      projection.offsetM <= radiusM &&
      !isNearerNeighbor(projections[index - 1], projection) &&
      !isNearerNeighbor(projections[index + 1], projection),
  );
}
