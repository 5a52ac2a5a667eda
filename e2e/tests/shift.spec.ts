import logins from '../../dev/logins.json';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  DRIVER_STAFF_ID,
  planShift,
  startFirstTrip,
} from '../support/scenarios';

const agencyTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Dubai',
  timeStyle: 'short',
});

test('Start shift is disabled 45 minutes ahead and shows its earliest time', async ({
  phone,
  dispatcherApi,
}) => {
  const shift = await planShift(dispatcherApi, { startsInMinutes: 45 });
  const earliestTime = agencyTimeFormat.format(
    Date.parse(shift.plannedStart) - 30 * 60_000,
  );

  await phone.signIn(DRIVER_STAFF_ID);

  await expect(
    phone.getButton(new RegExp(`^Start .* from ${earliestTime}$`)),
  ).toBeDisabled();
});

test("a driver is denied another driver's shift", async ({
  server,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi);
  const otherShift = await planShift(dispatcherApi, {
    login: logins.secondDriver,
    fleetNo: '1877',
  });
  const driverApi = await server.createClient(DRIVER_STAFF_ID);

  const request = driverApi.get('/shifts/{shift_id}', {
    path: { shift_id: otherShift.id },
  });

  await expect(request).rejects.toMatchObject({
    status: 403,
    code: 'access_denied',
  });
});

test('Today shows at once that dispatch ended the shift', async ({
  phone,
  server,
  dispatcherApi,
}) => {
  const { shift } = await startFirstTrip(server);
  await phone.signIn(DRIVER_STAFF_ID);
  await expect(phone.getButton('Continue trip')).toBeVisible();

  await dispatcherApi.post('/shifts/{shift_id}/end', {
    path: { shift_id: shift.id },
    body: { localId: 'end-shift' },
  });

  await expect(phone.getText('Dispatch ended this shift')).toBeVisible();
});

async function pressButtons(phone: Phone, ...names: string[]): Promise<void> {
  for (const name of names) {
    await phone.getButton(name).click();
  }
}

test('a whole shift driven offline, through a restart, reaches the server once, in order, with its original times', async ({
  phone,
  dispatcherApi,
}) => {
  const { id } = await planShift(dispatcherApi);
  const path = { shift_id: id };
  await phone.signIn(DRIVER_STAFF_ID);
  await expect(phone.getButton('Start shift')).toBeEnabled();
  await phone.setAirplaneMode(true);
  const offlineFromMs = Date.now();

  await pressButtons(phone, 'Start shift', 'Open trip 1', 'Start trip');
  await pressButtons(phone, 'Arrived at stop', 'One more boarding');
  await pressButtons(phone, 'One more boarding', 'Add fare', 'Save cash fare');
  await expect(phone.getText('Offline — 2 items waiting')).toBeVisible();
  await phone.restartApp();
  await pressButtons(phone, 'Continue trip', 'Done', 'Arrived at stop');
  await pressButtons(phone, 'One more alighting', 'Done', 'Arrived at stop');
  await pressButtons(phone, 'End trip', 'Start trip');
  await pressButtons(phone, 'Back', 'End shift', 'End shift now');
  await expect(phone.getText('Some records are not sent yet')).toBeVisible();
  const offlineUntilMs = Date.now();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Everything is sent')).toBeVisible();

  const shift = await dispatcherApi.get('/shifts/{shift_id}', { path });
  const fares = await dispatcherApi.get('/shifts/{shift_id}/fares', { path });
  const [trip, lastTrip] = shift.trips;
  expect(fares.items).toMatchObject([{ method: 'cash', amount: '3.00' }]);
  expect(trip?.counts).toMatchObject([{ boarded: 2 }, { alighted: 1 }]);
  const recordedTimesMs = [
    shift.actualStart,
    trip?.actualStart,
    trip?.stopEvents[0]?.arrivedAt,
    trip?.counts[0]?.recordedAt,
    fares.items[0]?.createdAt,
    trip?.stopEvents[1]?.arrivedAt,
    trip?.counts[1]?.recordedAt,
    trip?.stopEvents[2]?.arrivedAt,
    trip?.actualEnd,
    lastTrip?.actualStart,
    shift.actualEnd,
  ].map(time => Date.parse(time ?? ''));
  const timesMs = [offlineFromMs, ...recordedTimesMs, offlineUntilMs];
  expect(timesMs).not.toContain(NaN);
  expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
});
