import type { Schemas } from '../../src/core/api/api.interface';
import { decodeRouteLine, getCoordinateAt, getHeadingAt } from '../../src/modules/guidance/utils/route-line.util';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { DRIVER_STAFF_ID, startFirstTrip, STOPS } from '../support/scenarios';

const STEP_M = 45;

/** Returns a function that drives from the previous distance to `endM`. */
function createBus(phone: Phone, version: Schemas['RouteVersionResponse']): (endM: number) => Promise<void> {
  const line = decodeRouteLine(version.polyline);
  let distanceM = 0;
  return async endM => {
    do {
      distanceM = Math.min(distanceM + STEP_M, endM);
      await phone.setPosition({ ...getCoordinateAt(line, distanceM), heading: getHeadingAt(line, distanceM) });
    } while (distanceM < endM);
    await phone.page.waitForTimeout(700);
  };
}

/** Sends the prediction of a jam before the third stop. */
function deliverTraffic(phone: Phone, trip: Schemas['TripResponse']): Promise<void> {
  const prediction: Schemas['TripPrediction'] = {
    predictedAt: new Date().toISOString(),
    trafficDelaySec: 120,
    stops: trip.stopEvents.slice(2).map(({ stopId, plannedAt }, index) => ({
      stopId,
      estimatedAt: new Date(Date.parse(plannedAt) + 120_000).toISOString(),
      delaySec: 120,
      isSlow: index === 0,
    })),
  };
  return phone.page.evaluate(
    payload => window.preview.adapters.push.deliverMessage({ event: 'trip:updated', payload }),
    { tripId: trip.id, prediction },
  );
}

test('trip', async ({ phone, server, dispatcherApi }) => {
  await server.postControl('seed');
  await server.postControl('jobs/learn-travel-times');
  const { shift } = await (await server.createClient(DRIVER_STAFF_ID)).get('/shifts/today');
  const version = shift!.routeVersions.find(({ id }) => id === shift!.trips[0]!.routeVersionId)!;
  const driveTo = createBus(phone, version);
  await phone.setPermission('location', 'undetermined');
  await phone.signIn(DRIVER_STAFF_ID);

  await phone.pressKey('today:startShift');
  await phone.waitForKey('guidance:disclosure.title');
  await phone.saveScreenshot('trip-location-disclosure');
  await phone.pressKey('guidance:disclosure.accept');
  await phone.pressKey('today:openTrip', { seq: 1 });
  await driveTo(0);
  await phone.saveScreenshot('trip-countdown');

  await phone.pressKey('driving:departure.start');
  await phone.getButton(await phone.translateKey('driving:counts.add.boarded')).click({ clickCount: 12 });
  await phone.saveScreenshot('trip-first-stop');
  await driveTo(version.stops[1]!.distanceM - 260);
  await phone.saveScreenshot('trip-driving');

  await driveTo(version.maneuvers[0]!.distanceM - 130);
  await deliverTraffic(phone, shift!.trips[0]!);
  await phone.saveScreenshot('trip-traffic');

  await phone.pressKey('driving:map.overview');
  await phone.page.waitForTimeout(700);
  await phone.saveScreenshot('trip-overview');
  await phone.pressKey('driving:map.recenter');

  await driveTo(version.stops[2]!.distanceM + 150);
  await phone.getText(await phone.translateKey('driving:nextStop.label', { number: 4, total: version.stops.length })).click();
  await phone.page.getByRole('dialog').getByRole('button', { expanded: false }).nth(1).click();
  await phone.saveScreenshot('trip-stop-list');
  await phone.pressKey('actions.close');

  await phone.setAirplaneMode(true);
  await phone.saveScreenshot('trip-offline');
  await phone.setAirplaneMode(false);

  await dispatcherApi.post('/messages', {
    body: { localId: 'detour', kind: 'instruction', body: 'Road closed at Spice Souq. Use Al Saqr Rd.', toDriverId: shift!.driverId },
  });
  const acknowledgeLabel = await phone.translateKey('message:instruction.acknowledge');
  await phone.getText('Road closed at Spice Souq').waitFor();
  await phone.saveScreenshot('trip-instruction');
  await phone.getButton(acknowledgeLabel).click();

  const { lat, lng } = version.stops[2]!;
  await phone.setPosition({ lat: lat + 0.002, lng: lng + 0.0005, heading: 20 });
  await phone.page.waitForTimeout(2_000);
  await phone.saveScreenshot('trip-off-route');

  await phone.pressKey('driving:end.action');
  await phone.saveScreenshot('trip-end-early');
  await phone.pressKey('driving:end.action');
  await phone.getButton(await phone.translateKey('driving:departure.start')).waitFor();
  await phone.saveScreenshot('trip-next');

  await phone.pressKey('actions.back');
  await phone.getText(version.route.code).first().click();
  await phone.page.getByRole('button').filter({ hasText: await phone.translateKey('trip:status.completed') }).first().click();
  await phone.page.waitForTimeout(700);
  await phone.saveScreenshot('trip-completed');
});

test('trip without GPS, map or location', async ({ phone, server }) => {
  await startFirstTrip(server, { startsInMinutes: -3 });
  await phone.page.evaluate(() => window.preview.setHasTiles(false));
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.pressKey('today:continueTrip');
  await phone.waitForKey('driving:map.unavailable');
  await phone.page.evaluate(() => window.preview.services.store.dispatch({ type: 'guidance/clearFix', payload: 'lost' }));
  await phone.saveScreenshot('trip-no-gps-no-map');

  await phone.page.evaluate(() => window.preview.setHasTiles(true));
  await phone.setPosition({ lat: STOPS[0].lat + 0.002, lng: STOPS[0].lng + 0.001, heading: 350 });
  await phone.page.waitForTimeout(2_000);
  await phone.saveScreenshot('trip-approximate-line');

  await phone.setPermission('location', 'denied');
  await phone.saveScreenshot('trip-location-denied');

  await phone.pressKey('driving:nextStop.arrived');
  await phone.getButton(await phone.translateKey('driving:counts.add.boarded')).click({ clickCount: 62 });
  await phone.saveScreenshot('trip-over-capacity');
});
