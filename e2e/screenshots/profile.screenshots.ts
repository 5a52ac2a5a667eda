import logins from '../../dev/logins.json';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { DISPATCHER_STAFF_ID, DRIVER_STAFF_ID, planShift } from '../support/scenarios';

/** A row's name also has its subtitle, which `pressKey` would not match. */
async function pressRow(phone: Phone, key: string): Promise<void> {
  const name = await phone.translateKey(key);
  await phone.page.getByRole('button', { name }).click();
}

async function openProfile(phone: Phone): Promise<void> {
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.openTab(await phone.translateKey('profile:title'));
  await phone.getButton(await phone.translateKey('profile:explanation.link')).waitFor();
}

test('profile and staff card', async ({ phone, server }) => {
  await server.postControl('seed');
  await openProfile(phone);
  await phone.saveScreenshot('profile');

  await phone.pressKey('profile:history.seeAll');
  await phone.saveScreenshot('profile-shift-history');
  await phone.pressKey('actions.back');

  await phone.pressKey('profile:explanation.link');
  await phone.saveScreenshot('profile-explanation');
  await phone.pressKey('profile:explanation.seeRatings');
  await phone.saveScreenshot('profile-ratings');
  await phone.pressKey('actions.back');

  await phone.pressKey('profile:showCard');
  await phone.saveScreenshot('staff-card');
  await phone.setAirplaneMode(true);
  await phone.saveScreenshot('staff-card-offline');
});

test('profile offline', async ({ phone, dispatcherApi }) => {
  await planShift(dispatcherApi);
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.setAirplaneMode(true);
  await phone.openTab(await phone.translateKey('profile:title'));
  await phone.saveScreenshot('profile-offline');
});

test('new profile and settings', async ({ phone, dispatcherApi }) => {
  await dispatcherApi.post('/drivers', { body: { ...logins.driver, password: logins.password } });
  await openProfile(phone);
  await phone.saveScreenshot('profile-empty');

  await phone.setPermission('notifications', 'denied');
  await phone.pressKey('settings:title');
  await phone.saveScreenshot('settings');

  await phone.pressKey('settings:password.title');
  await phone.pressKey('settings:password.submit');
  await phone.saveScreenshot('settings-password-errors');
  await phone.pressKey('actions.back');

  await pressRow(phone, 'settings:ownDeletion.action');
  await phone.saveScreenshot('settings-deletion-confirmation');
  await phone.pressKey('settings:ownDeletion.confirm');
  await phone.saveScreenshot('settings-deletion-received');

  await phone.pressKey('settings:signOut.action');
  await phone.saveScreenshot('settings-sign-out');
});

test('manage and deletion requests', async ({ phone, server, dispatcherApi }) => {
  await planShift(dispatcherApi);
  await (await server.createClient(DRIVER_STAFF_ID)).post('/deletion-requests');
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab(await phone.translateKey('settings:manage.title'));
  await phone.saveScreenshot('manage');

  await pressRow(phone, 'settings:deletion.listTitle');
  await phone.saveScreenshot('deletion-requests');

  await phone.getButton(new RegExp(logins.driver.name)).click();
  await phone.saveScreenshot('deletion-request');

  await phone.pressKey('settings:deletion.complete');
  await phone.saveScreenshot('deletion-request-confirmation');
  await phone.pressKey('settings:deletion.confirm');
  await phone.saveScreenshot('deletion-request-done');

  await phone.pressKey('settings:deletion.backToList');
  await phone.saveScreenshot('deletion-requests-empty');
});
