import {
  addMinutes,
  buildActiveShift,
  buildShift,
} from '../../../../dev/testing/shift-factories';
import { getAppliedShift } from '../services/schedule.service';
import type { ShiftWrite } from '../shift.interface';
import { applyWrites } from '../utils/apply-writes.util';

const plannedStart = '2027-01-12T05:00:00.000Z';
const TRIP_ID = 'shift-1-trip-1';

function buildWrite(
  kind: ShiftWrite['kind'],
  minutes: number,
  body: object = {},
): ShiftWrite {
  return {
    kind,
    targetId: kind.startsWith('shift') ? 'shift-1' : TRIP_ID,
    body: {
      localId: `write-${minutes}`,
      recordedAt: addMinutes(plannedStart, minutes),
      ...body,
    },
    sequence: minutes,
    status: 'waiting',
  } as ShiftWrite;
}

const buildArrival = (minutes: number, stopId: string) =>
  buildWrite('trip.arrival', minutes, { stopId });

const buildCount = (minutes: number, body: object) =>
  buildWrite('trip.count', minutes, {
    stopId: 'stop-1',
    boarded: 0,
    alighted: 0,
    ...body,
  });

const applyToRunningTrip = (...writes: ShiftWrite[]) =>
  applyWrites(buildActiveShift({ plannedStart }), writes).trips[0];

const WHOLE_SHIFT = [
  buildWrite('shift.start', -5),
  buildWrite('trip.start', 1),
  buildCount(2, { boarded: 5 }),
  buildCount(3, { boarded: 6, replacesLocalId: 'write-2' }),
  buildCount(4, { boarded: 7, replacesLocalId: 'write-3' }),
  buildArrival(7, 'stop-2'),
  buildCount(8, { stopId: 'stop-2', alighted: 2 }),
  buildWrite('trip.end', 12),
  buildWrite('shift.end', 15),
];

it.each(WHOLE_SHIFT.map((_, index) => index + 1))(
  'gives the same shift when the server already has the first %i writes',
  syncedCount => {
    const shift = buildShift({ plannedStart });
    const serverShift = applyWrites(shift, WHOLE_SHIFT.slice(0, syncedCount));

    expect(applyWrites(serverShift, WHOLE_SHIFT)).toEqual(
      applyWrites(shift, WHOLE_SHIFT),
    );
  },
);

it('takes the delay of a trip from its start', () => {
  const shift = applyWrites(buildShift({ plannedStart }), [
    buildWrite('shift.start', -10),
    buildWrite('trip.start', 6),
  ]);

  expect(shift.trips[0]).toMatchObject({ status: 'running', delaySec: 360 });
});

it('keeps the first arrival at a stop', () => {
  const trip = applyToRunningTrip(
    buildArrival(7, 'stop-2'),
    buildArrival(9, 'stop-2'),
  );

  expect(trip?.stopEvents[1]?.arrivedAt).toBe(addMinutes(plannedStart, 7));
});

it('takes the delay from the furthest stop reached', () => {
  const trip = applyToRunningTrip(
    buildArrival(7, 'stop-2'),
    buildArrival(8, 'stop-1'),
  );

  expect(trip?.delaySec).toBe(120);
});

it.each([
  [2, 3],
  [7, 0],
])('has after 5 boarded and %i alighted a load of %i', (alighted, load) => {
  const trip = applyToRunningTrip(
    buildCount(1, { boarded: 5 }),
    buildCount(2, { stopId: 'stop-2', alighted }),
  );

  expect(trip?.load).toBe(load);
});

it('ends the running trip and cancels the rest at the end of the shift', () => {
  const { trips } = applyWrites(buildActiveShift({ plannedStart }), [
    buildWrite('shift.end', 5),
  ]);

  expect(trips.map(trip => trip.status)).toEqual(['completed', 'cancelled']);
});

it('does not reopen a shift that the server has cancelled', () => {
  const shift = buildShift({ status: 'cancelled' });

  expect(applyWrites(shift, WHOLE_SHIFT).status).toBe('cancelled');
});

it('keeps the identity of what a new write leaves unchanged', () => {
  const shift = buildActiveShift({ plannedStart });
  const arrival = buildArrival(7, 'stop-2');
  const previous = getAppliedShift(shift, [arrival]);

  const next = getAppliedShift(shift, [arrival, buildCount(8, { boarded: 1 })]);

  expect(next.trips[0]?.stopEvents).toBe(previous.trips[0]?.stopEvents);
  expect(next.trips[1]).toBe(previous.trips[1]);
  expect(next.routeVersions).toBe(previous.routeVersions);
});
