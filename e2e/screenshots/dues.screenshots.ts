import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  planShift,
} from '../support/scenarios';

async function openDuesTab(phone: Phone, staffId: string): Promise<void> {
  await phone.signIn(staffId);
  await phone.openTab(await phone.translateKey('dues:title'));
}

async function openNotifications(phone: Phone): Promise<void> {
  const title = await phone.translateKey('notification:title');
  await phone.getButton(new RegExp(`^${title}`)).click();
}

async function saveSheet(phone: Phone, key: string, name: string) {
  await phone.pressKey(key);
  await phone.page.getByRole('dialog').waitFor();
  await phone.page.waitForTimeout(400);
  await phone.saveScreenshot(name);
  await phone.pressKey('common:actions.close');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('dues with demo data', async ({ phone, otherPhone, server }) => {
  await server.postControl('seed');
  await server.postControl('dues/age');

  await openDuesTab(otherPhone, DRIVER_STAFF_ID);
  await otherPhone.getText('AC-33107').waitFor();
  await otherPhone.saveScreenshot('dues-driver');
  await openNotifications(otherPhone);
  await otherPhone.saveScreenshot('notifications-driver');
  await otherPhone
    .getText(await otherPhone.translateKey('notification:titles.overdue'))
    .click();
  await otherPhone.setAirplaneMode(true);
  await otherPhone.saveScreenshot('dues-driver-offline');

  await (await server.createClient()).post('/dues/emails');
  await openDuesTab(phone, DISPATCHER_STAFF_ID);
  await phone.getText('AC-00731').waitFor();
  await phone.saveScreenshot('dues-dispatcher');
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.getText('AC-58020').waitFor();
  await phone.saveScreenshot('dues-dispatcher-bucket');
  await phone.selectKey('dues:dispatcher.settled');
  await phone.getText('7731').waitFor();
  await phone.saveScreenshot('dues-dispatcher-settled');
  await saveSheet(phone, 'dues:email.action', 'dues-email');

  await phone.getText('AC-10482').click();
  await phone.waitForKey('dues:history.undo');
  await phone.saveScreenshot('dues-account');
  await phone.pressKey('dues:account.selectAll');
  await phone.saveScreenshot('dues-account-selected');
  for (const action of ['remind', 'pause', 'correct', 'void']) {
    await saveSheet(phone, `dues:${action}.action`, `dues-account-${action}`);
  }
  await saveSheet(phone, 'dues:history.undo', 'dues-account-undo');
  await phone.saveScreenshot('dues-account-history');
  await phone.pressKey('common:actions.back');

  await openNotifications(phone);
  await phone.saveScreenshot('notifications-dispatcher');
  await phone
    .getText(await phone.translateKey('notification:titles.overdue'))
    .click();
  await phone.getText('AC-58020').waitFor();
  await phone.saveScreenshot('dues-dispatcher-notification');
  await phone.pressKey('common:actions.search');
  await phone.page.getByRole('textbox').fill('58020');
  await phone.getText('AC-00731').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('dues-dispatcher-search');
  await phone.getText('AC-58020').click();
  await phone.getText('Promised').first().waitFor();
  await phone.saveScreenshot('dues-account-paused');
});

test('dues without data', async ({ phone, otherPhone, dispatcherApi }) => {
  await planShift(dispatcherApi);

  await otherPhone.setPermission('notifications', 'denied');
  await openDuesTab(otherPhone, DRIVER_STAFF_ID);
  await otherPhone.saveScreenshot('dues-driver-empty');
  await openNotifications(otherPhone);
  await otherPhone.saveScreenshot('notifications-empty');

  await openDuesTab(phone, DISPATCHER_STAFF_ID);
  await phone.saveScreenshot('dues-dispatcher-empty');
  await phone.setAirplaneMode(true);
  await phone.selectKey('dues:dispatcher.settled');
  await phone.saveScreenshot('dues-dispatcher-offline');
});
