import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../../core';
import { showToast, useShowError } from '../../../shared';
import { SHIFTS_KEY } from '../repositories/planner.repository';

/** A write to a shift. It stays pending until the shift queries show its outcome. */
export function useShiftChange<Result, Variables = void>(
  sendChange: (variables: Variables) => Promise<Result>,
  successText: string,
): UseMutationResult<Result, unknown, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: () => showToast('success', successText),
    onError: useShowError(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SHIFTS_KEY }),
  });
}
