import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { DISPATCHER_STAFF_ID, planShift, startFirstTrip } from '../support/scenarios';

async function pressButton(phone: Phone, key: string): Promise<void> {
  await phone.getButton(await phone.translateKey(key)).click();
}

test('board in service', async ({ server, phone }) => {
  await server.postControl('seed');
  await server.postControl('jobs/learn-travel-times');
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.getButton(/1904.*Rashid/).waitFor();
  await phone.saveScreenshot('board');
  await phone.getButton(/2166.*Naveed/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('board-exceptions');

  await phone.getButton(/1904.*Rashid/).click();
  await phone.getText('Rashid Al Mansoori').waitFor();
  await phone.saveScreenshot('board-vehicle');
  await phone.getText(await phone.translateKey('board:vehicle.estimated')).last().scrollIntoViewIfNeeded();
  await phone.saveScreenshot('board-vehicle-stops');
  await pressButton(phone, 'actions.back');

  await phone.getButton(/2231.*Joseph/).click();
  await phone.getText('Joseph Mathew').waitFor();
  await phone.saveScreenshot('board-vehicle-not-started');
  await pressButton(phone, 'actions.back');

  await phone.getText(await phone.translateKey('board:filters.routes')).click();
  const bunchedRoute = phone.getButton(new RegExp(`C09.*${await phone.translateKey('board:route.bunching')}`)).first();
  await bunchedRoute.scrollIntoViewIfNeeded();
  await phone.saveScreenshot('board-routes');
  await bunchedRoute.click();
  await phone.getText(await phone.translateKey('board:route.spacing')).waitFor();
  await phone.saveScreenshot('board-route');
  await pressButton(phone, 'actions.back');

  await pressButton(phone, 'board:map.expand');
  await phone.getButton(/\d{4}: /).last().dispatchEvent('click');
  await phone.saveScreenshot('board-map');
  await pressButton(phone, 'actions.back');

  await pressButton(phone, 'actions.search');
  await phone.getField(await phone.translateKey('actions.search')).fill('x13');
  await phone.saveScreenshot('board-search');
  await pressButton(phone, 'board:closeSearch');

  await phone.setAirplaneMode(true);
  await phone.getText(await phone.translateKey('board:lastUpdated', { time: '' })).waitFor();
  await phone.saveScreenshot('board-offline');
});

test('board before service', async ({ dispatcherApi, phone }) => {
  await dispatcherApi.post('/vehicles', { body: { plate: 'K 1', fleetNo: '1', capacity: 60 } });
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.getText(await phone.translateKey('board:setup.title')).waitFor();
  await phone.saveScreenshot('board-first-run');

  await planShift(dispatcherApi, { startsInMinutes: 120 });
  await phone.getText(await phone.translateKey('board:noBuses.title')).waitFor();
  await phone.saveScreenshot('board-empty');
});

test('board with a flagged shift', async ({ server, dispatcherApi, phone }) => {
  const { shift, trip, driverApi } = await startFirstTrip(server);
  await dispatcherApi.post('/shifts/{shift_id}/end', { path: { shift_id: shift.id }, body: { localId: 'end-shift' } });
  await driverApi.post('/fares', { body: { localId: 'fare', tripId: trip.id, method: 'cash', amount: '5.00' } });
  await phone.signIn(DISPATCHER_STAFF_ID);

  await phone.getButton(await phone.translateKey('board:flagged', { count: 1 })).waitFor();
  await phone.saveScreenshot('board-flagged');
});
