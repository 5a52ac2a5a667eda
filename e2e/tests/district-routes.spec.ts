import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { addGpsNoise, driveLine, replayFixes } from '../../dev/testing/drive';
import { buildRouteGeometry } from '../../src/modules/guidance/utils/route-geometry.util';
import { expect, test } from '../support/fixtures';

const { TRANSIT_DATA_DIRECTORY } = process.env;
const NOISE_M = 10;
const SEEDS = [1, 2, 3];
const FIX_INTERVALS_SEC = [1, 10];

test.skip(!TRANSIT_DATA_DIRECTORY, 'TRANSIT_DATA_DIRECTORY is not set');

test('every imported Dubai route marks each stop once, in order, with 10 m of GPS noise', async ({
  dispatcherApi,
}) => {
  const feed = readFileSync(
    resolve(TRANSIT_DATA_DIRECTORY ?? '', 'dubai/district-gtfs.zip'),
  );
  const body = new FormData();
  body.append('file', new Blob([feed]), 'district-gtfs.zip');
  await dispatcherApi.post('/gtfs-imports', { body });
  await expect
    .poll(
      async () => (await dispatcherApi.get('/gtfs-imports')).items[0]?.status,
      { timeout: 60_000 },
    )
    .toBe('succeeded');
  const { items: routes } = await dispatcherApi.get('/routes');
  // Six routes, one of them in two directions.
  expect(routes).toHaveLength(7);

  for (const route of routes) {
    const geometry = buildRouteGeometry(route);
    const stopDistancesM = route.stops.map(stop => stop.distanceM);
    const expectedIndexes = route.stops.map((_, index) => index);
    for (const intervalSec of FIX_INTERVALS_SEC) {
      const fixes = driveLine(geometry.line, { intervalSec, stopDistancesM });
      for (const seed of SEEDS) {
        const { stopIndexes } = replayFixes(
          geometry,
          addGpsNoise(fixes, NOISE_M, seed),
        );

        expect(
          stopIndexes,
          `code=${route.code} intervalSec=${intervalSec} seed=${seed}`,
        ).toEqual(expectedIndexes);
      }
    }
  }
});
