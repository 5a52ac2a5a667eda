import {
  buildFix,
  buildRoute,
  convertToCoordinate,
  driveLine,
  drivePoints,
  replayFixes,
  type Point,
} from '../../../../dev/testing/drive';
import type { LocationFix } from '../../../platform';
import { getDueAnnouncements } from '../utils/announcement.util';
import { getDirection, type Maneuver } from '../utils/direction.util';

// prettier-ignore
const POINTS: Point[] = [[0, 0], [600, 0], [600, 100], [3000, 100]];
const route = buildRoute(POINTS, [0, 1200, 1600, 2000, 2400, 3100]);

function buildManeuver(type: Maneuver['type'], distanceM: number): Maneuver {
  return {
    type,
    distanceM,
    lat: 0,
    lng: 0,
    turnAngle: 0,
    streetName: null,
    streetNameAr: null,
    exitNumber: null,
  };
}

const maneuvers = [buildManeuver('left', 600), buildManeuver('right', 700)];

function getDirectionAfter(fixes: LocationFix[], geometry = route) {
  return getDirection(
    geometry,
    maneuvers,
    replayFixes(geometry, fixes).progress,
  );
}

function listAnnouncementKeys(fixes: LocationFix[]): string[] {
  const announcements = replayFixes(route, fixes).history.flatMap(progress =>
    getDueAnnouncements(
      route,
      getDirection(route, maneuvers, progress),
      progress,
    ),
  );
  return [...new Set(announcements.map(announcement => announcement.key))];
}

describe('getDirection', () => {
  it('gives the next maneuver with its distance', () => {
    expect(getDirectionAfter([buildFix([350, 0], 0)])).toMatchObject({
      maneuver: { type: 'left' },
      distanceM: expect.closeTo(250, -1),
    });
  });

  it('adds a second maneuver that follows closely', () => {
    expect(getDirectionAfter([buildFix([350, 0], 0)])).toMatchObject({
      followingManeuver: { type: 'right' },
    });
  });

  it('points to the next stop after the last maneuver', () => {
    expect(getDirectionAfter([buildFix([900, 100], 0)])).toMatchObject({
      kind: 'continue',
      stopIndex: 1,
    });
  });

  it('is finished at the last stop', () => {
    expect(getDirectionAfter(driveLine(route.line))).toEqual({
      kind: 'finished',
    });
  });

  it('heads straight to the next stop on an approximate line, however far from it', () => {
    const fixes = [
      buildFix([0, 0], 0),
      buildFix([100, 300], 30),
      buildFix([200, 400], 60),
    ];

    const direction = getDirectionAfter(fixes, {
      ...route,
      isLineApproximate: true,
    });

    expect(direction).toMatchObject({ kind: 'headToStop', stopIndex: 1 });
  });

  it('heads to the first stop until the bus has joined the route', () => {
    const direction = getDirectionAfter([
      buildFix([-500, 0], 0),
      buildFix([-490, 0], 1),
    ]);

    expect(direction).toMatchObject({ kind: 'headToStop', stopIndex: 0 });
  });
});

describe('off-route detection', () => {
  it('ignores one bad fix', () => {
    expect(
      getDirectionAfter([buildFix([200, 0], 0), buildFix([210, -200], 1)]).kind,
    ).toBe('maneuver');
  });

  it('points to the nearest part of the line ahead after two fixes off it', () => {
    const fixes = [
      buildFix([200, 0], 0),
      buildFix([250, -100], 10),
      buildFix([300, -200], 20),
    ];
    const expectedTarget = convertToCoordinate([300, 0]);

    expect(getDirectionAfter(fixes)).toMatchObject({
      kind: 'returnToRoute',
      distanceM: expect.closeTo(200, -1),
      target: {
        lat: expect.closeTo(expectedTarget.lat, 4),
        lng: expect.closeTo(expectedTarget.lng, 4),
      },
    });
  });

  it('resumes further along and skips the bypassed stops', () => {
    // prettier-ignore
    const detour = drivePoints([[0, 0], [300, 0], [300, -300], [2100, -300], [2100, 100], [3000, 100]]);

    expect(replayFixes(route, detour).stopIndexes).toEqual([0, 4, 5]);
  });

  it('does not resume where a detour only crosses the line', () => {
    // prettier-ignore
    const detour = drivePoints([[0, 0], [300, 0], [300, -300], [2300, -300], [2300, 400]]);

    expect(replayFixes(route, detour).progress.distanceM).toBeLessThan(400);
  });

  it('reports a bus that drives the line in the wrong direction', () => {
    // prettier-ignore
    expect(getDirectionAfter(drivePoints([[0, 0], [400, 0], [200, 0]])).kind).toBe('returnToRoute');
  });
});

describe('getDueAnnouncements', () => {
  it('prepares a turn, announces it, and leaves out the preparation of a close second turn', () => {
    const keys = listAnnouncementKeys(driveLine(route.line));

    expect(keys.filter(key => !key.startsWith('nextStop'))).toEqual([
      'prepare:600',
      'execute:600',
      'execute:700',
    ]);
  });

  it('announces each stop ahead in order', () => {
    const keys = listAnnouncementKeys(driveLine(route.line));

    expect(keys.filter(key => key.startsWith('nextStop'))).toEqual(
      [1, 2, 3, 4, 5].map(index => `nextStop:${index}`),
    );
  });

  it.each([
    [10, []],
    [25, ['prepare:600']],
  ])(
    'at %d m/s and 450 m before a turn, announces %j',
    (speedMps, expectedKeys) => {
      expect(
        listAnnouncementKeys([buildFix([150, 0], 0, { speedMps })]),
      ).toEqual(expectedKeys);
    },
  );

  it('announces one detour once', () => {
    // prettier-ignore
    const keys = listAnnouncementKeys(drivePoints([[0, 0], [200, 0], [200, -600]]));

    expect(keys).toEqual([expect.stringMatching(/^offRoute/)]);
  });
});
