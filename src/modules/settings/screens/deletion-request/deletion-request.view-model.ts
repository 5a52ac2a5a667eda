import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import {
  useAppNavigation,
  useConfirm,
  useScreenParams,
  useShowError,
} from '../../../../shared';
import {
  buildDeletionDetailQuery,
  completeDeletion,
} from '../../repositories/deletion.repository';

export function useDeletionRequestViewModel() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const { requestId } = useScreenParams<'DeletionRequest'>();
  const requestConfirmation = useConfirm();
  const query = useQuery(buildDeletionDetailQuery(services, requestId));
  const { isPending, mutate } = useMutation({
    mutationFn: () => completeDeletion(services, requestId),
    onError: useShowError(),
  });

  async function confirmErasure(name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { name }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return {
    query,
    isErasing: isPending,
    confirmErasure,
    goBack: useAppNavigation().goBack,
  };
}
