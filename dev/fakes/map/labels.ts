import type { RoadClass, Street } from './layers';
import { getScale, type Point } from './projection';

export interface Label extends Point {
  name: string;
  nameAr: string;
  angleRad: number;
}

// In priority order.
const MIN_ZOOMS: [RoadClass, number][] = [
  ['arterial', 13],
  ['collector', 14],
  ['minor', 16],
];
const MIN_GAP_PT = 96;
const MIN_REPEAT_GAP_PT = 300;
const MIN_SEGMENT_LENGTH = 20;

function listCandidates({ paths, name, nameAr }: Street): Label[] {
  const points = paths.flat();
  return points.slice(1).flatMap((end, index) => {
    const start = points[index]!;
    if (
      !name ||
      Math.hypot(end.x - start.x, end.y - start.y) < MIN_SEGMENT_LENGTH
    ) {
      return [];
    }
    return {
      name,
      nameAr: nameAr ?? name,
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      angleRad: Math.atan2(end.y - start.y, end.x - start.x),
    };
  });
}

function placeLabels(streets: Street[], zoom: number): Label[] {
  const scale = getScale(zoom);
  const labels: Label[] = [];
  const candidates = MIN_ZOOMS.filter(([, minZoom]) => zoom >= minZoom)
    .flatMap(([roadClass]) =>
      streets.filter(street => street.roadClass === roadClass),
    )
    .flatMap(listCandidates);
  for (const candidate of candidates) {
    const hasConflict = labels.some(({ x, y, name }) => {
      const minGap =
        (name === candidate.name ? MIN_REPEAT_GAP_PT : MIN_GAP_PT) / scale;
      return (x - candidate.x) ** 2 + (y - candidate.y) ** 2 < minGap ** 2;
    });
    if (!hasConflict) {
      labels.push(candidate);
    }
  }
  return labels;
}

/** Labels are placed once per whole zoom level, so they stay in position while the camera moves. */
export function createLabelSource(
  streets: Street[],
): (zoom: number) => Label[] {
  const labelsByZoom = new Map<number, Label[]>();
  return zoom => {
    const zoomLevel = Math.floor(zoom);
    const labels =
      labelsByZoom.get(zoomLevel) ?? placeLabels(streets, zoomLevel);
    labelsByZoom.set(zoomLevel, labels);
    return labels;
  };
}
