import type { Page } from '@playwright/test';
import { resolve } from 'node:path';

import type { Phone } from './phone';
import { DISPATCHER_STAFF_ID } from './scenarios';

/** A zip archive of two bus lines and a tram line. */
export const SAMPLE_FEED_PATH = resolve(__dirname, 'sample-gtfs.zip');

export async function pressKey(phone: Phone, key: string): Promise<void> {
  await phone
    .getButton(await phone.translateKey(key))
    .last()
    .click();
}

export async function fillKey(
  phone: Phone,
  key: string,
  text: string,
): Promise<void> {
  await phone.getField(await phone.translateKey(key)).fill(text);
}

export async function openRoutes(phone: Phone): Promise<void> {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.page.getByRole('tab').last().click();
  await phone.page
    .getByRole('button', { name: await phone.translateKey('route:list.title') })
    .click();
}

export async function submitSheet(phone: Phone, key: string): Promise<void> {
  await pressKey(phone, key);
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function addStop(
  phone: Phone,
  name: string,
  coordinates: string,
): Promise<void> {
  await pressKey(phone, 'route:editor.addStop');
  await fillKey(phone, 'route:stop.name', name);
  await fillKey(phone, 'route:stop.coordinates', coordinates);
  await submitSheet(phone, 'route:stop.add');
}

export function longPressMap(page: Page, x: number, y: number): Promise<void> {
  return page
    .locator('canvas')
    .last()
    .click({ position: { x, y }, delay: 700 });
}

export async function chooseFeed(phone: Phone, path: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.page.getByRole('button').last().click();
  await (await fileChooser).setFiles(path);
}
