import logins from '../../dev/logins.json';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  choosePlanRecords,
  openFleetList,
  openTomorrow,
  pickFromSheet,
  pickPhoto,
  pickTime,
} from '../support/planner';
import { addStop, openRoutes } from '../support/route-editor';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  planShift,
  STOPS,
} from '../support/scenarios';

const PLAN_RECORDS = {
  driver: logins.driver.name,
  vehicle: '2140',
  route: 'Harbour – Library',
};

async function fillFields(phone: Phone, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await phone.getField(label).fill(value);
  }
}

async function saveAndLeaveList(
  phone: Phone,
  saveLabel: string,
  rowName: RegExp,
) {
  await phone.getButton(saveLabel).click();
  await expect(phone.getButton(saveLabel)).toBeHidden();
  await expect(phone.getButton(rowName)).toBeVisible();
  await phone.getButton('Back').click();
}

async function fillDriverForm(phone: Phone) {
  await openFleetList(phone, 'drivers');
  await expect(phone.getText('No drivers yet')).toBeVisible();
  await phone.getButton('Add driver').click();
  await fillFields(phone, {
    'Full name': logins.driver.name,
    'Staff ID': DRIVER_STAFF_ID,
    Password: logins.password,
  });
}

test('acceptance 1: a shift planned on an empty database shows on Today as assigned', async ({
  phone,
  otherPhone,
}) => {
  await openRoutes(phone);
  await phone.getButton('New route').click();
  await fillFields(phone, { Code: 'C09', Name: PLAN_RECORDS.route });
  for (const { name, lat, lng } of STOPS) {
    await addStop(phone, name, `${lat}, ${lng}`);
  }
  await saveAndLeaveList(phone, 'Save route', /Harbour – Library/);

  await openFleetList(phone, 'vehicles');
  await expect(phone.getText('No vehicles yet')).toBeVisible();
  await phone.getButton('Add vehicle').click();
  await fillFields(phone, {
    'Fleet number': '2140',
    Plate: 'K 48213',
    Capacity: '60',
  });
  await saveAndLeaveList(phone, 'Save vehicle', /Bus 2140/);

  await fillDriverForm(phone);
  await saveAndLeaveList(phone, 'Save driver', /Omar Haddad/);

  await fillFields(otherPhone, {
    'Staff ID': DRIVER_STAFF_ID,
    Password: logins.password,
  });
  await otherPhone.getButton('Sign in').click();
  await expect(otherPhone.getText('No shift assigned today')).toBeVisible();

  await phone.openTab('Shifts');
  await phone.pressKey('planner:planShift');
  await choosePlanRecords(phone, PLAN_RECORDS);
  await phone.getField('Minutes between trips').fill('240');
  await expect(phone.getText(/^2 trips, .* no conflicts$/)).toBeVisible();
  await phone.getButton('Assign shift').click();

  await expect(phone.getButton(/Omar Haddad.*Assigned/)).toBeVisible();
  await expect(otherPhone.getText(/^Assigned$/)).toBeVisible();
  await expect(otherPhone.getText(/Bus 2140/)).toBeVisible();
});

test('a repeated night shift is saved in the agency time zone', async ({
  phone,
  dispatcherApi,
  server,
}) => {
  await planShift(dispatcherApi, { startsInMinutes: 30 * 24 * 60 });
  await phone.signIn(DISPATCHER_STAFF_ID);
  await openTomorrow(phone);
  await phone.pressKey('planner:planShift');
  await choosePlanRecords(phone, PLAN_RECORDS);
  await pickTime(phone, 'start', '21', '30');
  await pickTime(phone, 'end', '01', '00');
  await phone.page.getByRole('checkbox').nth(2).click();

  await phone.getButton('Assign 2 shifts').click();

  await expect(phone.getButton(/21:30 – 01:00/)).toBeVisible();
  const driverApi = await server.createClient(DRIVER_STAFF_ID);
  const { shift, upcomingShifts } = await driverApi.get('/shifts/today');
  const nightShifts = [...(shift ? [shift] : []), ...upcomingShifts].slice(
    0,
    2,
  );
  const expectedTimes = {
    plannedStart: expect.stringContaining('T17:30:00'),
    plannedEnd: expect.stringContaining('T21:00:00'),
  };
  expect(nightShifts).toMatchObject([expectedTimes, expectedTimes]);
});

test('a reassigned shift reaches the Today of its new driver', async ({
  phone,
  otherPhone,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi, { startsInMinutes: -1 });
  await dispatcherApi.post('/drivers', {
    body: { ...logins.secondDriver, password: logins.password },
  });
  await otherPhone.signIn(logins.secondDriver.staffId);
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.openTab('Shifts');
  await phone.getButton(/Omar Haddad.*Assigned/).click();

  await phone.getButton('Reassign').click();
  await phone.page.getByRole('dialog').getByText('Omar Haddad').click();
  await expect(phone.getText('Choose a driver')).toBeVisible();
  await pickFromSheet(phone, logins.secondDriver.name);
  await phone.getButton('Reassign shift').click();

  await expect(otherPhone.getText(/^Assigned$/)).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.getText(logins.secondDriver.name)).toBeVisible();
});

test('a new driver is saved with a photo', async ({ phone, dispatcherApi }) => {
  await phone.signIn(DISPATCHER_STAFF_ID);
  await fillDriverForm(phone);
  await pickPhoto(phone);

  await saveAndLeaveList(phone, 'Save driver', /Omar Haddad/);

  const { items } = await dispatcherApi.get('/drivers');
  expect(items[0]?.photoUrl).toContain('/photo');
});
