import logins from '../../dev/logins.json';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  planShift,
} from '../support/scenarios';

async function submitSignIn(phone: Phone, staffId: string, password: string) {
  await phone.getField('Staff ID').fill(staffId);
  await phone.getField('Password').fill(password);
  const response = phone.page.waitForResponse('**/auth/login');
  await phone.getButton('Sign in').click();
  await response;
}

test('a driver signs in to Today and stays signed in after a restart', async ({
  phone,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi);
  await submitSignIn(phone, DRIVER_STAFF_ID.toLowerCase(), logins.password);
  await expect(phone.page.getByRole('tablist')).toBeVisible();

  await phone.restartApp();

  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a dispatcher signs in to the Board', async ({ phone }) => {
  await submitSignIn(phone, DISPATCHER_STAFF_ID, logins.password);

  await expect(phone.page.getByRole('tab', { name: 'Board' })).toBeVisible();
});

test('five wrong passwords show when the lockout ends', async ({ phone }) => {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await submitSignIn(phone, DISPATCHER_STAFF_ID, 'wrong');
  }

  await expect(phone.getText(/Try again at \d\d:\d\d/)).toBeVisible();
});
