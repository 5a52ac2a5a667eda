import { test } from '../support/fixtures';
import { DISPATCHER_STAFF_ID, planShift, startFirstTrip } from '../support/scenarios';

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
  await phone.pressKey('actions.back');

  await phone.getButton(/2231.*Joseph/).click();
  await phone.getText('Joseph Mathew').waitFor();
  await phone.saveScreenshot('board-vehicle-not-started');
  await phone.pressKey('actions.back');

  await phone.selectKey('board:filters.routes');
  const bunchedRoute = phone.getButton(new RegExp(`C09.*${await phone.translateKey('board:route.bunching')}`)).first();
  await bunchedRoute.scrollIntoViewIfNeeded();
  await phone.saveScreenshot('board-routes');
  await bunchedRoute.click();
  await phone.waitForKey('board:route.spacing');
  await phone.saveScreenshot('board-route');
  await phone.pressKey('actions.back');

  await phone.pressKey('board:map.expand');
  await phone.getButton(/\d{4}.?: /).last().dispatchEvent('click');
  await phone.saveScreenshot('board-map');
  await phone.pressKey('actions.back');

  await phone.pressKey('actions.search');
  await phone.fillKey('actions.search', 'x13');
  await phone.saveScreenshot('board-search');
  await phone.pressKey('actions.closeSearch');

  await phone.setAirplaneMode(true);
  await phone.waitForKey('board:lastUpdated', { time: '' });
  await phone.saveScreenshot('board-offline');
});

test('board before service', async ({ dispatcherApi, phone }) => {
  await dispatcherApi.post('/vehicles', { body: { plate: 'K 1', fleetNo: '1', capacity: 60 } });
  await phone.signIn(DISPATCHER_STAFF_ID);
  await phone.waitForKey('board:setup.title');
  await phone.saveScreenshot('board-first-run');

  await planShift(dispatcherApi, { startsInMinutes: 120 });
  await phone.waitForKey('board:noBuses.title');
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
