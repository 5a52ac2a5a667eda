import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { createLocalId, useServices } from '../../../core';
import { refetchDues } from '../repositories/dispatcher-dues.repository';

/**
 * A dispatcher's write, followed by a refetch of the dues. Sending the same fields again after a
 * failure reuses the `localId`, because the server may have applied the first request.
 */
export function useDuesMutation<Fields, Result>(
  sendRequest: (fields: Fields, localId: string) => Promise<Result>,
  callbacks: { onSuccess(result: Result): void; onError(error: unknown): void },
) {
  const services = useServices();
  const attempt = useRef<{ signature: string; localId: string } | null>(null);
  return useMutation({
    async mutationFn(fields: Fields) {
      const signature = JSON.stringify(fields ?? null);
      if (attempt.current?.signature !== signature) {
        attempt.current = { signature, localId: createLocalId() };
      }
      const result = await sendRequest(fields, attempt.current.localId);
      await refetchDues(services);
      return result;
    },
    onSuccess(result) {
      attempt.current = null;
      callbacks.onSuccess(result);
    },
    onError(error) {
      refetchDues(services);
      callbacks.onError(error);
    },
  });
}
