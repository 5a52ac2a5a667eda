import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import { createTestAdapters } from '../../../../dev/testing/launch-app';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildActiveShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { openTab } from '../../../shared';
import type { Report } from '../report.interface';

// Away from every stop, so that the phone records no arrival.
const POSITION = { lat: 25.2, lng: 55.28 };
const REPORT: Report = {
  id: 'report-1',
  localId: 'local-1',
  driverId: 'driver-1',
  driver: buildUser(),
  category: 'breakdown',
  text: 'Rear door will not close.',
  status: 'open',
  isUrgent: true,
  createdAt: '2027-01-12T05:00:00Z',
  ...POSITION,
  shiftId: null,
  tripId: null,
  trip: null,
  route: null,
  vehicle: null,
  replies: [],
  resolvedAt: null,
  resolvedBy: null,
};

describe('a new report', () => {
  async function openForm(adapters = createTestAdapters()) {
    const app = await renderApp({
      adapters,
      handlers: { 'GET /shifts/today': buildToday(buildActiveShift()) },
    });
    await app.navigateWith(navigation => navigation.navigate('NewReport'));
    await screen.findByText('Bus 2140');
    return app;
  }

  async function sendDelayReport(): Promise<void> {
    fireEvent.press(screen.getByRole('radio', { name: 'Delay' }));
    await pressButton('Send report');
  }

  it('carries the location and the running trip', async () => {
    const adapters = createTestAdapters();
    adapters.location.setPosition(POSITION);
    const { http } = await openForm(adapters);
    await screen.findByText('Accurate to 8 m');

    await sendDelayReport();

    expect(http.getSyncedItems()).toMatchObject([
      { body: { category: 'delay', tripId: 'shift-1-trip-1', ...POSITION } },
    ]);
  });

  it('is sent without a location when there is no fix', async () => {
    const { http } = await openForm();

    await sendDelayReport();

    expect(http.getSyncedItems()[0]?.body).not.toHaveProperty('lat');
  });

  it('asks for a missing category', async () => {
    await openForm();

    await pressButton('Send report');

    expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
  });

  it('hides the details field while the bus moves', async () => {
    const { adapters } = await openForm();
    await waitFor(() => expect(adapters.location.isTracking()).toBe(true));

    await act(async () =>
      adapters.location.setPosition({ ...POSITION, speedMps: 10 }),
    );

    expect(screen.queryByLabelText('Details')).toBeNull();
  });

  it('is listed as queued while offline', async () => {
    const { http, navigateWith } = await openForm();
    http.isReachable = false;
    await sendDelayReport();

    await navigateWith(navigation => navigation.navigate('MyReports'));

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });
});

describe('the Inbox', () => {
  const renderDispatcherApp = () =>
    renderApp({
      user: buildUser({ id: 'dispatcher-1', role: 'dispatcher' }),
      handlers: {
        'GET /reports': { items: [], nextCursor: null },
        'GET /reports/report-1': REPORT,
      },
    });

  it('shows a report as it arrives', async () => {
    const { http, navigateWith } = await renderDispatcherApp();
    await navigateWith(navigation => openTab(navigation, 'Inbox'));
    await screen.findByText('No open reports');
    http.handlers['GET /reports'] = { items: [REPORT], nextCursor: null };

    await act(async () => getLatestSocket().deliverEvent('report:updated', {}));

    expect(await screen.findByText(REPORT.text)).toBeOnTheScreen();
  });

  it('asks before resolving a report that has no reply', async () => {
    const { navigateWith } = await renderDispatcherApp();
    await navigateWith(navigation =>
      navigation.navigate('ReportDetail', { reportId: REPORT.id }),
    );

    await pressButton('Resolve');

    expect(
      await screen.findByText('Resolve without a reply?'),
    ).toBeOnTheScreen();
  });
});
