import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPosition,
  buildRunningShift,
  GUIDED_ROUTE_VERSION,
} from '../../../../dev/testing/driving-factories';
import { createTestAdapters } from '../../../../dev/testing/launch-app';
import { pressButton } from '../../../../dev/testing/press-button';
import {
  addMinutes,
  buildActiveShift,
  buildShift,
} from '../../../../dev/testing/shift-factories';
import { selectProgress } from '../../guidance';
import { guidanceActions } from '../../guidance/store/guidance.slice';
import { lightColors } from '../../../shared';
import * as countSteppers from '../components/stops/count-steppers.component';
import * as stopList from '../components/stops/stop-list.component';
import * as mapAvailability from '../hooks/map-availability.hook';
import {
  deliverPrediction,
  moveBus,
  openTrip,
  TRIP_ID,
} from './trip-screen.support';

afterEach(() => {
  jest.restoreAllMocks();
});

describe('before the trip', () => {
  it('counts down to the planned departure', async () => {
    await openTrip(
      buildShift({
        status: 'active',
        plannedStart: addMinutes(Date.now(), 12),
      }),
    );

    expect(
      screen.getByRole('heading', { name: /^(12:00|11:\d\d)$/ }),
    ).toBeOnTheScreen();
  });

  it('cannot start before the shift', async () => {
    await openTrip(buildShift());

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  it('shows the location disclosure before the system prompt', async () => {
    const adapters = createTestAdapters();
    adapters.state.permissions.location = 'undetermined';
    await openTrip(buildShift({ status: 'active' }), adapters);
    await screen.findByText(/also when the app is closed/);
    expect(adapters.state.permissions.location).toBe('undetermined');

    await pressButton('Continue');

    expect(adapters.location.isTracking()).toBe(true);
  });
});

describe('while driving', () => {
  it('shows the next turn with its distance and the turn after it', async () => {
    await moveBus(await openTrip(), buildPosition(100));

    expect(screen.getByRole('heading', { name: '200 m' })).toBeOnTheScreen();
    expect(screen.getByText('Turn right onto Dock St')).toBeOnTheScreen();
    expect(screen.getByText('Turn left')).toBeOnTheScreen();
  });

  it('says "Head to" over a dashed line when the line only joins the stops', async () => {
    const routeVersions = [
      { ...GUIDED_ROUTE_VERSION, isLineApproximate: true },
    ];

    await moveBus(
      await openTrip(buildRunningShift({ routeVersions })),
      buildPosition(100),
    );

    expect(screen.getByText('Head to Market')).toBeOnTheScreen();
    expect(
      screen
        .getAllByTestId('map-polyline')
        .filter(line => !line.props.isDashed),
    ).toEqual([]);
  });

  it("shows the server's delay and traffic, and colors the slow segment", async () => {
    await moveBus(await openTrip(), buildPosition(100));

    await deliverPrediction();

    expect(await screen.findByText('Traffic adds 2 min')).toBeOnTheScreen();
    expect(screen.getByText('+9 min')).toBeOnTheScreen();
    expect(
      screen.getAllByTestId('map-polyline').map(line => line.props.color),
    ).toContain(lightColors.routeLineSlow);
  });

  it('keeps guiding offline, with traffic unavailable', async () => {
    const app = await openTrip();
    await deliverPrediction();
    app.http.isReachable = false;

    await act(async () => app.adapters.setConnected(false));
    await moveBus(app, buildPosition(100));

    expect(screen.getByText('Traffic unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Turn right onto Dock St')).toBeOnTheScreen();
  });

  it('shows the way back when off the route', async () => {
    const offRoutePosition = buildPosition(150, { lng: 55.272 });

    await moveBus(
      await openTrip(),
      buildPosition(100),
      offRoutePosition,
      offRoutePosition,
    );

    expect(screen.getByText(/The route is 200 m away/)).toBeOnTheScreen();
  });

  it('shows "No GPS" when the signal is lost', async () => {
    const { services } = await openTrip();

    await act(async () =>
      services.store.dispatch(guidanceActions.clearFix('lost')),
    );

    expect(screen.getByRole('heading', { name: 'No GPS' })).toBeOnTheScreen();
  });

  it('says so when the map is unavailable', async () => {
    jest
      .spyOn(mapAvailability, 'useMapAvailability')
      .mockReturnValue({ isMapUnavailable: true, markTilesLoaded() {} });

    await openTrip();

    expect(screen.getByText(/Map unavailable/)).toBeOnTheScreen();
  });

  it('keeps the screen awake only while it is open', async () => {
    const { adapters } = await openTrip();
    expect(adapters.state.isKeptAwake).toBe(true);

    await pressButton('Back');

    expect(adapters.state.isKeptAwake).toBe(false);
  });
});

it('saves a preset cash fare in three taps', async () => {
  const { http } = await openTrip();

  await pressButton('Add fare');
  fireEvent.press(await screen.findByRole('radio', { name: 'Cash' }));
  await pressButton('Save cash fare');

  await waitFor(() =>
    expect(http.getSyncedItems()).toMatchObject([
      { kind: 'fare.create', body: { tripId: TRIP_ID, method: 'cash' } },
    ]),
  );
});

it('opens the fares from the stop list between stops', async () => {
  await openTrip();
  await pressButton(/Next stop · 1 of 3/);

  await pressButton(/fares/i);

  expect(await screen.findByText(/^Trip 1 · to /)).toBeOnTheScreen();
});

describe('at a stop', () => {
  it('warns above capacity and still saves the count', async () => {
    const vehicle = { ...buildShift().vehicle, capacity: 1 };
    await moveBus(
      await openTrip(buildRunningShift({ vehicle })),
      buildPosition(0),
    );

    await pressButton('One more boarding');
    await pressButton('One more boarding');

    expect(await screen.findByText('Over capacity by 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Boarding: 2')).toBeOnTheScreen();
  });

  it('returns to the next stop when the bus drives on', async () => {
    const app = await openTrip();
    await moveBus(app, buildPosition(0));
    await screen.findByText('Passengers · stop 1 of 3');

    await moveBus(app, buildPosition(40), buildPosition(80));

    expect(screen.getByText('Next stop · 2 of 3')).toBeOnTheScreen();
  });

  it('tells an early driver to hold', async () => {
    await moveBus(
      await openTrip(
        buildRunningShift({ plannedStart: addMinutes(Date.now(), -1) }),
      ),
      buildPosition(554),
    );

    expect(
      await screen.findByRole('heading', { name: /^Hold until \d\d:\d\d$/ }),
    ).toBeOnTheScreen();
  });

  it('corrects the count of an earlier stop from the stop list', async () => {
    await openTrip();
    await pressButton('Arrived at stop');
    await pressButton('One more boarding');
    await pressButton('Done');
    await pressButton(/Next stop · 2 of 3/);
    await pressButton(/1 on · 0 off/);

    await pressButton('One fewer boarding');

    expect(
      await screen.findByLabelText('On board: 0/60', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('re-renders neither the steppers nor the stop list on a fix', async () => {
    const steppersSpy = jest.spyOn(countSteppers, 'CountSteppers');
    const listSpy = jest.spyOn(stopList, 'StopList');
    const app = await openTrip();
    await moveBus(app, buildPosition(0));
    await pressButton(/Passengers · stop 1 of 3/);
    await screen.findByText('Library');
    await act(async () => {});
    const countRenders = () => [
      steppersSpy.mock.calls.length,
      listSpy.mock.calls.length,
    ];
    const expectedCounts = countRenders();

    // Synchronous, so that no timer or response can cause a render in between.
    act(() => app.adapters.location.setPosition(buildPosition(30)));

    expect(selectProgress(app.services.store.getState()).distanceM).toBeCloseTo(
      30,
      0,
    );
    expect(Math.min(...expectedCounts)).toBeGreaterThan(0);
    expect(countRenders()).toEqual(expectedCounts);
  });
});

describe('ending the trip', () => {
  it('asks first while stops are still ahead', async () => {
    await openTrip();

    await pressButton('End trip');

    expect(
      await screen.findByText(/3 stops are still ahead/),
    ).toBeOnTheScreen();
  });

  it('moves on to the next trip from the last stop', async () => {
    await moveBus(await openTrip(), buildPosition(554), buildPosition(1100));
    await screen.findByText('Passengers · stop 3 of 3');

    await pressButton('End trip');

    expect(
      await screen.findByRole('button', { name: 'Start trip' }),
    ).toBeEnabled();
  });

  it('shows a completed trip read-only, with its skipped stops', async () => {
    await openTrip(buildActiveShift({}, { status: 'completed' }));

    expect(screen.getAllByText('Skipped')).toHaveLength(3);
    expect(
      screen.queryByRole('button', { name: 'Arrived at stop' }),
    ).toBeNull();
  });
});
