import logins from '../../dev/logins.json';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  choosePlanRecords,
  openFleetList,
  openTomorrow,
  pickTime,
  pressRow,
} from '../support/planner';
import { DISPATCHER_STAFF_ID, DRIVER_STAFF_ID, planShift, startFirstTrip } from '../support/scenarios';

async function captureSheet(phone: Phone, name: string): Promise<void> {
  const sheets = phone.page.getByRole('dialog');
  await phone.saveScreenshot(name);
  const sheet = sheets.nth((await sheets.count()) - 1);
  await phone.pressKey('actions.close');
  await sheet.waitFor({ state: 'detached' });
}

async function scrollToEnd(phone: Phone): Promise<void> {
  await phone.page.mouse.move(180, 300);
  await phone.page.mouse.wheel(0, 2000);
}

test('shifts and the planner', async ({ phone, server }) => {
  await server.postControl('seed');
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab(await phone.translateKey('planner:tab'));
  await phone.getButton(/\d\d:\d\d – /).first().waitFor();
  await phone.saveScreenshot('shifts');
  await phone.pressKey('planner:pickers.date');
  await captureSheet(phone, 'shifts-date-picker');

  await openTomorrow(phone);
  await phone.pressKey('planner:planShift');
  await phone.page.getByRole('button').last().click();
  await phone.saveScreenshot('planner-incomplete');
  await pressRow(phone, await phone.translateKey('planner:form.choose.driver'));
  await phone.page.getByRole('dialog').getByText(DRIVER_STAFF_ID).waitFor();
  await captureSheet(phone, 'planner-driver-picker');
  await choosePlanRecords(phone, { driver: logins.driver.name, vehicle: '2140', route: 'C09' });
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.waitForKey('planner:form.blockedByConflict');
  await phone.saveScreenshot('planner-conflicts');

  await phone.page.getByRole('button', { name: ': 06:00' }).click();
  await captureSheet(phone, 'planner-time-picker');
  await pickTime(phone, 'start', '23', '30');
  await pickTime(phone, 'end', '04', '00');
  await phone.waitForKey('planner:preview.noConflicts');
  await phone.saveScreenshot('planner');
  await scrollToEnd(phone);
  await phone.saveScreenshot('planner-preview');
  await phone.fillKey('planner:preview.headwayField', '2');
  await phone.waitForKey('planner:form.blockedByTimes');
  await scrollToEnd(phone);
  await phone.saveScreenshot('planner-headway-error');
});

test('a shift in each state', async ({ phone, server, dispatcherApi }) => {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab(await phone.translateKey('planner:tab'));
  await phone.saveScreenshot('shifts-empty');

  await startFirstTrip(server, { login: logins.secondDriver, fleetNo: '1877' });
  const shift = await planShift(dispatcherApi);
  await dispatcherApi.post('/vehicles', { body: { plate: 'L 70415', fleetNo: '2231', capacity: 45 } });
  await pressRow(phone, logins.secondDriver.name);
  await phone.waitForKey('planner:end.action');
  await phone.saveScreenshot('shift-active');
  await phone.pressKey('planner:changeVehicle.action');
  await captureSheet(phone, 'shift-change-vehicle');
  await phone.pressKey('actions.back');

  await pressRow(phone, logins.driver.name);
  await phone.pressKey('planner:reassign.action');
  await captureSheet(phone, 'shift-reassign');
  await phone.pressKey('planner:cancel.action');
  await phone.saveScreenshot('shift-cancel');
  await phone.pressKey('planner:cancel.action');
  await phone.waitForKey('planner:cancel.done');

  const driverApi = await server.createClient(DRIVER_STAFF_ID);
  await driverApi.post('/shifts/{shift_id}/start', {
    path: { shift_id: shift.id },
    body: { localId: 'late-start' },
  });
  await phone.waitForKey('planner:flagged.clear');
  await phone.saveScreenshot('shift-flagged');
  await phone.pressKey('actions.back');
  await phone.saveScreenshot('shifts-with-flag');
  await pressRow(phone, await phone.translateKey('planner:list.flaggedCount', { count: 1 }));
  await phone.saveScreenshot('shifts-flagged');
});

test('vehicles and drivers', async ({ phone, server }) => {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await openFleetList(phone, 'vehicles');
  await phone.saveScreenshot('vehicles-empty');
  await phone.pressKey('fleet:vehicle.add');
  await phone.pressKey('fleet:vehicle.save');
  await phone.saveScreenshot('vehicle-field-errors');

  await server.postControl('seed');
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await phone.page.request.post(`${server.url}/auth/login`, {
      data: { staffId: DRIVER_STAFF_ID, password: 'wrong' },
    });
  }
  await phone.restartApp();
  await openFleetList(phone, 'vehicles');
  await phone.saveScreenshot('vehicles');
  await pressRow(phone, await phone.translateKey('fleet:vehicle.capacityValue', { capacity: 60 }));
  await phone.saveScreenshot('vehicle-editor');

  await phone.restartApp();
  await openFleetList(phone, 'drivers');
  await phone.saveScreenshot('drivers');
  await phone.pressKey('fleet:driver.add');
  await phone.saveScreenshot('driver-new');
  await phone.pressKey('actions.back');
  await phone.fillKey('actions.search', DRIVER_STAFF_ID);
  await pressRow(phone, logins.driver.name);
  await phone.saveScreenshot('driver-locked');
  await pressRow(phone, await phone.translateKey('fleet:password.reset'));
  await captureSheet(phone, 'driver-password-reset');
  await pressRow(phone, await phone.translateKey('fleet:driver.deactivateHint'));
  await captureSheet(phone, 'driver-deactivation');
});
