import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import {
  buildErrorResponse,
  throwTimeout,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildActiveShift,
  buildShift,
} from '../../../../dev/testing/shift-factories';
import { openTab } from '../../../shared';
import type { ShiftPreview } from '../repositories/planner.repository';

const SHIFT = buildShift({ plannedStart: '2099-01-12T02:30:00Z' });

function renderDispatcherApp(handlers: Record<string, StubHandler>) {
  const user = buildUser({ id: 'dispatcher-1', role: 'dispatcher' });
  return renderApp({ user, handlers });
}

function buildPreview(overrides: Partial<ShiftPreview> = {}): ShiftPreview {
  return {
    headwayMinutes: 30,
    minHeadwayMinutes: 10,
    hasReturnRoute: false,
    trips: SHIFT.trips,
    refusal: null,
    conflicts: [],
    isStartOverdue: false,
    ...overrides,
  };
}

async function openPlanner(
  preview: ShiftPreview,
  seriesHandler: StubHandler = null,
) {
  const app = await renderDispatcherApp({
    'POST /shift-previews': preview,
    'POST /shift-series': seriesHandler,
  });
  await app.navigateWith(navigation =>
    navigation.navigate('ShiftPlanner', { sourceShift: SHIFT }),
  );
  await screen.findByLabelText('Minutes between trips');
  return app;
}

async function openShift(
  shift: typeof SHIFT,
  handlers: Record<string, StubHandler>,
) {
  const app = await renderDispatcherApp({
    'GET /shifts/shift-1': shift,
    ...handlers,
  });
  await app.navigateWith(navigation =>
    navigation.navigate('PlannedShift', { shiftId: shift.id }),
  );
  return app;
}

async function confirmSheet(title: string, label: string): Promise<void> {
  const sheet = within(await screen.findByLabelText(title));
  fireEvent.press(sheet.getByRole('button', { name: label }));
}

describe('planner', () => {
  it('names a conflict and blocks saving', async () => {
    const conflict = { ...SHIFT, driver: buildUser({ id: 'driver-2' }) };

    await openPlanner(buildPreview({ conflicts: [conflict] }));

    expect(
      screen.getByText(/Bus 2140 already has a shift: .*06:30 – 07:30/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Resolve/ })).toBeDisabled();
  });

  it('names the minimum of a headway that is too short', async () => {
    const error = { code: 'headway_too_short', message: '' };
    const refusal = {
      ...error,
      details: { minMinutes: 34 },
      fields: [{ ...error, field: 'headwayMinutes' }],
    };

    await openPlanner(buildPreview({ refusal, trips: [] }));

    expect(screen.getByText(/takes 34 min/)).toBeOnTheScreen();
  });

  it('saves the date picked in the calendar', async () => {
    const { http } = await openPlanner(buildPreview(), { shifts: [SHIFT] });
    await pressButton(/^Date/);
    await pressButton('Next month');
    fireEvent.press(screen.getByRole('radio', { name: / 20 February/ }));

    await pressButton('Assign shift');

    expect(http.getRequests('POST /shift-series')[0]?.body).toMatchObject({
      periods: [{ plannedStart: '2099-02-20T02:30:00.000Z' }],
    });
  });

  it('keeps the plan after a failed save', async () => {
    await openPlanner(buildPreview(), throwTimeout);
    await pressButton('Longer interval');

    await pressButton('Assign shift');

    await screen.findByText(/did not answer in time/);
    expect(screen.getByLabelText('Minutes between trips')).toHaveDisplayValue(
      '35',
    );
  });
});

it('updates the day view on a shift event', async () => {
  const app = await renderDispatcherApp({
    'GET /shifts': { items: [], nextCursor: null },
  });
  await app.navigateWith(navigation => openTab(navigation, 'Shifts'));
  await screen.findByText('No shifts on this day');

  app.http.handlers['GET /shifts'] = { items: [SHIFT], nextCursor: null };
  act(() =>
    getLatestSocket().deliverEvent('shift:updated', {
      shiftId: SHIFT.id,
      status: 'assigned',
    }),
  );

  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
});

describe('shift screen', () => {
  it('explains a cancellation that came after the start', async () => {
    await openShift(SHIFT, {
      'POST /shifts/shift-1/cancel': buildErrorResponse(
        409,
        'shift_not_assigned',
      ),
    });

    await pressButton('Cancel shift');
    await confirmSheet('Cancel this shift?', 'Cancel shift');

    expect(await screen.findByText(/already started/)).toBeOnTheScreen();
  });

  it('moves an active shift to the chosen vehicle', async () => {
    const route = 'POST /shifts/shift-1/change-vehicle';
    const spare = { ...SHIFT.vehicle, id: 'vehicle-2', fleetNo: '1877' };
    const { http } = await openShift(buildActiveShift(), {
      'GET /vehicles': { items: [spare], nextCursor: null },
      [route]: SHIFT,
    });

    await pressButton('Change vehicle');
    await pressButton(/Bus 1877/);
    await confirmSheet('Change to Bus 1877?', 'Change vehicle');

    await waitFor(() =>
      expect(http.getRequests(route)[0]?.body).toEqual({ vehicleId: spare.id }),
    );
  });
});
