import { test } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import type { Phone } from './phone';

const PHOTO_SIZE_PX = 64;

/** Presses the first row that contains `text`. */
export async function pressRow(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('button', { name: text }).first().click();
}

export async function openFleetList(
  phone: Phone,
  list: 'vehicles' | 'drivers',
): Promise<void> {
  await phone.openTab(await phone.translateKey('settings:manage.title'));
  await pressRow(
    phone,
    await phone.translateKey(`settings:manage.${list}Detail`),
  );
}

/** Presses the row or cell of the top sheet that contains `text`, and waits for it to close. */
export async function pickFromSheet(phone: Phone, text: string): Promise<void> {
  const name = await phone.page
    .getByRole('dialog')
    .last()
    .getAttribute('aria-label');
  const sheet = phone.page.getByRole('dialog', { name: name ?? '' });
  await sheet.getByText(text).first().click();
  await sheet.waitFor({ state: 'detached' });
}

export async function choosePlanRecords(
  phone: Phone,
  texts: Record<'driver' | 'vehicle' | 'route', string>,
): Promise<void> {
  for (const [kind, text] of Object.entries(texts)) {
    await pressRow(
      phone,
      await phone.translateKey(`planner:form.choose.${kind}`),
    );
    await pickFromSheet(phone, text);
  }
}

export async function pickTime(
  phone: Phone,
  field: 'start' | 'end',
  hour: string,
  minute: string,
): Promise<void> {
  const fieldName = `${await phone.translateKey(`planner:form.${field}`)}: `;
  await phone.page.getByRole('button', { name: fieldName }).click();
  for (const [unit, value] of Object.entries({ hour, minute })) {
    const label = await phone.translateKey(`planner:pickers.${unit}`);
    await phone.page.getByRole('radio', { name: `${label} ${value}` }).click();
  }
  await phone.pressKey('actions.done');
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** The day strip of the Shifts tab starts with yesterday. */
export async function openTomorrow(phone: Phone): Promise<void> {
  await phone.openTab(await phone.translateKey('planner:tab'));
  await phone
    .getButton(await phone.translateKey('planner:pickers.date'))
    .waitFor();
  await phone.page.getByRole('radio').nth(2).click();
}

export async function pickPhoto(phone: Phone): Promise<void> {
  const image = new PNG({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX });
  image.data.fill(200);
  const path = test.info().outputPath('photo.png');
  writeFileSync(path, PNG.sync.write(image));
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressKey('fleet:photo.add');
  await (await fileChooser).setFiles(path);
}
