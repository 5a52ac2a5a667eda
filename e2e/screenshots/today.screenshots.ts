import type { ApiClient, Schemas } from '../../src/core/api/api.interface';
import { test } from '../support/fixtures';
import { DRIVER_STAFF_ID, planShift } from '../support/scenarios';

type Shift = Schemas['ShiftDetailResponse'];

async function fetchCurrentShift(driverApi: ApiClient): Promise<Shift> {
  return (await driverApi.get('/shifts/today')).shift as Shift;
}

/** Plans a copy of `shift` that starts `startMinutes` from now, in its stead. */
async function moveShift(
  dispatcherApi: ApiClient,
  shift: Shift,
  startMinutes: number,
): Promise<Shift> {
  const offsetMs =
    Date.now() + startMinutes * 60_000 - Date.parse(shift.plannedStart);
  const moveTime = (time: string): string =>
    new Date(Date.parse(time) + offsetMs).toISOString();
  await dispatcherApi.post('/shifts/{shift_id}/cancel', {
    path: { shift_id: shift.id },
  });
  return dispatcherApi.post('/shifts', {
    body: {
      ...shift,
      plannedStart: moveTime(shift.plannedStart),
      plannedEnd: moveTime(shift.plannedEnd),
    },
  });
}

/** Records everything that the plan puts in the past, a minute late. */
async function driveUntilNow(api: ApiClient, shift: Shift): Promise<void> {
  const items: Schemas['SyncItem'][] = [];
  function addItem(kind: string, targetId: string, time: string, body = {}) {
    const recordedMs = Date.parse(time) + 60_000;
    if (recordedMs < Date.now()) {
      const localId = `write-${items.length}`;
      const recordedAt = new Date(recordedMs).toISOString();
      items.push({ kind, targetId, body: { ...body, localId, recordedAt } });
    }
  }
  addItem('shift.start', shift.id, shift.plannedStart);
  for (const { id, plannedStart, plannedEnd, stopEvents } of shift.trips) {
    addItem('trip.start', id, plannedStart);
    for (const { stopId, plannedAt, seq } of stopEvents) {
      const method = seq % 3 === 0 ? 'card' : 'cash';
      addItem('trip.arrival', id, plannedAt, { stopId });
      addItem('trip.count', id, plannedAt, { stopId, boarded: 5, alighted: 3 });
      addItem('fare.create', id, plannedAt, { tripId: id, method, amount: 5 });
    }
    addItem('trip.end', id, plannedEnd);
  }
  await api.post('/sync', { body: { items } });
}

test('a working day', async ({ phone, server, dispatcherApi }) => {
  await server.postControl('seed');
  const driverApi = await server.createClient(DRIVER_STAFF_ID);
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.waitForKey('today:startShift');
  await phone.saveScreenshot('today-ready');

  const seededShift = await fetchCurrentShift(driverApi);
  const shift = await moveShift(dispatcherApi, seededShift, -58);
  await driveUntilNow(driverApi, shift);
  await phone.waitForKey('today:continueTrip');
  await phone.restartApp();
  await phone.waitForKey('today:continueTrip');
  await phone.saveScreenshot('today-active');

  await phone.getText(await phone.translateKey('shift:status.active')).click();
  await phone.waitForKey('trip:status.running');
  await phone.saveScreenshot('shift-detail');

  await phone.pressKey('common:actions.back');
  await phone.setAirplaneMode(true);
  await phone.pressKey('today:endShift');
  await phone.waitForKey('today:end.title');
  await phone.saveScreenshot('today-end-confirmation');

  await phone.pressKey('today:end.confirm');
  await phone.waitForKey('today:summary.cashToHandIn');
  await phone.saveScreenshot('shift-summary-offline');

  await phone.setAirplaneMode(false);
  await phone.waitForKey('today:summary.allSent');
  await phone.saveScreenshot('shift-summary');

  await phone.pressKey('common:actions.done');
  await phone.saveScreenshot('today-after-shift');
});

test('before a shift', async ({ phone, dispatcherApi }) => {
  const shift = await planShift(dispatcherApi, { startsInMinutes: 45 });
  await phone.setPermission('notifications', 'denied');
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.waitForKey('shift:status.assigned');
  await phone.saveScreenshot('today-too-early');

  await dispatcherApi.post('/shifts/{shift_id}/cancel', {
    path: { shift_id: shift.id },
  });
  await phone.waitForKey('today:empty.title');
  await phone.saveScreenshot('today-cancelled');
});

test('between trips, and a shift that cannot load', async ({
  phone,
  dispatcherApi,
}) => {
  await planShift(dispatcherApi, { startsInMinutes: 10 });
  await phone.page.route('**/shifts/today', route => route.abort());
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.waitForKey('common:actions.retry');
  await phone.saveScreenshot('today-error');

  await phone.page.unroute('**/shifts/today');
  await phone.setPermission('location', 'denied');
  await phone.restartApp();
  await phone.pressKey('today:startShift');
  await phone.waitForKey('today:endShift');
  await phone.saveScreenshot('today-between-trips');
});
