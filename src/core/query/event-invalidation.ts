import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../platform';
import type { Realtime } from '../realtime/realtime';
import { waitForDuration } from '../timing.util';

const MIN_REFETCH_INTERVAL_MS = 500;

/** Refetches the queries whose `meta.events` names an event, and all queries on reconnect. */
export function invalidateOnEvents(
  queryClient: QueryClient,
  realtime: Realtime,
): Unsubscribe {
  const controller = new AbortController();
  const receivedNames = new Set<string>();
  const runningNames = new Set<string>();

  // A burst of one event causes one refetch at a time and one more after the last event.
  async function invalidateQueries(name: string): Promise<void> {
    receivedNames.add(name);
    if (runningNames.has(name)) {
      return;
    }
    runningNames.add(name);
    while (receivedNames.delete(name) && !controller.signal.aborted) {
      await queryClient.invalidateQueries({
        predicate: query =>
          query.meta?.events?.some(event => event === name) ?? false,
      });
      await waitForDuration(MIN_REFETCH_INTERVAL_MS, controller.signal);
    }
    runningNames.delete(name);
  }

  const stopEvents = realtime.onAnyEvent(invalidateQueries);
  const stopConnects = realtime.onConnect(() =>
    queryClient.invalidateQueries(),
  );
  return () => {
    controller.abort();
    stopEvents();
    stopConnects();
  };
}
