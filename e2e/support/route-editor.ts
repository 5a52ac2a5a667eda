import { test, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Phone } from './phone';
import { DISPATCHER_STAFF_ID } from './scenarios';

const PYTHON_PATH = resolve(__dirname, '../../server/.venv/bin/python');

/** One bus line in two directions, and a tram line. */
const FEED_FILES = {
  'routes.txt': `route_id,route_short_name,route_long_name,route_type
bus,F18,Harbour Line,3
tram,T1,Beach Tram,0`,
  'trips.txt': `route_id,trip_id,direction_id
bus,out,0
bus,back,1`,
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon
A,Harbour,25.2,55.27
B,Library,25.21,55.27`,
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence
out,08:00:00,08:00:00,A,1
out,08:05:00,08:05:00,B,2
back,09:00:00,09:00:00,B,1
back,09:05:00,09:05:00,A,2`,
};

function writeFeed(overrides: Partial<typeof FEED_FILES>): string {
  const directory = test.info().outputPath();
  const files = { ...FEED_FILES, ...overrides };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(resolve(directory, name), content);
  }
  const zipArguments = [
    '-m',
    'zipfile',
    '-c',
    'gtfs.zip',
    ...Object.keys(files),
  ];
  execFileSync(PYTHON_PATH, zipArguments, { cwd: directory });
  return resolve(directory, 'gtfs.zip');
}

export async function openRoutes(phone: Phone): Promise<void> {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.page.getByRole('tab').last().click();
  await phone.page
    .getByRole('button', {
      name: await phone.translateKey('settings:manage.routesDetail'),
    })
    .click();
}

export async function submitSheet(phone: Phone, key: string): Promise<void> {
  await phone.pressKey(key);
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function addStop(
  phone: Phone,
  name: string,
  coordinates: string,
): Promise<void> {
  await phone.pressKey('route:editor.addStop');
  await phone.fillKey('route:stop.name', name);
  await phone.fillKey('route:stop.coordinates', coordinates);
  await submitSheet(phone, 'route:stop.add');
}

export function longPressMap(page: Page, x: number, y: number): Promise<void> {
  return page
    .locator('canvas')
    .last()
    .click({ position: { x, y }, delay: 700 });
}

export async function uploadFeed(
  phone: Phone,
  overrides: Partial<typeof FEED_FILES> = {},
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.page.getByRole('button').last().click();
  await (await fileChooser).setFiles(writeFeed(overrides));
}
