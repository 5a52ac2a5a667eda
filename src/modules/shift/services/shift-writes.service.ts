import type { AppServices, Write } from '../../../core';
import type { ShiftWrite } from '../shift.interface';

type SingleWrite = Write<Exclude<ShiftWrite['kind'], 'trip.count'>> & {
  targetId: string;
};

/**
 * Enqueues a write that happens once per target, or per target and stop. Its `localId` is derived
 * from them, so a double tap stores one item and the first time wins.
 */
export async function enqueueOnce(
  { queue }: AppServices,
  write: SingleWrite,
): Promise<void> {
  const stopIds = 'stopId' in write.body ? [write.body.stopId] : [];
  const localId = [write.kind, write.targetId, ...stopIds].join(':');
  const namedWrite = { ...write, body: { ...write.body, localId } } as Write;
  const item = await queue.enqueueWrite(namedWrite);
  if (item.status === 'refused') {
    await queue.discardItem(localId);
    await queue.enqueueWrite(namedWrite);
  }
}

export function startShift(
  services: AppServices,
  shiftId: string,
): Promise<void> {
  return enqueueOnce(services, {
    kind: 'shift.start',
    targetId: shiftId,
    body: {},
  });
}

export function endShift(
  services: AppServices,
  shiftId: string,
): Promise<void> {
  return enqueueOnce(services, {
    kind: 'shift.end',
    targetId: shiftId,
    body: {},
  });
}
