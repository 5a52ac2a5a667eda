import type { QueueItem } from '../../../core';
import type { Report } from '../report.interface';
import { findNearbyStop } from '../utils/nearby-stop.util';
import { mergeOwnReports } from '../utils/report.util';

const STOPS = [
  { name: 'Harbour', lat: 25.2, lng: 55.27 },
  { name: 'Market', lat: 25.203, lng: 55.27 },
];

it('lists a synced report once', () => {
  const stored = { localId: 'a' } as Report;
  const write: QueueItem<'report.create'> = {
    kind: 'report.create',
    body: { localId: 'a', recordedAt: '2027-01-12T05:00Z', category: 'delay' },
    sequence: 1,
    status: 'synced',
  };

  expect(mergeOwnReports([stored], [write])).toEqual([stored]);
});

it('names the closest stop', () => {
  const stop = findNearbyStop(STOPS, { lat: 25.202, lng: 55.27 });

  expect(stop?.name).toBe('Market');
});

it('names no stop beyond 400 m', () => {
  expect(findNearbyStop(STOPS, { lat: 25.21, lng: 55.27 })).toBeUndefined();
});
