import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import {
  buildBoardPosition,
  buildBoardSnapshot,
  buildBoardVehicle,
} from '../../../../dev/testing/board-factories';
import { buildUser } from '../../../../dev/testing/factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import {
  throwTimeout,
  type StubHandler,
} from '../../../../dev/testing/http-stub';
import { createTestAdapters } from '../../../../dev/testing/launch-app';
import { renderApp } from '../../../../dev/testing/render-app';
import { testMap } from '../../../../dev/testing/test-map';
import type { MapMarkerProps, MapViewProps } from '../../../platform';
import { ListRow } from '../../../shared';

jest.mock('../../../shared/components/list-row.component', () => {
  const actual = jest.requireActual(
    '../../../shared/components/list-row.component',
  );
  return { ...actual, ListRow: jest.fn(actual.ListRow) };
});

const VIEWPORT = {
  southWest: { lat: 25, lng: 55 },
  northEast: { lat: 25.4, lng: 55.4 },
  zoom: 11,
};

function MapWithViewport(props: MapViewProps) {
  const { onViewportChange } = props;
  useEffect(() => onViewportChange?.(VIEWPORT), [onViewportChange]);
  return <testMap.View {...props} />;
}

const Marker = jest.fn((props: MapMarkerProps) => (
  <testMap.Marker {...props} />
));

function renderBoard(board: StubHandler) {
  const adapters = createTestAdapters();
  adapters.map = { ...testMap, View: MapWithViewport, Marker };
  return renderApp({
    user: buildUser({ role: 'dispatcher' }),
    adapters,
    handlers: { 'GET /board': board, 'GET /reports/summary': { openCount: 3 } },
  });
}

function deliverEvent(name: string, payload: unknown): Promise<void> {
  return act(async () => getLatestSocket().deliverEvent(name, payload));
}

/** Bus 1 stands apart. The others fill a grid whose rows are 1 km apart. */
function buildLargeFleet() {
  const others = Array.from({ length: 1399 }, (_, index) =>
    buildBoardVehicle(index + 2, {
      lat: 25.01 + (index % 10) / 100,
      lng: 55.01 + index / 5000,
    }),
  );
  return buildBoardSnapshot([buildBoardVehicle(1), ...others]);
}

const MIXED_FLEET = buildBoardSnapshot([
  buildBoardVehicle(1610),
  buildBoardVehicle(1904, { delaySec: 840, driverName: 'Salma Nasser' }),
]);

it('opens on the buses that need attention', async () => {
  await renderBoard(MIXED_FLEET);

  expect(
    await screen.findByRole('button', { name: /Bus 1904 · Salma/ }),
  ).toHaveTextContent(/Late 14 min/);
  expect(screen.queryByText(/Bus 1610/)).toBeNull();
});

it('shows the count of open reports', async () => {
  await renderBoard(MIXED_FLEET);

  expect(
    await screen.findByRole('button', { name: 'Open reports: 3' }),
  ).toBeVisible();
});

it('searches the whole fleet, whatever the filter', async () => {
  await renderBoard(MIXED_FLEET);
  fireEvent.press(await screen.findByRole('button', { name: 'Search' }));

  fireEvent.changeText(screen.getByLabelText('Search'), '١٦١٠');

  await waitFor(() => expect(screen.queryByText(/Bus 1904/)).toBeNull());
  expect(screen.getByText(/Bus 1610/)).toBeVisible();
});

it('refetches when a shift changes', async () => {
  const { http } = await renderBoard(buildBoardSnapshot([]));
  await screen.findByText('No buses in service');
  http.handlers['GET /board'] = MIXED_FLEET;

  await deliverEvent('shift:updated', {
    shiftId: 'shift-1904',
    status: 'active',
  });

  expect(await screen.findByText(/Bus 1904/)).toBeVisible();
});

it('keeps the buses and says that it is not live when a refetch fails', async () => {
  const { http, services } = await renderBoard(MIXED_FLEET);
  await screen.findByText(/Live · 2 buses/);
  http.handlers['GET /board'] = throwTimeout;

  await act(() => services.queryClient.invalidateQueries());

  expect(await screen.findByText(/Not live/)).toBeVisible();
  expect(screen.getByText(/Bus 1904/)).toBeVisible();
});

it('counts the flagged shifts', async () => {
  await renderBoard({ ...MIXED_FLEET, flaggedShiftCount: 2 });

  expect(
    await screen.findByRole('button', { name: '2 flagged shifts to review' }),
  ).toBeVisible();
});

it('offers the next missing step on an empty database', async () => {
  const setup = {
    hasRoute: true,
    hasVehicle: false,
    hasDriver: false,
    hasShift: false,
  };

  await renderBoard(buildBoardSnapshot([], { setup }));

  expect(
    await screen.findByRole('button', { name: 'Add a vehicle' }),
  ).toBeVisible();
});

it('mounts only a window of the rows of 1,400 buses', async () => {
  await renderBoard(buildLargeFleet());

  const rows = await screen.findAllByText(/^Bus \d+ ·/);

  expect(rows.length).toBeLessThan(50);
});

it('renders one row and one marker when one of 1,400 buses moves', async () => {
  await renderBoard(buildLargeFleet());
  await screen.findByLabelText('Bus 1: On time');
  jest.mocked(ListRow).mockClear();
  Marker.mockClear();

  await deliverEvent('board:updated', {
    positions: [buildBoardPosition(1, { lat: 25.21 })],
  });

  await waitFor(() => expect(Marker).toHaveBeenCalled());
  expect(Marker.mock.calls.map(([props]) => props.coordinate.lat)).toEqual([
    25.21,
  ]);
  expect(jest.mocked(ListRow).mock.calls.map(([props]) => props.title)).toEqual(
    ['Bus 1 · Rashid'],
  );
});
