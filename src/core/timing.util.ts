const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** Exponential, with jitter so that a fleet does not retry in step. */
export function calculateBackoffMs(retryCount: number): number {
  const limitMs = Math.min(MIN_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDuration(
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : durationMs);
    signal.addEventListener('abort', finishWaiting);
  });
}

/** Repeats `operation` with backoff until it resolves or `signal` aborts. */
export async function retryUntilResolved(
  operation: () => Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  for (let retryCount = 0; !signal.aborted; retryCount += 1) {
    try {
      await operation();
      return;
    } catch {
      await waitForDuration(calculateBackoffMs(retryCount), signal);
    }
  }
}
