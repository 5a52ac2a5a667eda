import { act, screen } from '@testing-library/react-native';

import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import {
  buildErrorResponse,
  throwTimeout,
} from '../../../../dev/testing/http-stub';
import { createTestAdapters } from '../../../../dev/testing/launch-app';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  addMinutes,
  buildActiveShift,
  buildShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import type { Shift } from '../../shift';

const TODAY_ROUTE = 'GET /shifts/today';

function renderToday(shift: Shift | null, adapters = createTestAdapters()) {
  return renderApp({
    adapters,
    handlers: {
      [TODAY_ROUTE]: buildToday(shift),
      'GET /shifts/shift-1/fares': { items: [], nextCursor: null },
    },
  });
}

it('says so when no shift is assigned', async () => {
  await renderToday(null);

  expect(await screen.findByText('No shift assigned today')).toBeVisible();
});

it('loads the shift on retry after a timeout', async () => {
  const { http } = await renderApp({
    handlers: { [TODAY_ROUTE]: throwTimeout },
  });
  await screen.findByText('This is taking too long');
  http.handlers[TODAY_ROUTE] = buildToday(buildShift());

  await pressButton('Try again');

  expect(await screen.findByText('Assigned')).toBeVisible();
});

it("judges the start window by the server's clock", async () => {
  const plannedStart = addMinutes(Date.now(), 180);
  const { http, services } = await renderToday(buildShift({ plannedStart }));
  expect(await screen.findByRole('button', { name: / from / })).toBeDisabled();

  http.clockOffsetMs = 180 * 60_000;
  await act(() => services.api.get('/health'));

  expect(screen.getByRole('button', { name: 'Start shift' })).toBeEnabled();
});

it('asks for the notification permission at Start shift', async () => {
  const adapters = createTestAdapters();
  adapters.state.permissions.notifications = 'undetermined';
  await renderToday(buildShift(), adapters);

  await pressButton('Start shift');

  expect(adapters.state.permissions.notifications).toBe('granted');
});

it('keeps the shift assigned when the phone cannot store its start', async () => {
  const { adapters } = await renderToday(buildShift());
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('full'));

  await pressButton('Start shift');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Assigned')).toBeVisible();
});

it('names the trips that End shift would cancel', async () => {
  await renderToday(buildActiveShift());

  await pressButton('End shift');

  expect(
    await screen.findByText(/1 remaining trip will be cancelled/),
  ).toBeOnTheScreen();
});

it('shows the cash to hand in and the unsent items of a shift ended offline', async () => {
  const { http, services } = await renderToday(buildActiveShift());
  await screen.findByLabelText('Cash, AED: 0.00');
  http.isReachable = false;
  await act(() =>
    services.queue.enqueueWrite({
      kind: 'fare.create',
      body: { tripId: 'shift-1-trip-1', method: 'cash', amount: '7.50' },
    }),
  );

  await pressButton('End shift');
  await pressButton('End shift now');

  expect(
    await screen.findByLabelText('Cash to hand in: AED 7.50'),
  ).toBeVisible();
  expect(screen.getByText('Some records are not sent yet')).toBeVisible();
});

it('explains a shift that dispatch has cancelled', async () => {
  const { http } = await renderToday(buildShift());
  await screen.findByText('Assigned');
  const closedShift = buildShift({ status: 'cancelled' });
  http.handlers[TODAY_ROUTE] = { ...buildToday(null), closedShift };

  act(() => getLatestSocket().deliverEvent('shift:updated', {}));

  expect(
    await screen.findByText('Dispatch cancelled this shift'),
  ).toBeVisible();
});

it("shows the server's estimated times in Shift detail", async () => {
  const { http } = await renderToday(buildActiveShift());
  const estimate = {
    tripId: 'shift-1-trip-1',
    estimatedStart: '2027-01-12T05:21:00Z',
    estimatedEnd: '2027-01-12T06:27:00Z',
  };
  http.handlers['GET /shifts/shift-1/estimates'] = { trips: [estimate] };

  await pressButton(/Trip 1 of 2/);

  expect(await screen.findByText('Estimated 09:21 – 10:27')).toBeVisible();
});

it("denies access to another driver's shift", async () => {
  const { http, navigateWith } = await renderToday(null);
  http.handlers['GET /shifts/other'] = buildErrorResponse(403, 'access_denied');

  await navigateWith(navigation =>
    navigation.navigate('ShiftDetail', { shiftId: 'other' }),
  );

  expect(await screen.findByText('Access denied')).toBeVisible();
});
