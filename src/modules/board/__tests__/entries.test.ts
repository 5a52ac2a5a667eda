import {
  BOARD_ROUTE,
  buildBoardPosition,
  buildBoardSnapshot,
  buildBoardVehicle,
  getTimeAgo,
} from '../../../../dev/testing/board-factories';
import { SERVER_CONFIG } from '../../../../dev/testing/factories';
import type {
  BoardEntry,
  BoardPosition,
  BoardVehicle,
  VehicleStatus,
} from '../board.interface';
import { clusterBuses } from '../utils/cluster.util';
import {
  createEntrySelector,
  searchEntries,
  summarizeFleet,
} from '../utils/entries.util';
import { isLocated, mergePositions } from '../utils/position.util';
import { buildRouteGroup } from '../utils/route-spacing.util';

function buildEntries(
  vehicles: BoardVehicle[],
  positions: BoardPosition[] = [],
): BoardEntry[] {
  return createEntrySelector()(
    buildBoardSnapshot(vehicles),
    mergePositions({}, positions),
    Date.now(),
    SERVER_CONFIG,
  );
}

const NOT_ON_SHIFT = {
  shiftStatus: 'assigned',
  tripStatus: 'scheduled',
  startedAt: null,
  recordedAt: null,
} as const;

describe('status', () => {
  it.each<[VehicleStatus, string, Partial<BoardVehicle>]>([
    ['onTime', '300 s late', { delaySec: 300 }],
    ['late', '301 s late', { delaySec: 301 }],
    ['early', '61 s early', { delaySec: -61 }],
    ['onTime', 'exactly full', { load: 60 }],
    ['overCapacity', 'one over capacity', { load: 61 }],
    ['onTime', 'silent for 2 minutes', { recordedAt: getTimeAgo(120) }],
    ['noSignal', 'silent for 3 minutes', { recordedAt: getTimeAgo(180) }],
    ['noSignal', 'never seen since its start', { recordedAt: null }],
    [
      'waiting',
      'a shift 4 minutes overdue',
      { ...NOT_ON_SHIFT, tripPlannedStart: getTimeAgo(240) },
    ],
    [
      'notStarted',
      'a shift 5 minutes overdue',
      { ...NOT_ON_SHIFT, tripPlannedStart: getTimeAgo(300) },
    ],
    ['notStarted', 'a trip 10 minutes overdue', { tripStatus: 'scheduled' }],
    ['finished', 'past its last trip', { tripStatus: 'completed' }],
  ])('is %s for a bus that is %s', (expectedStatus, _, overrides) => {
    const [entry] = buildEntries([buildBoardVehicle(1, overrides)]);

    expect(entry?.status).toBe(expectedStatus);
  });
});

describe('order', () => {
  it('puts a breakdown first, then exceptions with the largest delay ahead', () => {
    const entries = buildEntries([
      buildBoardVehicle(1),
      buildBoardVehicle(2, { delaySec: 400 }),
      buildBoardVehicle(3, { delaySec: 900 }),
      buildBoardVehicle(4, { recordedAt: getTimeAgo(600) }),
      buildBoardVehicle(5, {
        reportId: 'report-1',
        reportCategory: 'breakdown',
      }),
    ]);

    expect(entries.map(entry => entry.fleetNo)).toEqual([
      '5',
      '4',
      '3',
      '2',
      '1',
    ]);
  });
});

describe('live positions', () => {
  it('updates the location and the delay', () => {
    const position = buildBoardPosition(1, { lat: 25.3, delaySec: 600 });

    const [entry] = buildEntries([buildBoardVehicle(1)], [position]);

    expect(entry).toMatchObject({ lat: 25.3, status: 'late' });
  });

  it('ignores a position older than the snapshot', () => {
    const position = buildBoardPosition(1, {
      lat: 25.1,
      recordedAt: getTimeAgo(60),
    });

    expect(buildEntries([buildBoardVehicle(1)], [position])[0]?.lat).toBe(25.2);
  });

  it('ignores an older position that arrives after a newer one', () => {
    const positions = [
      buildBoardPosition(1, { lat: 25.3 }),
      buildBoardPosition(1, { lat: 25.25, recordedAt: getTimeAgo(5) }),
    ];

    expect(buildEntries([buildBoardVehicle(1)], positions)[0]?.lat).toBe(25.3);
  });

  it('does not apply the delay of another trip', () => {
    const position = buildBoardPosition(1, {
      tripId: 'next-trip',
      delaySec: 600,
    });

    expect(buildEntries([buildBoardVehicle(1)], [position])[0]?.delaySec).toBe(
      0,
    );
  });
});

describe('search', () => {
  it.each(['1904', 'salma', 'c09 SALMA', 'm 305', 'D-77', 'الميناء salma'])(
    'finds the bus by "%s"',
    searchText => {
      const entries = buildEntries([
        buildBoardVehicle(1904, {
          driverName: 'Salma Nasser',
          plate: 'M 30562',
          staffId: 'D-77',
        }),
        buildBoardVehicle(2140),
      ]);

      expect(
        searchEntries(entries, searchText).map(entry => entry.fleetNo),
      ).toEqual(['1904']);
    },
  );
});

describe('summary', () => {
  it('counts only running buses with a signal toward the on-time share', () => {
    const entries = buildEntries([
      buildBoardVehicle(1),
      buildBoardVehicle(2, { delaySec: 600, load: 70 }),
      buildBoardVehicle(3, { recordedAt: getTimeAgo(600) }),
      buildBoardVehicle(4, NOT_ON_SHIFT),
    ]);

    expect(summarizeFleet(entries, SERVER_CONFIG)).toEqual({
      inServiceCount: 3,
      onTimePercent: 50,
      lateCount: 1,
      earlyCount: 0,
    });
  });
});

describe('spacing', () => {
  it('marks the bus that is less than 2 minutes behind another as bunched', () => {
    const entries = buildEntries(
      [4000, 1000, 3700].map(routeDistanceM =>
        buildBoardVehicle(routeDistanceM, { routeDistanceM }),
      ),
    );

    const { buses } = buildRouteGroup(BOARD_ROUTE, entries);

    expect(buses.map(bus => [bus.gapSec, bus.isBunched])).toEqual([
      [540, false],
      [60, true],
      [null, false],
    ]);
  });

  it('does not report bunching with a bus that has no signal', () => {
    const entries = buildEntries([
      buildBoardVehicle(1),
      buildBoardVehicle(2, { recordedAt: getTimeAgo(600) }),
    ]);

    expect(buildRouteGroup(BOARD_ROUTE, entries).isBunched).toBe(false);
  });
});

describe('clusters', () => {
  const CITY = {
    southWest: { lat: 24.9, lng: 55 },
    northEast: { lat: 25.5, lng: 55.5 },
    zoom: 10,
  };
  const fleet = buildEntries(
    Array.from({ length: 1400 }, (_, index) =>
      buildBoardVehicle(index, {
        lat: 25 + (index % 40) / 100,
        lng: 55.05 + Math.floor(index / 40) / 100,
      }),
    ),
  ).filter(isLocated);

  it('shows 1,400 buses with fewer than 50 markers', () => {
    const { clusters, buses } = clusterBuses(fleet, CITY);

    expect(clusters.length + buses.length).toBeLessThan(50);
    expect(
      clusters.reduce((sum, cluster) => sum + cluster.busCount, buses.length),
    ).toBe(1400);
  });

  it('shows only the buses in view, singly, at street level', () => {
    const { clusters, buses } = clusterBuses(fleet, {
      southWest: { lat: 24.995, lng: 55.045 },
      northEast: { lat: 25.015, lng: 55.055 },
      zoom: 18.5,
    });

    expect([clusters.length, buses.length]).toEqual([0, 2]);
  });
});
