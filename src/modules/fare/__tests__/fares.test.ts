import { applyFareWrites, summarizeFares } from '../utils/fares.util';

const RECORDED_AT = '2027-01-12T05:41:00Z';

function buildServerFare(overrides = {}) {
  return {
    localId: 'fare-1',
    tripId: 'trip-1',
    method: 'cash',
    amount: '3.00',
    status: 'paid',
    accountRef: null,
    createdAt: RECORDED_AT,
    voidReason: null,
    ...overrides,
  };
}

function buildFareWrite(body = {}) {
  return {
    kind: 'fare.create',
    status: 'waiting',
    body: {
      localId: 'fare-1',
      tripId: 'trip-1',
      method: 'cash',
      amount: '3.00',
      recordedAt: RECORDED_AT,
      ...body,
    },
  };
}

function calculateTotal(serverFares, writes) {
  return summarizeFares(applyFareWrites(serverFares, writes, ['trip-1']))
    .totalFils;
}

it('adds a queued fare to those of the server', () => {
  expect(
    calculateTotal(
      [buildServerFare()],
      [buildFareWrite({ localId: 'fare-2' })],
    ),
  ).toBe(600);
});

it('counts once a fare that is both queued and on the server', () => {
  expect(calculateTotal([buildServerFare()], [buildFareWrite()])).toBe(300);
});

it("ignores a queued fare of another shift's trip", () => {
  expect(calculateTotal([], [buildFareWrite({ tripId: 'trip-9' })])).toBe(0);
});

it('leaves a fare with a queued void out of the total', () => {
  const voidWrite = {
    kind: 'fare.void',
    status: 'waiting',
    body: { fareLocalId: 'fare-1', reason: 'Entered twice' },
  };

  expect(calculateTotal([buildServerFare()], [voidWrite])).toBe(0);
});
