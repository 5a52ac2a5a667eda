import { test } from '../support/fixtures';
import { DRIVER_STAFF_ID, startFirstTrip } from '../support/scenarios';

const EARLIER_FARES = [
  { method: 'card', amount: '5.00' },
  { method: 'postpaid', amount: '7.50', accountRef: 'AC-10482' },
  { method: 'card', amount: '3.00' },
  { method: 'cash', amount: '5.00' },
] as const;

test('fares', async ({ phone, server }) => {
  const { trip, driverApi } = await startFirstTrip(server);
  for (const [index, fare] of EARLIER_FARES.entries()) {
    const body = { ...fare, tripId: trip.id, localId: `fare-${index}` };
    await driverApi.post('/fares', { body });
  }
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.pressKey('today:continueTrip');
  await phone.pressKey('fare:addFare');
  await phone.saveScreenshot('add-fare');

  await phone.selectKey('fare:methods.postpaid');
  await phone.selectKey('fare:otherAmount');
  await phone.fillKey('fare:amount', '1,000');
  await phone.pressKey('fare:save.postpaid');
  await phone.saveScreenshot('add-fare-field-errors');

  await phone.fillKey('fare:amount', '90');
  await phone.fillKey('fare:accountRef', 'ac 10482');
  await phone.saveScreenshot('add-fare-account-owes');

  await phone.setAirplaneMode(true);
  await phone.pressKey('fare:save.postpaid');
  await phone.saveScreenshot('add-fare-large-amount');

  await phone.pressKey('fare:largeAmount.confirm');
  await phone.pressKey('driving:nextStop.arrived');
  await phone.getButton(/110\.50/).click();
  await phone.saveScreenshot('fares');

  await phone.getButton(/90\.00/).click();
  await phone.selectKey('fare:void.reasons.wrongAmount');
  await phone.saveScreenshot('fares-void');

  await phone.pressKey('fare:void.confirm');
  await phone.saveScreenshot('fares-voided');
});

test('offline queue', async ({ phone, server }) => {
  const { trip } = await startFirstTrip(server);
  await phone.signIn(DRIVER_STAFF_ID);
  const enqueueFare = (amount: string): Promise<unknown> =>
    phone.page.evaluate(
      body => window.preview.services.queue.enqueueWrite({ kind: 'fare.create', body }),
      { tripId: trip.id, method: 'cash' as const, amount },
    );
  await enqueueFare('20000');
  await phone.getButton(await phone.translateKey('syncBanner.refused', { count: 1 })).click();
  await phone.setAirplaneMode(true);
  await enqueueFare('5.00');
  await phone.saveScreenshot('queue');

  await phone.setAirplaneMode(false);
  await phone.pressKey('queue:discard');
  await phone.waitForKey('queue:discardTitle');
  await phone.pressKey('queue:discard');
  await phone.waitForKey('queue:emptyTitle');
  await phone.saveScreenshot('queue-empty');
});
