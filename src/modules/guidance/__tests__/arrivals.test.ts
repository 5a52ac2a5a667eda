import {
  addGpsNoise,
  buildFix,
  buildRoute,
  convertToCoordinate,
  driveLine,
  drivePoints,
  encodePoints,
  replayFixes,
  THRESHOLDS,
  type Point,
} from '../../../../dev/testing/drive';
import { getNextStopIndex } from '../utils/matching.util';
import { applyRecordedArrival, INITIAL_PROGRESS } from '../utils/progress.util';
import { buildRouteGeometry } from '../utils/route-geometry.util';

// prettier-ignore
const STRAIGHT: Point[] = [[0, 0], [2000, 0]];
// prettier-ignore
const OUT_AND_BACK: Point[] = [[0, 0], [1000, 0], [1000, 25], [0, 25]];
// prettier-ignore
const SQUARE_LOOP: Point[] = [[0, 0], [500, 0], [500, 500], [0, 500], [0, 0]];
// prettier-ignore
const FIGURE_EIGHT: Point[] = [[0, 0], [800, 0], [800, 400], [400, 400], [400, -400], [0, -400], [0, 0]];

const straightRoute = buildRoute(STRAIGHT, [0, 500, 1000, 1500, 2000]);

describe('arrival radius', () => {
  it('marks stop 2 from a single fix 30 m away when stop 1 was never marked', () => {
    const { stopIndexes } = replayFixes(straightRoute, [
      buildFix([500, 30], 0),
    ]);

    expect(stopIndexes).toEqual([1]);
  });

  it('marks stop 2 when the fix jumps there from stop 1', () => {
    const { stopIndexes } = replayFixes(straightRoute, [
      buildFix([0, 0], 0),
      buildFix([470, 0], 1),
    ]);

    expect(stopIndexes).toEqual([0, 1]);
  });

  it.each([
    [39, [1]],
    [41, []],
  ])('for a fix %d m from stop 2, marks %j', (offsetM, expectedIndexes) => {
    const { stopIndexes } = replayFixes(straightRoute, [
      buildFix([500, offsetM], 0),
    ]);

    expect(stopIndexes).toEqual(expectedIndexes);
  });

  it('interpolates the time of a stop passed at 60 km/h between two fixes', () => {
    const { arrivals } = replayFixes(straightRoute, [
      buildFix([410, 0], 0),
      buildFix([576.7, 0], 10),
    ]);

    expect(arrivals).toEqual([
      { stopIndex: 1, timestampMs: expect.closeTo(3000, -2.5) },
    ]);
  });

  it('marks a stop that lies 120 m from the line', () => {
    const route = buildRouteGeometry({
      polyline: encodePoints(STRAIGHT),
      isLineApproximate: false,
      stops: [{ ...convertToCoordinate([500, 120]), distanceM: 500 }],
    });

    // prettier-ignore
    const { stopIndexes } = replayFixes(route, drivePoints([[0, 0], [500, 0], [500, 120]]));

    expect(stopIndexes).toEqual([0]);
  });

  it('skips a stop that the bus passes 50 m away', () => {
    // prettier-ignore
    const { stopIndexes } = replayFixes(straightRoute, drivePoints([[0, 0], [400, 50], [600, 50], [1000, 0]]));

    expect(stopIndexes).toEqual([0, 2]);
  });
});

describe('unreliable fixes', () => {
  it('ignores a fix with accuracy worse than 100 m', () => {
    const { progress } = replayFixes(straightRoute, [
      buildFix([0, 0], 0, { accuracyM: 101 }),
    ]);

    expect(progress).toBe(INITIAL_PROGRESS);
  });

  it('ignores a fix older than the previous one', () => {
    const { stopIndexes } = replayFixes(straightRoute, [
      buildFix([300, 0], 30),
      buildFix([500, 0], 20),
    ]);

    expect(stopIndexes).toEqual([]);
  });

  it('ignores one outlier that lands on the line beyond the next stop', () => {
    const fixes = [
      buildFix([100, 0], 0),
      buildFix([750, 0], 1),
      buildFix([120, 0], 2),
    ];

    const { stopIndexes, progress } = replayFixes(straightRoute, fixes);

    expect(stopIndexes).toEqual([]);
    expect(progress.distanceM).toBeCloseTo(120, -1);
  });

  it('does not move backward when a fix falls behind the previous one', () => {
    const { progress } = replayFixes(straightRoute, [
      buildFix([300, 0], 0),
      buildFix([280, 0], 1),
    ]);

    expect(progress.distanceM).toBeCloseTo(300, -1);
  });

  it('marks a distant stop at once after a gap in the fixes', () => {
    const { stopIndexes } = replayFixes(straightRoute, [
      buildFix([0, 0], 0),
      buildFix([1500, 0], 200),
    ]);

    expect(stopIndexes.at(-1)).toBe(3);
  });
});

describe('route order', () => {
  it.each([
    [
      'stops 25 m apart on opposite sides',
      OUT_AND_BACK,
      [0, 400, 800, 1225, 1625, 2025],
    ],
    [
      'a figure eight with two stops at its crossing',
      FIGURE_EIGHT,
      [0, 400, 1200, 2000, 2600, 3200],
    ],
    ['a loop', SQUARE_LOOP, [0, 1000, 2000]],
    ['stops 30 m after each other', STRAIGHT, [0, 500, 530, 2000]],
  ])(
    'marks each stop once, when the bus reaches it, for %s',
    (_name, points, stopDistancesM) => {
      const route = buildRoute(points, stopDistancesM);
      const fixes = driveLine(route.line, { stopDistancesM });

      const { arrivals, stopIndexes } = replayFixes(
        route,
        addGpsNoise(fixes, 10, 1),
      );

      expect(stopIndexes).toEqual(stopDistancesM.map((_, index) => index));
      stopDistancesM.forEach((distanceM, index) => {
        const expectedTimeSec = distanceM / 10 + index * 20;
        expect(
          Math.abs(arrivals[index]!.timestampMs / 1000 - expectedTimeSec),
        ).toBeLessThan(30);
      });
    },
  );

  it('does not mark the stop across the street, even from a fix on that side', () => {
    const route = buildRoute(OUT_AND_BACK, [0, 1625, 2025]);

    const { stopIndexes } = replayFixes(route, [
      buildFix([380, 0], 0),
      buildFix([400, 25], 2),
    ]);

    expect(stopIndexes).toEqual([]);
  });

  it("does not mark a loop's last stop while the bus drives up to the start", () => {
    const route = buildRoute(SQUARE_LOOP, [0, 1000, 2000]);

    // prettier-ignore
    const { stopIndexes } = replayFixes(route, drivePoints([[0, 400], [0, 0]]));

    expect(stopIndexes).toEqual([0]);
  });

  it('marks nothing while the bus stands at the far end of the line', () => {
    const fixes = Array.from({ length: 60 }, (_, index) =>
      buildFix([2000, 0], index * 10),
    );

    expect(replayFixes(straightRoute, fixes).stopIndexes).toEqual([]);
  });

  it('picks up a trip that starts in the middle of the line', () => {
    // prettier-ignore
    const { stopIndexes } = replayFixes(straightRoute, drivePoints([[1000, 0], [2000, 0]]));

    expect(stopIndexes).toEqual([2, 3, 4]);
  });
});

describe('manual arrival', () => {
  it('moves the position to the stop when there is no GPS', () => {
    const arrival = { stopIndex: 2, timestampMs: 0 };

    const progress = applyRecordedArrival(
      straightRoute,
      INITIAL_PROGRESS,
      arrival,
      THRESHOLDS,
    );

    expect(progress.distanceM).toBe(1000);
  });

  it('advances the next stop but keeps a current GPS position', () => {
    const tracked = replayFixes(straightRoute, [
      buildFix([200, 0], 0),
    ]).progress;

    const progress = applyRecordedArrival(
      straightRoute,
      tracked,
      { stopIndex: 1, timestampMs: 1000 },
      THRESHOLDS,
    );

    expect(getNextStopIndex(straightRoute, progress)).toBe(2);
    expect(progress.distanceM).toBe(tracked.distanceM);
  });

  it('is not repeated by the detector', () => {
    const progress = applyRecordedArrival(
      straightRoute,
      INITIAL_PROGRESS,
      { stopIndex: 1, timestampMs: 0 },
      THRESHOLDS,
    );

    expect(
      replayFixes(straightRoute, [buildFix([500, 0], 1)], progress).stopIndexes,
    ).toEqual([]);
  });
});
