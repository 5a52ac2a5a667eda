import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import logins from '../../dev/logins.json';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { createPlatformClient } from '../support/platform';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  planShift,
  startFirstTrip,
} from '../support/scenarios';

/** Decodes the QR code from the pixels of the whole screen. */
async function scanScreen({ page }: Phone): Promise<string | undefined> {
  await page.getByRole('img', { name: 'Staff card QR code' }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function openProfile(phone: Phone): Promise<void> {
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.openTab('Profile');
}

test('check 8: the average rating appears with the fifth rating', async ({
  phone,
  server,
}) => {
  const { trip } = await startFirstTrip(server);
  const postAsPlatform = await createPlatformClient(server);
  const rateTrip = (localId: string, score: number) =>
    postAsPlatform('/ratings', { localId, tripId: trip.id, score });
  await Promise.all(
    [5, 4, 4, 3].map((score, index) => rateTrip(`rating-${index}`, score)),
  );
  await openProfile(phone);
  await expect(phone.getButton('Average rating: —, 4 ratings')).toContainText(
    '—',
  );

  await rateTrip('fifth-rating', 5);
  await phone.openTab('Today');
  await phone.openTab('Profile');

  await expect(phone.getButton(/^Average rating/)).toContainText('4.2');
});

test('a past shift opens its trips and its summary', async ({
  phone,
  server,
}) => {
  const { shift, driverApi } = await startFirstTrip(server);
  await driverApi.post('/shifts/{shift_id}/end', {
    path: { shift_id: shift.id },
    body: { localId: 'end-shift' },
  });
  await openProfile(phone);

  await phone.getButton(/min · 1 trip/).click();
  await phone.getButton('Summary').click();

  await expect(phone.getText('Cash to hand in')).toBeVisible();
});

test('check 9: the staff QR changes within 60 s and an old one is refused after 120 s', async ({
  phone,
  server,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi);
  const postAsPlatform = await createPlatformClient(server);
  await phone.page.clock.install();
  await openProfile(phone);
  await phone.getButton('Show staff card QR').click();
  const token = await scanScreen(phone);
  const verification = await postAsPlatform('/staff-tokens/verify', { token });
  expect(await verification.json()).toMatchObject(logins.driver);

  await phone.page.clock.fastForward(55_000);
  await expect
    .poll(async () => (await scanScreen(phone)) ?? token, { timeout: 5_000 })
    .not.toBe(token);

  const lateVerification = await postAsPlatform(
    '/dev/staff-tokens/verify-later?delay_sec=120',
    { token },
  );
  expect(await lateVerification.json()).toMatchObject({
    code: 'token_expired',
  });
});

test('check 12: a deletion request from Settings is received', async ({
  phone,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi);
  await openProfile(phone);
  await phone.getButton('Settings').click();

  await phone.getButton(/^Request data deletion/).click();
  await phone.getButton('Send request').click();

  await expect(phone.getText('Received')).toBeVisible();
  expect((await dispatcherApi.get('/deletion-requests')).items).toMatchObject([
    { status: 'received', user: logins.driver },
  ]);
});

test('a dispatcher erases a driver from Manage', async ({
  phone,
  server,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi);
  await (await server.createClient(DRIVER_STAFF_ID)).post('/deletion-requests');
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab('Manage');
  await phone.getButton(/^Deletion requests/).click();
  await phone.getButton(new RegExp(logins.driver.name)).click();

  await phone.getButton('Erase and mark done').click();
  await phone.getButton('Erase data').click();

  await expect(phone.getText('Data erased')).toBeVisible();
  expect((await dispatcherApi.get('/drivers')).items).toEqual([]);
});

test('Arabic chosen in Settings is saved to the account', async ({
  phone,
  dispatcherApi,
}) => {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab('Manage');
  await phone.getButton(/^Settings/).click();

  await phone.page.getByRole('radio', { name: 'العربية' }).click();

  await expect
    .poll(async () => (await dispatcherApi.get('/me')).locale)
    .toBe('ar');
});
