import type {
  Feature,
  LineString,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';

import {
  calculateBounds,
  toWorld,
  type Bounds,
  type Point,
} from './projection';

/** Streets are lines with `highway`, `name` and `name_ar`. Areas are polygons with `kind`. */
export type Basemap = Feature[];

export type RoadClass = 'minor' | 'collector' | 'arterial';
export type LayerName =
  | 'land'
  | 'park'
  | 'water'
  | 'building'
  | 'island'
  | RoadClass;

export interface Shape {
  paths: Point[][];
  bounds: Bounds;
}

export interface Street extends Shape {
  roadClass: RoadClass;
  name?: string;
  nameAr?: string;
}

export interface Layers {
  shapes: Record<LayerName, Shape[]>;
  streets: Street[];
}

function classifyRoad(highway: string): RoadClass {
  if (/^(motorway|trunk|primary)/.test(highway)) {
    return 'arterial';
  }
  return /^(secondary|tertiary)/.test(highway) ? 'collector' : 'minor';
}

function buildShape(geometry: LineString | Polygon | MultiPolygon): Shape {
  const lines: Position[][] =
    geometry.type === 'LineString'
      ? [geometry.coordinates]
      : geometry.type === 'Polygon'
      ? geometry.coordinates
      : geometry.coordinates.flat();
  const paths = lines.map(line =>
    line.map(([lng, lat]) => toWorld({ lat: lat!, lng: lng! })),
  );
  return { paths, bounds: calculateBounds(paths.flat()) };
}

export function buildLayers(basemap: Basemap): Layers {
  const shapes: Layers['shapes'] = {
    land: [],
    park: [],
    water: [],
    building: [],
    island: [],
    minor: [],
    collector: [],
    arterial: [],
  };
  const streets: Street[] = [];
  for (const { geometry, properties } of basemap) {
    if (geometry.type === 'LineString') {
      const street = {
        ...buildShape(geometry),
        roadClass: classifyRoad(properties?.highway),
        name: properties?.name,
        nameAr: properties?.name_ar,
      };
      streets.push(street);
      shapes[street.roadClass].push(street);
    } else if (
      geometry.type === 'Polygon' ||
      geometry.type === 'MultiPolygon'
    ) {
      shapes[properties?.kind as LayerName].push(buildShape(geometry));
    }
  }
  return { shapes, streets };
}
