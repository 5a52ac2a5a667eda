import { SERVER_CONFIG } from '../../../../dev/testing/factories';
import {
  addMinutes,
  buildActiveShift,
} from '../../../../dev/testing/shift-factories';
import type { Trip } from '../../shift';
import { classifyDelay } from '../utils/delay.util';
import { estimateFromPlan } from '../utils/estimate.util';
import { findNextStopEvent, summarizeTrips } from '../utils/trip.util';

const plannedStart = '2027-01-12T05:00:00.000Z';

function buildTripWithDelays(...delayMinutes: (number | null)[]): Trip {
  const trip = buildActiveShift({ plannedStart }).trips[0] as Trip;
  const stopEvents = trip.stopEvents.map((event, index) => {
    const minutes = delayMinutes[index] ?? null;
    const arrivedAt =
      minutes === null ? null : addMinutes(event.plannedAt, minutes);
    return { ...event, arrivedAt };
  });
  return { ...trip, stopEvents };
}

it.each([
  [-61, 'early'],
  [-60, 'onTime'],
  [300, 'onTime'],
  [301, 'late'],
])('classifies a delay of %i s as %s', (delaySec, expected) => {
  expect(classifyDelay(delaySec, SERVER_CONFIG)).toBe(expected);
});

it('leaves skipped stops out of the on-time share', () => {
  const trip = buildTripWithDelays(0, null, 6);

  expect(summarizeTrips([trip], SERVER_CONFIG).onTimePercent).toBe(50);
});

it('has no on-time share before the first arrival', () => {
  const trip = buildTripWithDelays();

  expect(summarizeTrips([trip], SERVER_CONFIG).onTimePercent).toBeNull();
});

it('does not return to a skipped stop', () => {
  expect(findNextStopEvent(buildTripWithDelays(null, 0))?.seq).toBe(3);
});

it.each([
  [15, 30],
  [25, 35],
])(
  'starts the trip after one that is %i minutes late at minute %i',
  (delayMinutes, expectedMinutes) => {
    const delaySec = delayMinutes * 60;
    const { trips } = buildActiveShift({ plannedStart }, { delaySec });

    const [, estimate] = estimateFromPlan(trips, Date.parse(plannedStart));

    expect(estimate?.estimatedStart).toBe(
      addMinutes(plannedStart, expectedMinutes),
    );
  },
);
