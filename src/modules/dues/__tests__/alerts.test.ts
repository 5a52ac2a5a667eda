import { waitFor } from '@testing-library/react-native';

import {
  buildNotification,
  buildPage,
} from '../../../../dev/testing/dues-factories';
import { buildUser } from '../../../../dev/testing/factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import {
  launchApp,
  stopLaunchedApps,
  type LaunchedApp,
  type LaunchOptions,
} from '../../../../dev/testing/launch-app';
import {
  buildActiveShift,
  buildShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { sessionActions, settingsActions, type Schemas } from '../../../core';
import type { Shift } from '../../shift';

type AppNotification = Schemas['NotificationResponse'];

const shiftBetweenTrips = buildActiveShift({}, { status: 'completed' });

async function waitForIdle({ services }: LaunchedApp): Promise<void> {
  await new Promise(resolve => setTimeout(resolve, 0));
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0), {
    interval: 5,
  });
}

async function launchOnShift(shift: Shift | null, options?: LaunchOptions) {
  const app = await launchApp({
    handlers: {
      'GET /shifts/today': buildToday(shift),
      'GET /notifications': buildPage(),
    },
    ...options,
  });
  await waitForIdle(app);
  return app;
}

async function deliverBySocket(
  app: LaunchedApp,
  notification: AppNotification = buildNotification(),
): Promise<void> {
  app.http.handlers['GET /notifications'] = buildPage(notification);
  getLatestSocket().deliverEvent('due:pending', { notification });
  await waitForIdle(app);
}

async function deliverByPush(
  app: LaunchedApp,
  notification: AppNotification = buildNotification(),
): Promise<void> {
  const payload = { notification };
  app.adapters.push.deliverMessage({ event: 'due:pending', payload });
  await waitForIdle(app);
}

function getSilentFlags({ adapters }: LaunchedApp): boolean[] {
  return adapters.notifications.history.map(alert => alert.isSilent);
}

it('shows count, total and bus on the dues channel', async () => {
  const app = await launchOnShift(shiftBetweenTrips);

  await deliverBySocket(app);

  expect(app.adapters.notifications.history).toMatchObject([
    {
      channel: { id: 'dues', name: 'Post-paid dues' },
      title: 'Post-paid fares overdue',
      body: '3 fares · AED 17.50 · bus 2140',
      isSilent: false,
    },
  ]);
});

it.each([
  [1, 'أجرة واحدة'],
  [2, 'أجرتان'],
  [3, '3 أجور'],
  [11, '11 أجرة'],
  [100, '100 أجرة\u2069'],
])('words %i fares in Arabic', async (fareCount, expectedText) => {
  const app = await launchOnShift(shiftBetweenTrips);
  app.services.store.dispatch(settingsActions.setLanguage('ar'));

  await deliverBySocket(app, buildNotification({ fareCount }));

  expect(app.adapters.notifications.history[0]?.body).toContain(expectedText);
});

it('shows a notification that arrives by socket and by push once', async () => {
  const app = await launchOnShift(shiftBetweenTrips);
  await deliverBySocket(app);

  await deliverByPush(app);

  expect(app.adapters.notifications.history).toHaveLength(1);
});

it('shows a push while the server is unreachable', async () => {
  const app = await launchOnShift(shiftBetweenTrips);
  app.http.isReachable = false;

  await deliverByPush(app);

  expect(app.adapters.notifications.getDisplayed()).toHaveLength(1);
});

it('ignores a push for another user', async () => {
  const app = await launchOnShift(shiftBetweenTrips);

  await deliverByPush(app, buildNotification({ recipientId: 'driver-2' }));

  expect(app.adapters.notifications.history).toEqual([]);
});

it('finds a dropped event by polling', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const app = await launchOnShift(shiftBetweenTrips);
  app.http.handlers['GET /notifications'] = buildPage(buildNotification());

  await jest.advanceTimersByTimeAsync(61_000);

  stopLaunchedApps();
  jest.useRealTimers();
  expect(app.adapters.notifications.history).toHaveLength(1);
});

it.each([
  ['without a shift', null],
  ['before Start shift', buildShift()],
])('makes no sound for a driver %s', async (_, shift) => {
  const app = await launchOnShift(shift);

  await deliverBySocket(app);

  expect(getSilentFlags(app)).toEqual([true]);
});

it('sounds for a dispatcher', async () => {
  const user = buildUser({ role: 'dispatcher' });
  const app = await launchOnShift(null, { user });

  await deliverBySocket(app);

  expect(getSilentFlags(app)).toEqual([false]);
});

it('holds an alert during a running trip until End trip', async () => {
  const app = await launchOnShift(buildActiveShift());
  await deliverBySocket(app);
  expect(getSilentFlags(app)).toEqual([]);
  app.http.isReachable = false;

  await app.services.queue.enqueueWrite({
    kind: 'trip.end',
    targetId: 'shift-1-trip-1',
    body: {},
  });

  await waitFor(() => expect(getSilentFlags(app)).toEqual([false]));
});

it('repeats no alert after a restart', async () => {
  const app = await launchOnShift(shiftBetweenTrips);
  await deliverBySocket(app);
  stopLaunchedApps();

  await launchOnShift(null, { adapters: app.adapters, http: app.http });

  expect(app.adapters.notifications.history).toHaveLength(1);
});

it('removes a withdrawn notification from the tray', async () => {
  const app = await launchOnShift(shiftBetweenTrips);
  await deliverBySocket(app);
  app.http.isReachable = false;

  getLatestSocket().deliverEvent('notification:updated', {
    notification: buildNotification({ withdrawnAt: new Date().toISOString() }),
  });

  await waitFor(() =>
    expect(app.adapters.notifications.getDisplayed()).toEqual([]),
  );
});

it('clears the tray at sign-out', async () => {
  const app = await launchOnShift(shiftBetweenTrips);
  await deliverBySocket(app);

  app.services.store.dispatch(sessionActions.endSession({ hasExpired: false }));

  expect(app.adapters.notifications.getDisplayed()).toEqual([]);
});
