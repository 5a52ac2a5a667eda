import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';

import {
  buildDue,
  buildNotification,
  buildPage,
  HOUR_MS,
  subtractHours,
} from '../../../../dev/testing/dues-factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import {
  throwTimeout,
  type StubHandler,
  type StubRequest,
} from '../../../../dev/testing/http-stub';
import {
  createTestAdapters,
  stopLaunchedApps,
} from '../../../../dev/testing/launch-app';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildActiveShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { openTab } from '../../../shared';

const notifiedDue = buildDue();
const otherDue = buildDue({ id: 'fare-2', accountRef: 'AC-7', localId: null });
const HANDLERS: Record<string, StubHandler> = {
  'GET /shifts/today': buildToday(buildActiveShift()),
  'GET /notifications': buildPage(buildNotification()),
  'GET /dues': ({ query }: StubRequest) =>
    query.notificationId
      ? buildPage(notifiedDue)
      : buildPage(notifiedDue, otherDue),
};

async function openDues(handlers: Record<string, StubHandler> = {}) {
  const app = await renderApp({ handlers: { ...HANDLERS, ...handlers } });
  await app.navigateWith(navigation => openTab(navigation, 'Dues'));
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('counts overdue fares on the tab', async () => {
  await renderApp({ handlers: HANDLERS });

  expect(await screen.findByRole('tab', { name: 'Dues, 2' })).toBeOnTheScreen();
});

it('turns a cached due overdue by the clock after an offline restart', async () => {
  const { adapters, http } = await openDues({
    'GET /dues': buildPage(buildDue({ createdAt: subtractHours(23) })),
  });
  await screen.findByText('Pending · 1 fare');
  cleanup();
  stopLaunchedApps();
  http.isReachable = false;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * HOUR_MS);

  const app = await renderApp({ adapters, http });
  await app.navigateWith(navigation => openTab(navigation, 'Dues'));

  expect(await screen.findByText('Overdue · 1 fare')).toBeOnTheScreen();
});

it("ages dues by the server's clock when the phone's is 3 hours slow", async () => {
  const app = await renderApp({ handlers: HANDLERS });
  app.http.clockOffsetMs = 3 * HOUR_MS;
  app.http.handlers['GET /dues'] = buildPage(notifiedDue);
  await act(() => app.services.queryClient.invalidateQueries());

  await app.navigateWith(navigation => openTab(navigation, 'Dues'));

  expect(await screen.findByText('29 hours')).toBeOnTheScreen();
});

it('empties when dispatch settles the dues', async () => {
  const { http } = await openDues();
  await screen.findByText('AC-102');
  http.handlers['GET /dues'] = buildPage();

  act(() => getLatestSocket().deliverEvent('dues:updated', {}));

  expect(await screen.findByText('Nothing is owed')).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  await openDues({ 'GET /dues': throwTimeout });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

it('opens the dues of the notification that launched the app', async () => {
  const adapters = createTestAdapters();
  adapters.notifications.launchData = {
    channelId: 'dues',
    id: 'notification-1',
    revision: '1',
  };

  await renderApp({ adapters, handlers: HANDLERS });

  await screen.findByText('Dues from your notification');
  expect(screen.getByText('AC-102')).toBeOnTheScreen();
  expect(screen.queryByText('AC-7')).toBeNull();
});

it('marks the tapped revision of a notification read', async () => {
  const { http } = await openDues();
  fireEvent.press(await screen.findByLabelText('Notifications, 1 unread'));

  fireEvent.press(await screen.findByText('Post-paid fares overdue'));

  await screen.findByText('Dues from your notification');
  expect(http.getSyncedItems()).toMatchObject([
    {
      kind: 'notification.read',
      body: { notifications: [{ id: 'notification-1', revision: 1 }] },
    },
  ]);
});

it('clears the unread count of a notification that is tapped offline', async () => {
  const { http } = await openDues();
  fireEvent.press(await screen.findByLabelText('Notifications, 1 unread'));
  const row = await screen.findByText('Post-paid fares overdue');
  http.isReachable = false;

  fireEvent.press(row);

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

describe('with the notification permission denied', () => {
  function renderDeniedApp() {
    const adapters = createTestAdapters();
    adapters.state.permissions.notifications = 'denied';
    return renderApp({ adapters, handlers: HANDLERS });
  }

  it('shows the reminder and the overdue fares on Today', async () => {
    await renderDeniedApp();

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(await screen.findByText(/2 overdue fares/)).toBeOnTheScreen();
  });

  it('still lists the notifications', async () => {
    const app = await renderDeniedApp();

    await app.navigateWith(navigation => navigation.navigate('Notifications'));

    expect(
      await screen.findByText('Post-paid fares overdue'),
    ).toBeOnTheScreen();
  });
});
