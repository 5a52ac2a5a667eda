import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { DRIVER_STAFF_ID, startFirstTrip, STOPS } from '../support/scenarios';

const LAT_DEGREES_PER_30_M = 0.00027;

async function openRunningTrip(phone: Phone): Promise<void> {
  await phone.signIn(DRIVER_STAFF_ID);
  await phone.getButton('Continue trip').click();
}

test('acceptance check 3: a position 30 m from stop 2 marks it and updates the delay', async ({
  phone,
  server,
}) => {
  const { trip, driverApi } = await startFirstTrip(server, {
    startsInMinutes: -15,
  });
  const fetchTrip = () =>
    driverApi.get('/trips/{trip_id}', { path: { trip_id: trip.id } });
  const initialDelaySec = (await fetchTrip()).delaySec;
  await openRunningTrip(phone);

  await phone.setPosition({
    lat: STOPS[1].lat - LAT_DEGREES_PER_30_M,
    lng: STOPS[1].lng,
  });

  await expect(
    phone.page.getByRole('heading', { name: 'Market' }),
  ).toBeVisible();
  await expect(phone.getText(/Arrived \d\d:\d\d · 1\d min late/)).toBeVisible();
  await expect
    .poll(async () =>
      (await fetchTrip()).stopEvents.map(event => event.arrivedAt !== null),
    )
    .toEqual([false, true, false]);
  expect((await fetchTrip()).delaySec).not.toBe(initialDelaySec);
});

test('acceptance check 4: 5 boarded at stop 1 and 2 alighted at stop 2 leave a load of 3', async ({
  phone,
  server,
}) => {
  const { trip, driverApi } = await startFirstTrip(server);
  await openRunningTrip(phone);

  await phone.setPosition(STOPS[0]);
  await phone.getButton('One more boarding').click({ clickCount: 5 });
  await expect(phone.getText('5 on board')).toBeVisible();
  await phone.setPosition(STOPS[1]);
  await expect(phone.getText('Passengers · stop 2 of 3')).toBeVisible();
  await phone.getButton('One more alighting').click({ clickCount: 2 });

  await expect(phone.getText('3 on board')).toBeVisible();
  await expect
    .poll(
      async () =>
        (
          await driverApi.get('/trips/{trip_id}', {
            path: { trip_id: trip.id },
          })
        ).load,
    )
    .toBe(3);
});

test('acceptance check 10: with location denied, Trip prompts and the manual arrival works', async ({
  phone,
  server,
}) => {
  const { trip, driverApi } = await startFirstTrip(server);
  await phone.setPermission('location', 'denied');
  await openRunningTrip(phone);

  await expect(
    phone.page.getByRole('heading', { name: 'Location is off' }),
  ).toBeVisible();
  await phone.getButton('Open settings').click();
  await phone.getButton('Arrived at stop').click();

  expect(
    await phone.page.evaluate(
      () => window.preview.adapters.state.settingsOpenCount,
    ),
  ).toBe(1);
  await expect(phone.getText('Passengers · stop 1 of 3')).toBeVisible();
  await expect
    .poll(
      async () =>
        (
          await driverApi.get('/trips/{trip_id}', {
            path: { trip_id: trip.id },
          })
        ).stopEvents[0]?.arrivedAt,
    )
    .toBeTruthy();
});

test("the phone's position reaches the server and is answered with a prediction", async ({
  phone,
  server,
}) => {
  await startFirstTrip(server);
  await phone.signIn(DRIVER_STAFF_ID);
  const prediction = phone.page.evaluate(
    () =>
      new Promise(resolve =>
        window.preview.services.realtime.onEvent(
          'trip:updated',
          event => event.prediction && resolve(event.prediction),
        ),
      ),
  );

  await phone.setPosition({
    lat: STOPS[0].lat + 5 * LAT_DEGREES_PER_30_M,
    lng: STOPS[0].lng,
  });

  expect(await prediction).toMatchObject({ stops: [{}, {}] });
});
