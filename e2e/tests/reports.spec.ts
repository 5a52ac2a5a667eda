import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { pickFromSheet } from '../support/planner';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  startFirstTrip,
  STOPS,
} from '../support/scenarios';

async function reportBreakdown(phone: Phone): Promise<void> {
  await phone.getButton(/Report a problem/).click();
  await phone.page.getByRole('radio', { name: 'Breakdown' }).click();
  await phone.getButton('Send report').click();
}

test('acceptance check 5: a fare and a report made in airplane mode reach the server once', async ({
  server,
  dispatcherApi,
  phone,
}) => {
  const { trip } = await startFirstTrip(server);
  const countRecords = async () => {
    const fares = await dispatcherApi.get('/trips/{trip_id}/fares', {
      path: { trip_id: trip.id },
    });
    const reports = await dispatcherApi.get('/reports');
    return { fareCount: fares.items.length, reportCount: reports.items.length };
  };
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.getButton('Continue trip').click();
  await phone.setAirplaneMode(true);

  await phone.getButton('Add fare').click();
  await phone.page.getByRole('radio', { name: 'Cash' }).click();
  await phone.page.getByRole('radio', { name: '5.00' }).click();
  await phone.getButton('Save cash fare').click();
  await reportBreakdown(phone);

  await expect(phone.getText('Offline — 2 items waiting')).toBeVisible();
  expect(await countRecords()).toEqual({ fareCount: 0, reportCount: 0 });

  await phone.setAirplaneMode(false);

  await expect(phone.getText(/items? waiting/)).toBeHidden();
  await expect.poll(countRecords).toEqual({ fareCount: 1, reportCount: 1 });
});

test('dispatch answers and resolves a report, and its driver sees both', async ({
  server,
  phone: driverPhone,
  otherPhone: dispatcherPhone,
}) => {
  const reply = 'A mechanic is on the way';
  await startFirstTrip(server);
  await dispatcherPhone.signIn(DISPATCHER_STAFF_ID);
  await driverPhone.setPosition(STOPS[0]);
  await driverPhone.signIn(DRIVER_STAFF_ID);

  await reportBreakdown(driverPhone);

  await dispatcherPhone.getButton(/Open reports: 1/).click();
  await dispatcherPhone.getButton(/Breakdown.*Urgent.*Bus 2140/).click();
  await expect(
    dispatcherPhone.page.getByLabel('Location of the report'),
  ).toBeVisible();
  await dispatcherPhone.getField('Reply to the driver').fill(reply);
  await dispatcherPhone.getButton('Send').click();
  await expect(dispatcherPhone.getField('Reply to the driver')).toBeEmpty();
  await dispatcherPhone.getButton('Resolve').click();
  await expect(dispatcherPhone.getText('No open reports')).toBeVisible();

  await driverPhone.openTab('Messages');
  await driverPhone.getButton(new RegExp(reply)).click();
  await expect(driverPhone.getText('Resolved by Mariam Saeed')).toBeVisible();
});

test('dispatch changes the vehicle from a breakdown report', async ({
  server,
  dispatcherApi,
  phone,
}) => {
  const { shift, trip, driverApi } = await startFirstTrip(server);
  const spareVehicle = await dispatcherApi.post('/vehicles', {
    body: { plate: 'K 3300', fleetNo: '3300', capacity: 60 },
  });
  await driverApi.post('/reports', {
    body: { localId: 'report', category: 'breakdown', tripId: trip.id },
  });
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.getButton(/Open reports: 1/).click();
  await phone.getButton(/Breakdown.*Urgent/).click();

  await phone.getButton('Change vehicle').click();
  await pickFromSheet(phone, 'Bus 3300');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Change vehicle' })
    .click();

  await expect(phone.getText('Vehicle changed')).toBeVisible();
  const { vehicleId } = await dispatcherApi.get('/shifts/{shift_id}', {
    path: { shift_id: shift.id },
  });
  expect(vehicleId).toBe(spareVehicle.id);
});
