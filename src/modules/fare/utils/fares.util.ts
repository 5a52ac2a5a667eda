import type { QueueItem, Schemas } from '../../../core';
import { normalizeDigits, toFils } from '../../../shared';
import type { FareSummary, FareView } from '../fare.interface';

type FareWrite = QueueItem<'fare.create' | 'fare.void'>;

function convertServerFare(fare: Schemas['FareResponse']): FareView {
  return { ...fare, amountFils: toFils(fare.amount), isWaiting: false };
}

function convertQueuedFare({
  body,
  status,
}: QueueItem<'fare.create'>): FareView {
  return {
    localId: body.localId,
    tripId: body.tripId,
    method: body.method,
    amountFils: toFils(body.amount),
    status: body.method === 'postpaid' ? 'pending' : 'paid',
    accountRef: body.accountRef
      ? normalizeDigits(body.accountRef).toUpperCase()
      : null,
    createdAt: body.recordedAt,
    voidReason: null,
    isWaiting: status === 'waiting',
  };
}

/** The fares of `tripIds`, newest first. A write that the server already has changes nothing. */
export function applyFareWrites(
  serverFares: Schemas['FareResponse'][],
  writes: FareWrite[],
  tripIds: string[],
): FareView[] {
  const faresByLocalId = new Map(
    serverFares.map(fare => [fare.localId, convertServerFare(fare)]),
  );
  for (const write of writes) {
    if (write.kind === 'fare.void') {
      const fare = faresByLocalId.get(write.body.fareLocalId ?? '');
      if (fare?.voidReason === null) {
        fare.voidReason = write.body.reason;
        fare.isWaiting = write.status === 'waiting';
      }
    } else if (
      tripIds.includes(write.body.tripId) &&
      !faresByLocalId.has(write.body.localId)
    ) {
      faresByLocalId.set(write.body.localId, convertQueuedFare(write));
    }
  }
  return [...faresByLocalId.values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Voided fares count toward no total. */
export function summarizeFares(fares: FareView[]): FareSummary {
  const summary: FareSummary = {
    count: 0,
    totalFils: 0,
    filsByMethod: { card: 0, cash: 0, postpaid: 0 },
    pendingCount: 0,
  };
  for (const fare of fares.filter(({ voidReason }) => voidReason === null)) {
    summary.count += 1;
    summary.totalFils += fare.amountFils;
    summary.filsByMethod[fare.method] += fare.amountFils;
    summary.pendingCount += Number(fare.status === 'pending');
  }
  return summary;
}
