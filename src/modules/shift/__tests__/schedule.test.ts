import { waitFor } from '@testing-library/react-native';

import { SERVER_CONFIG } from '../../../../dev/testing/factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import { buildErrorResponse } from '../../../../dev/testing/http-stub';
import {
  launchApp,
  type LaunchedApp,
} from '../../../../dev/testing/launch-app';
import {
  addMinutes,
  buildActiveShift,
  buildShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { selectUnsentItems } from '../../../core';
import { shiftKeys } from '../repositories/shift.repository';
import {
  getCachedShifts,
  getCurrentShift,
  subscribeToCurrentShift,
} from '../services/schedule.service';
import { endShift, startShift } from '../services/shift-writes.service';
import type { Shift } from '../shift.interface';
import { buildSchedule } from '../utils/schedule.util';

const buildNextShift = (startMinutes: number): Shift =>
  buildShift({
    id: 'shift-2',
    plannedStart: addMinutes(Date.now(), startMinutes),
  });

async function launchWithShifts(
  shift: Shift,
  nextShift = buildNextShift(600),
): Promise<LaunchedApp> {
  const app = await launchApp({
    handlers: {
      'GET /shifts/today': buildToday(shift, [nextShift]),
      'GET /shifts/shift-2': nextShift,
    },
  });
  await waitFor(() => expect(getCachedShifts(app.services)).toHaveLength(2));
  return app;
}

it('restores a shift that was started offline after a restart', async () => {
  const { services, adapters, http } = await launchWithShifts(buildShift());
  http.isReachable = false;
  await startShift(services, 'shift-1');
  await services.persistor.flush();
  services.stopServices();

  const restarted = await launchApp({ user: null, adapters, http });

  expect(getCurrentShift(restarted.services)?.status).toBe('active');
});

it.each([
  [600, 'shift-2'],
  [25 * 60, undefined],
])(
  'follows a shift ended offline with the one in %i minutes only if it is due',
  async (startMinutes, expectedId) => {
    const { services, http } = await launchWithShifts(
      buildActiveShift(),
      buildNextShift(startMinutes),
    );
    http.isReachable = false;

    await endShift(services, 'shift-1');

    expect(getCurrentShift(services)?.id).toBe(expectedId);
  },
);

it('keeps a shift that the server calls missed while its start is waiting', async () => {
  const { services, http } = await launchWithShifts(buildShift());
  http.handlers['POST /sync'] = buildErrorResponse(503, 'database_unavailable');
  http.handlers['GET /shifts/today'] = buildToday(null);
  await startShift(services, 'shift-1');

  await services.queryClient.refetchQueries({ queryKey: shiftKeys.today });

  expect(getCurrentShift(services)?.status).toBe('active');
});

it('queues one start for a double tap', async () => {
  const { services, http } = await launchWithShifts(buildShift());
  http.isReachable = false;

  await Promise.all([1, 2].map(() => startShift(services, 'shift-1')));

  expect(selectUnsentItems(services.store.getState())).toHaveLength(1);
});

it('starts again after the server refused a start', async () => {
  const { services, http } = await launchWithShifts(buildShift());
  const error = { code: 'another_shift_active', message: '' };
  http.handlers['POST /sync'] = { results: [{ status: 409, error }] };
  await startShift(services, 'shift-1');
  await services.queue.flushQueue();
  http.isReachable = false;

  await startShift(services, 'shift-1');

  expect(getCurrentShift(services)?.status).toBe('active');
});

it('tells a subscriber when dispatch ends the shift', async () => {
  const { services, http } = await launchWithShifts(buildActiveShift());
  const shiftIds: unknown[] = [];
  subscribeToCurrentShift(services, shift => shiftIds.push(shift?.id));
  http.handlers['GET /shifts/today'] = buildToday(null);

  getLatestSocket().deliverEvent('shift:updated', { shiftId: 'shift-1' });

  await waitFor(() => expect(shiftIds).toEqual(['shift-1', undefined]));
});

it('skips a cached shift whose planned end passed without a start', () => {
  const shifts = [buildShift(), buildNextShift(120)];
  const today = buildToday(shifts[0] as Shift, shifts.slice(1));
  const nowMs = Date.parse(addMinutes(Date.now(), 61));

  const schedule = buildSchedule(today, shifts, SERVER_CONFIG, nowMs);

  expect(schedule.currentShift?.id).toBe('shift-2');
});
