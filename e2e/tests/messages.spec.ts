import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  startFirstTrip,
} from '../support/scenarios';

const INSTRUCTION = 'Market stop is closed. Use the temporary stop.';

function readNotificationBodies({ page }: Phone): Promise<string[]> {
  return page.evaluate(() =>
    window.preview.adapters.notifications.history.map(({ body }) => body),
  );
}

test('acceptance check 7: an instruction to the route notifies its driver, and dispatch sees the acknowledgement', async ({
  server,
  phone: driverPhone,
  otherPhone: dispatcherPhone,
}) => {
  await startFirstTrip(server);
  await driverPhone.signIn(DRIVER_STAFF_ID);
  await driverPhone.getButton('Continue trip').click();
  await dispatcherPhone.signIn(DISPATCHER_STAFF_ID);
  await dispatcherPhone.openTab('Inbox');
  await dispatcherPhone.getButton('Broadcast').click();
  await dispatcherPhone.getButton('Choose a route').click();
  await dispatcherPhone.page.getByRole('radio', { name: /Harbour/ }).click();
  await dispatcherPhone.getField('Message').fill(INSTRUCTION);

  await dispatcherPhone.getButton('Send to 1 driver').click();

  await expect(driverPhone.getText(INSTRUCTION)).toBeVisible();
  expect(await readNotificationBodies(driverPhone)).toEqual([INSTRUCTION]);
  await expect(
    dispatcherPhone.getButton(/Omar Haddad.*Not read/),
  ).toBeVisible();

  await driverPhone.getButton('Acknowledge').click();

  await expect(dispatcherPhone.getText('1 of 1 acknowledged')).toBeVisible();
  await expect(
    dispatcherPhone.getButton(/Omar Haddad.*\d\d:\d\d/),
  ).toBeVisible();
});

test('a driver who was offline gets every message on reconnect, once and in order', async ({
  server,
  dispatcherApi,
  phone,
}) => {
  const expectedBodies = ['Notice 1', 'Notice 2', 'Notice 3'];
  await startFirstTrip(server);
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.openTab('Messages');
  await expect(phone.getText('No messages yet')).toBeVisible();
  await phone.setAirplaneMode(true);
  for (const body of expectedBodies) {
    await dispatcherApi.post('/messages', { body: { localId: body, body } });
  }
  await expect(phone.getText(/Notice/)).toHaveCount(0);

  await phone.setAirplaneMode(false);

  // The thread is an inverted list, so its newest message comes first in the document.
  await expect(phone.getText(/Notice/)).toHaveText(expectedBodies.reverse());
});

test('a message written offline survives a restart and is marked as read by dispatch', async ({
  server,
  phone: driverPhone,
  otherPhone: dispatcherPhone,
}) => {
  await startFirstTrip(server);
  await driverPhone.signIn(DRIVER_STAFF_ID);
  await driverPhone.openTab('Messages');
  await driverPhone.setAirplaneMode(true);
  await driverPhone.getField('Message dispatch').fill('The ramp is stuck');
  await driverPhone.getButton('Send').click();
  await expect(driverPhone.page.getByLabel('Waiting to send')).toBeVisible();
  await driverPhone.restartApp();
  await driverPhone.setAirplaneMode(false);
  await driverPhone.openTab('Messages');

  await dispatcherPhone.signIn(DISPATCHER_STAFF_ID);
  await dispatcherPhone.openTab('Inbox');
  await dispatcherPhone.page.getByRole('radio', { name: 'Drivers' }).click();
  await dispatcherPhone.getButton(/The ramp is stuck/).click();

  await expect(
    driverPhone.page.getByRole('img', { name: 'Read' }),
  ).toBeVisible();
});

test("the control panel's push leads from its notification to the instruction", async ({
  server,
  phone,
}) => {
  await startFirstTrip(server);
  await phone.signIn(DRIVER_STAFF_ID);
  // At this width the preview shows the panel, and the app in a frame.
  await phone.page.setViewportSize({ width: 1280, height: 900 });
  await phone.page.reload();
  const appFrame = phone.page.frameLocator('iframe');
  await appFrame.getByRole('tablist').waitFor();

  await phone.getButton('Push an instruction in English').click();
  await phone.getButton(/Instruction from dispatch/).click();

  await expect(
    appFrame.getByRole('button', { name: 'Acknowledge', exact: true }),
  ).toBeVisible();
});
