import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { buildUser } from '../../../../dev/testing/factories';
import {
  throwTimeout,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { renderApp } from '../../../../dev/testing/render-app';
import { openTab } from '../../../shared';
import type { Metrics } from '../profile.interface';

const CODE_LABEL = 'Staff card QR code';

const METRICS: Metrics = {
  onTimePercent: 90.95,
  arrivalCount: 453,
  onTimeArrivalCount: 412,
  completedTripCount: 438,
  shiftHours: 584.2,
  averageRating: 4.72,
  ratingCount: 212,
  days: [88, 93, 79, null, 96, 90, 94].map((onTimePercent, index) => ({
    date: `2027-01-${String(6 + index).padStart(2, '0')}`,
    arrivalCount: onTimePercent ?? 0,
    onTimePercent,
  })),
  rules: {
    onTimeWindowDays: 30,
    ratingWindowDays: 90,
    minRatingCount: 5,
    scoreBands: [{ score: 5, minOnTimePercent: 90 }],
  },
};

function buildStaffToken() {
  return {
    token: 'staff-token',
    expiresAt: new Date(Date.now() + 120_000).toISOString(),
    refreshAt: new Date(Date.now() + 55_000).toISOString(),
    refreshIntervalSec: 55,
  };
}

async function renderProfile(
  handlers: Record<string, StubHandler> = {},
  user = buildUser(),
) {
  const app = await renderApp({
    user,
    handlers: {
      'GET /me/metrics': METRICS,
      'GET /me/shifts': { items: [], nextCursor: null },
      'GET /me/staff-token': buildStaffToken,
      ...handlers,
    },
  });
  await app.navigateWith(navigation => openTab(navigation, 'Profile'));
  return app;
}

async function renderStaffCard() {
  const app = await renderProfile();
  fireEvent.press(screen.getByRole('button', { name: 'Show staff card QR' }));
  await screen.findByLabelText(CODE_LABEL);
  return app;
}

describe('profile', () => {
  it("explains the on-time share with the driver's own counts", async () => {
    await renderProfile();

    fireEvent.press(
      await screen.findByRole('button', { name: 'On time, 30 d: 91%' }),
    );

    expect(
      await screen.findByText(/412 of 453 stops on time/),
    ).toBeOnTheScreen();
  });

  it('offers the staff card when the figures cannot load', async () => {
    await renderProfile({ 'GET /me/metrics': throwTimeout });

    await screen.findByRole('button', { name: 'Try again' });

    expect(
      screen.getByRole('button', { name: 'Show staff card QR' }),
    ).toBeEnabled();
  });

  it('draws the newest day at the left in Arabic', async () => {
    await renderProfile({}, buildUser({ locale: 'ar' }));
    const chart = await screen.findByTestId('weekly-chart', {
      includeHiddenElements: true,
    });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    const bars = screen.UNSAFE_getByType(BarChart).props.data;
    expect([bars[0].value, bars[6].value]).toEqual([94, 88]);
  });
});

describe('staff card', () => {
  afterEach(() => act(() => focusManager.setFocused(undefined)));

  it.each([
    [
      'closed',
      () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
    ],
    ['in the background', () => focusManager.setFocused(false)],
  ])('raises the brightness until it is %s', async (_, leaveCard) => {
    const { adapters } = await renderStaffCard();
    expect(adapters.state.isBrightnessRaised).toBe(true);

    await act(async () => leaveCard());

    expect(adapters.state.isBrightnessRaised).toBe(false);
  });

  it('withdraws the code before it expires', async () => {
    const { http, services } = await renderStaffCard();

    http.clockOffsetMs = 119_500;
    await act(() => services.api.get('/health'));

    expect(screen.queryByLabelText(CODE_LABEL)).not.toBeOnTheScreen();
  });

  it('explains why there is no code offline', async () => {
    const { http, services } = await renderStaffCard();

    http.isReachable = false;
    await act(() => services.queryClient.invalidateQueries());

    expect(await screen.findByText('No code while offline')).toBeOnTheScreen();
  });
});
