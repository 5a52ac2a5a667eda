import type { MapPolylineProps } from '../../../src/platform';
import { createLabelSource, type Label } from './labels';
import {
  buildLayers,
  type Basemap,
  type LayerName,
  type RoadClass,
} from './layers';
import {
  calculateVisibleBounds,
  createProjector,
  getScale,
  toRadians,
  toWorld,
  type Frame,
  type Point,
} from './projection';

export interface Scene {
  frame: Frame;
  colorScheme: 'light' | 'dark';
  hasTiles: boolean;
  isArabic: boolean;
  polylines: MapPolylineProps[];
}

export type Painter = (context: CanvasRenderingContext2D, scene: Scene) => void;

export const LABEL_FONT = '11px IBMPlexSansArabic-Medium, sans-serif';

const PALETTES = {
  light: {
    land: '#EDF0EA',
    park: '#D2EAC9',
    island: '#D2EAC9',
    water: '#BEDFF3',
    building: '#E1E6DF',
    minor: '#FFFFFF',
    collector: '#FFFFFF',
    arterial: '#FDE8B4',
    casing: '#DDE2DB',
    label: '#5B6775',
  },
  dark: {
    land: '#111A27',
    park: '#12291F',
    island: '#12291F',
    water: '#0B2940',
    building: '#172231',
    minor: '#243247',
    collector: '#2B3A52',
    arterial: '#3D4A61',
    casing: '#0E1622',
    label: '#A3B1C4',
  },
};
const ROAD_WIDTHS_PT: [RoadClass, number][] = [
  ['minor', 6],
  ['collector', 10],
  ['arterial', 14],
];
const MIN_DETAIL_ZOOM = 14.5;

function tracePath(context: CanvasRenderingContext2D, points: Point[]): void {
  points.forEach(({ x, y }, index) =>
    index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
  );
}

function strokePath(
  context: CanvasRenderingContext2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

function paintLabels(
  context: CanvasRenderingContext2D,
  scene: Scene,
  labels: Label[],
): void {
  const { frame } = scene;
  const palette = PALETTES[scene.colorScheme];
  const project = createProjector(frame);
  context.font = LABEL_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = palette.label;
  context.strokeStyle =
    scene.colorScheme === 'light' ? palette.minor : palette.land;
  context.lineWidth = 2.5;
  for (const label of labels) {
    const { x, y } = project(label);
    if (x < 0 || y < 0 || x > frame.width || y > frame.height) {
      continue;
    }
    const text = scene.isArabic ? label.nameAr : label.name;
    context.save();
    context.translate(x, y);
    // atan(tan(angle)) is within a quarter turn of horizontal, so the text is never upside down.
    context.rotate(
      Math.atan(Math.tan(label.angleRad - toRadians(frame.camera.heading))),
    );
    context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }
}

function paintPolylines(
  context: CanvasRenderingContext2D,
  { frame, polylines }: Scene,
): void {
  const project = createProjector(frame);
  for (const line of polylines.toSorted(
    (a, b) => (a.zIndex ?? 0) - (b.zIndex ?? 0),
  )) {
    context.beginPath();
    tracePath(context, line.coordinates.map(toWorld).map(project));
    context.setLineDash(line.isDashed ? [line.width * 2, line.width * 2] : []);
    strokePath(context, line.color, line.width);
  }
  context.setLineDash([]);
}

export function createPainter(basemap: Basemap): Painter {
  const { shapes, streets } = buildLayers(basemap);
  const getLabels = createLabelSource(streets);

  function paintBasemap(context: CanvasRenderingContext2D, scene: Scene): void {
    const { zoom } = scene.frame.camera;
    const palette = PALETTES[scene.colorScheme];
    const project = createProjector(scene.frame);
    const [min, max] = calculateVisibleBounds(scene.frame);
    const hasDetail = zoom >= MIN_DETAIL_ZOOM;
    const widthScale = getScale(zoom) ** 0.75;

    const traceLayer = (layerName: LayerName) => {
      context.beginPath();
      for (const {
        paths,
        bounds: [shapeMin, shapeMax],
      } of shapes[layerName]) {
        if (
          shapeMax.x > min.x &&
          shapeMin.x < max.x &&
          shapeMax.y > min.y &&
          shapeMin.y < max.y
        ) {
          paths.forEach(path => tracePath(context, path.map(project)));
        }
      }
    };
    const fillLayer = (layerName: LayerName) => {
      traceLayer(layerName);
      context.fillStyle = palette[layerName];
      context.fill('evenodd');
    };

    fillLayer('land');
    fillLayer('park');
    fillLayer('water');
    if (hasDetail) {
      fillLayer('building');
      for (const [roadClass, widthPt] of ROAD_WIDTHS_PT) {
        traceLayer(roadClass);
        strokePath(context, palette.casing, widthPt * widthScale + 2);
      }
    }
    for (const [roadClass, widthPt] of ROAD_WIDTHS_PT) {
      traceLayer(roadClass);
      strokePath(context, palette[roadClass], widthPt * widthScale);
    }
    fillLayer('island');
    paintLabels(context, scene, getLabels(zoom));
  }

  return (context, scene) => {
    const palette = PALETTES[scene.colorScheme];
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.fillStyle = scene.hasTiles ? palette.water : palette.land;
    context.fillRect(0, 0, scene.frame.width, scene.frame.height);
    if (scene.hasTiles) {
      paintBasemap(context, scene);
    }
    paintPolylines(context, scene);
  };
}
