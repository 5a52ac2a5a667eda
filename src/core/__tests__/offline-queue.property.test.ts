import fc from 'fast-check';

import { throwTimeout } from '../../../dev/testing/http-stub';
import { launchApp, stopLaunchedApps } from '../../../dev/testing/launch-app';
import { selectUnsentItems } from '..';

const stepArbitrary = fc.constantFrom('fare', 'tap', 'tap', 'flush', 'restart');
const faultArbitrary = fc.constantFrom(
  'none',
  'timeout',
  'lostResponse',
  'partial',
);

it('stores every write once and in order through timeouts, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 40 }),
    fc.array(faultArbitrary, { maxLength: 30 }),
    async (steps, generatedFaults) => {
      const faults = [...generatedFaults];
      // The server keeps the first body that it receives for a localId.
      const storedItems = new Map();
      const handleSync = ({ body: { items } }) => {
        const fault = faults.shift() ?? 'none';
        const storedCount = { timeout: 0, partial: 1 }[fault] ?? items.length;
        for (const item of items.slice(0, storedCount)) {
          storedItems.set(
            item.body.localId,
            storedItems.get(item.body.localId) ?? item,
          );
        }
        return fault === 'none'
          ? { results: items.map(() => ({ status: 200 })) }
          : throwTimeout();
      };
      let app = await launchApp({ handlers: { 'POST /sync': handleSync } });
      const expectedAmounts = [];

      for (const [index, step] of steps.entries()) {
        const { queue, persistor } = app.services;
        if (step === 'fare') {
          const amount = String(index + 1);
          expectedAmounts.push(amount);
          await queue.enqueueWrite({
            kind: 'fare.create',
            body: { tripId: 'trip-1', method: 'cash', amount },
          });
        } else if (step === 'tap') {
          await queue.mergeWrite<'trip.count'>('stop-1', unsentItem => ({
            kind: 'trip.count',
            body: {
              stopId: 'stop-1',
              boarded: (unsentItem?.body.boarded ?? 0) + 1,
              alighted: 0,
            },
          }));
        } else if (step === 'flush') {
          await queue.flushQueue();
        } else {
          await persistor.flush();
          stopLaunchedApps();
          app = await launchApp({ ...app, user: null });
        }
      }
      faults.length = 0;
      await app.services.queue.flushQueue();

      const bodies = [...storedItems.values()].map(item => item.body);
      expect(selectUnsentItems(app.services.store.getState())).toEqual([]);
      expect(bodies.flatMap(body => body.amount ?? [])).toEqual(
        expectedAmounts,
      );
      expect(bodies.reduce((sum, body) => sum + (body.boarded ?? 0), 0)).toBe(
        steps.filter(step => step === 'tap').length,
      );
      stopLaunchedApps();
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 60 });
});
