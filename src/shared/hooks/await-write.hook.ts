import { useCallback } from 'react';

import { useShowError } from '../errors/error-text.hook';

/** Returns a function that awaits a queued write and tells the driver if it was not stored. */
export function useAwaitWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const showError = useShowError();
  return useCallback(
    write =>
      write.then(
        () => true,
        () => {
          showError({ code: 'storage_failed' });
          return false;
        },
      ),
    [showError],
  );
}
