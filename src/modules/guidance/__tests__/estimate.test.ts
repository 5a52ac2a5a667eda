import {
  estimateStop,
  getHoldUntil,
  type TimedStop,
} from '../utils/estimate.util';

const MINUTE_MS = 60_000;

/** Three stops 1 km and 4 minutes apart, planned from minute 10. */
function buildStops(arrivalMinutes: number[] = []): TimedStop[] {
  return [0, 1, 2].map(index => ({
    id: `stop-${index}`,
    distanceM: index * 1000,
    plannedAtMs: (10 + index * 4) * MINUTE_MS,
    arrivedAtMs:
      index < arrivalMinutes.length ? arrivalMinutes[index]! * MINUTE_MS : null,
  }));
}

describe('estimateStop', () => {
  it('is late after waiting 10 minutes at the first stop and leaving 6 minutes late', () => {
    const estimate = estimateStop(
      buildStops([6]),
      1,
      { nextStopIndex: 1, distanceM: 0 },
      null,
      16 * MINUTE_MS,
    );

    expect(estimate?.delaySec).toBe(360);
  });

  it('carries the delay at the position to a later stop', () => {
    const estimate = estimateStop(
      buildStops([10]),
      2,
      { nextStopIndex: 1, distanceM: 500 },
      null,
      13 * MINUTE_MS,
    );

    expect(estimate).toEqual({ estimatedAtMs: 19 * MINUTE_MS, delaySec: 60 });
  });

  it('counts from the last arrival when the position is unknown', () => {
    const estimate = estimateStop(
      buildStops([12]),
      1,
      { nextStopIndex: 1, distanceM: null },
      null,
      13 * MINUTE_MS,
    );

    expect(estimate?.estimatedAtMs).toBe(16 * MINUTE_MS);
  });

  it("prefers the server's prediction", () => {
    const estimatedAt = new Date(21 * MINUTE_MS).toISOString();
    const prediction = {
      predictedAt: new Date(12 * MINUTE_MS).toISOString(),
      stops: [{ stopId: 'stop-1', estimatedAt, delaySec: 420, isSlow: true }],
      trafficDelaySec: 300,
    };

    const estimate = estimateStop(
      buildStops([10]),
      1,
      { nextStopIndex: 1, distanceM: 500 },
      prediction,
      12 * MINUTE_MS,
    );

    expect(estimate?.delaySec).toBe(420);
  });

  it('has no estimate for a stop behind the bus', () => {
    expect(
      estimateStop(
        buildStops(),
        0,
        { nextStopIndex: 1, distanceM: 500 },
        null,
        0,
      ),
    ).toBeNull();
  });
});

describe('getHoldUntil', () => {
  it('holds an early bus until the planned time', () => {
    expect(getHoldUntil(buildStops([10, 12]), 1, 12 * MINUTE_MS, 60)).toBe(
      14 * MINUTE_MS,
    );
  });

  it('does not hold a bus that arrived on time', () => {
    expect(
      getHoldUntil(buildStops([10, 13]), 1, 13 * MINUTE_MS, 60),
    ).toBeNull();
  });

  it('ends at the planned time', () => {
    expect(
      getHoldUntil(buildStops([10, 12]), 1, 14 * MINUTE_MS, 60),
    ).toBeNull();
  });

  it('does not hold at the last stop', () => {
    expect(
      getHoldUntil(buildStops([10, 12, 14]), 2, 14 * MINUTE_MS, 60),
    ).toBeNull();
  });
});
