import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';

import { buildDistrictFeatures } from '../district/features.mts';
import type { Basemap } from '../fakes/map';

const MODULE_ID = 'virtual:basemap';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

function readBasemap(streetsPath: string): Basemap {
  const areasPath = path.join(path.dirname(streetsPath), 'land-water.geojson');
  return [areasPath, streetsPath].flatMap(
    filePath => JSON.parse(readFileSync(filePath, 'utf8')).features,
  );
}

/** Provides the demo district, or the file at DEV_STREETS_PATH with land-water.geojson beside it. */
export function createBasemapPlugin(): Plugin {
  return {
    name: 'basemap',
    resolveId: id => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load(id) {
      if (id !== RESOLVED_MODULE_ID) {
        return null;
      }
      const streetsPath = process.env.DEV_STREETS_PATH;
      const basemap = streetsPath
        ? readBasemap(streetsPath)
        : buildDistrictFeatures();
      // A JSON string parses faster than the same data as an object literal.
      return `export default JSON.parse(${JSON.stringify(
        JSON.stringify(basemap),
      )});`;
    },
  };
}
