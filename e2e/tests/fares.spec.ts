import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { DRIVER_STAFF_ID, startFirstTrip } from '../support/scenarios';
import type { TestServer } from '../support/server';

async function openTrip(phone: Phone, server: TestServer) {
  const { trip, driverApi } = await startFirstTrip(server);
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.getButton('Continue trip').click();
  const path = { trip_id: trip.id };
  return async () =>
    (await driverApi.get('/trips/{trip_id}/fares', { path })).items;
}

test('a preset cash fare takes three taps from Trip', async ({
  phone,
  server,
}) => {
  const fetchFares = await openTrip(phone, server);

  await phone.getButton('Add fare').click();
  await phone.page.getByRole('radio', { name: '7.50' }).click();
  await phone.getButton('Save cash fare').click();

  await expect
    .poll(fetchFares)
    .toMatchObject([{ method: 'cash', amount: '7.50', status: 'paid' }]);
});

test('a fare added and voided offline reaches the server voided', async ({
  phone,
  server,
}) => {
  const fetchFares = await openTrip(phone, server);
  await phone.setAirplaneMode(true);
  await phone.getButton('Add fare').click();
  await phone.getButton('Save cash fare').click();
  await phone.getButton('Arrived at stop').click();
  await phone.getButton(/^1 fare/).click();
  await phone.getButton(/waiting to send/).click();
  await phone.page.getByRole('radio', { name: 'Entered twice' }).click();
  await phone.getButton('Void fare').click();

  await phone.setAirplaneMode(false);

  await expect
    .poll(fetchFares)
    .toMatchObject([{ voidReason: 'Entered twice' }]);
});
