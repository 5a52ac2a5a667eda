import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, useServices } from '../../../core';
import { showToast, useConfirm, useShowError } from '../../../shared';
import { deleteRoute, type Route } from '../repositories/route.repository';

/** The `details` of the error `route_has_shifts`. */
export type BlockingShifts = {
  shiftCount: number;
  shifts: { id: string; driverName: string; plannedStart: string }[];
};

export function useRouteDeletion(onDeleted: () => void) {
  const { t } = useTranslation('route');
  const services = useServices();
  const requestConfirmation = useConfirm();
  const showError = useShowError();
  const [blockingShifts, setBlockingShifts] = useState<BlockingShifts>();
  const [isRefusalOpen, setIsRefusalOpen] = useState(false);
  const { isPending, mutate } = useMutation({
    mutationFn: (routeId: string) => deleteRoute(services, routeId),
    onSuccess({ isArchived }) {
      showToast(
        'success',
        t(isArchived ? 'deletion.archived' : 'deletion.deleted'),
      );
      onDeleted();
    },
    onError(error) {
      if (error instanceof ApiError && error.code === 'route_has_shifts') {
        setBlockingShifts(error.details as BlockingShifts);
        setIsRefusalOpen(true);
      } else {
        showError(error);
      }
    },
  });

  async function confirmDeletion(route: Route): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { code: route.code }),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(route.id);
    }
  }

  return {
    blockingShifts,
    isPending,
    isRefusalOpen,
    closeRefusal: () => setIsRefusalOpen(false),
    confirmDeletion,
  };
}
