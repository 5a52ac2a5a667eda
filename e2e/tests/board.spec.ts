import logins from '../../dev/logins.json';
import { expect, test } from '../support/fixtures';
import { pickFromSheet } from '../support/planner';
import {
  DISPATCHER_STAFF_ID,
  DRIVER_STAFF_ID,
  startFirstTrip,
  STOPS,
} from '../support/scenarios';

test('a position from the driver’s phone appears on the dispatcher’s map', async ({
  server,
  phone,
  otherPhone,
}) => {
  await startFirstTrip(server);
  await phone.signIn(DISPATCHER_STAFF_ID);
  await expect(phone.getText('Live · 1 bus in service')).toBeVisible();

  await otherPhone.setPermission('location', 'granted');
  await otherPhone.signIn(DRIVER_STAFF_ID);
  await otherPhone.setPosition({ lat: STOPS[0].lat, lng: STOPS[0].lng });

  await expect(phone.page.getByLabel('Bus 2140: On time')).toBeVisible({
    timeout: 20_000,
  });
});

test('a bus over capacity needs attention and opens its trip', async ({
  server,
  phone,
}) => {
  const { trip, driverApi } = await startFirstTrip(server);
  await driverApi.post('/trips/{trip_id}/counts', {
    path: { trip_id: trip.id },
    body: {
      localId: 'count',
      stopId: trip.stopEvents[0]?.stopId ?? '',
      boarded: 65,
      alighted: 0,
    },
  });
  await phone.signIn(DISPATCHER_STAFF_ID);

  await phone.getButton(/Bus 2140 · Omar.*Over capacity/).click();

  await expect(phone.page.getByLabel('On board: 65/60')).toBeVisible();
  await expect(phone.getText('Market')).toBeVisible();
});

test('another driver covers the rest of a shift that dispatch ends', async ({
  server,
  dispatcherApi,
  phone,
}) => {
  await startFirstTrip(server);
  const coverDriver = await dispatcherApi.post('/drivers', {
    body: { ...logins.secondDriver, password: logins.password },
  });
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.getButton(/Bus 2140 · Omar/).click();
  await phone.getButton('End shift').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'End shift' })
    .click();

  await phone.getButton('Plan cover for the rest').click();
  await phone.getButton(/Choose a driver/).click();
  await pickFromSheet(phone, coverDriver.name);
  await phone.getButton('Assign shift').click();

  await expect(
    phone.getButton(new RegExp(`${coverDriver.name}.*Bus 2140.*Assigned`)),
  ).toBeVisible();
});
