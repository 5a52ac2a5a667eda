import { buildDue, HOUR_MS } from '../../../../dev/testing/dues-factories';
import { SERVER_CONFIG } from '../../../../dev/testing/factories';
import { buildActiveShift } from '../../../../dev/testing/shift-factories';
import type { Due } from '../dues.interface';
import { buildDriverDues, type FareWrite } from '../utils/driver-dues.util';

const nowMs = Date.now();
const queuedFields = {
  sequence: 1,
  status: 'waiting',
} as const;
const recordedAt = new Date(nowMs).toISOString();

function buildFareWrite(method: 'postpaid' | 'cash' = 'postpaid'): FareWrite {
  const body = {
    localId: 'local-1',
    recordedAt,
    tripId: 'shift-1-trip-1',
    method,
    amount: '7.50',
    accountRef: 'AC-102',
  };
  return { ...queuedFields, kind: 'fare.create', body };
}

const voidWrite: FareWrite = {
  ...queuedFields,
  kind: 'fare.void',
  body: { localId: 'void-1', recordedAt, fareLocalId: 'local-1', reason: 'x' },
};

function buildDues(serverDues: Due[], writes: FareWrite[] = []) {
  const shift = buildActiveShift();
  const config = SERVER_CONFIG;
  return buildDriverDues({ serverDues, writes, shift, config, nowMs });
}

it.each([
  [24 * HOUR_MS - 1000, false],
  [24 * HOUR_MS + 1000, true],
])('gives a due of age %i ms isOverdue=%s', (ageMs, isOverdue) => {
  const createdAt = new Date(nowMs - ageMs).toISOString();

  expect(buildDues([buildDue({ createdAt })])).toMatchObject([{ isOverdue }]);
});

it('lists a queued post-paid fare on the current bus', () => {
  expect(buildDues([], [buildFareWrite()])).toMatchObject([
    { amountFils: 750, isOnCurrentBus: true, isWaiting: true },
  ]);
});

it('ignores a queued cash fare', () => {
  expect(buildDues([], [buildFareWrite('cash')])).toEqual([]);
});

it('counts a fare once when both the server and the queue have it', () => {
  expect(buildDues([buildDue()], [buildFareWrite()])).toHaveLength(1);
});

it('hides a synced due that a queued write voids', () => {
  expect(buildDues([buildDue()], [voidWrite])).toEqual([]);
});

it('hides a queued due that a queued write voids', () => {
  expect(buildDues([], [buildFareWrite(), voidWrite])).toEqual([]);
});

it("keeps only the driver's own dues of another bus", () => {
  const dues = buildDues([
    buildDue({ id: 'own', vehicleId: 'vehicle-2' }),
    buildDue({ id: 'other', vehicleId: 'vehicle-2', localId: null }),
  ]);

  expect(dues.map(due => due.id)).toEqual(['own']);
});
