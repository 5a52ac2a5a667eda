import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  selectIsOnline,
  selectUnsentItems,
  useAppSelector,
  useServices,
  type QueueItem,
} from '../../../../core';
import { useAwaitWrite, useConfirm, useShowError } from '../../../../shared';

export function useQueueViewModel() {
  const { t } = useTranslation('queue');
  const { queue, store } = useServices();
  const requestConfirmation = useConfirm();
  const awaitWrite = useAwaitWrite();
  const showError = useShowError();
  const unsentItems = useAppSelector(selectUnsentItems);
  const waitingItems = unsentItems.filter(item => item.status === 'waiting');
  const refusedItems = unsentItems.filter(item => item.status === 'refused');

  const flush = useMutation({
    mutationFn: queue.flushQueue,
    onSuccess() {
      if (!selectIsOnline(store.getState())) {
        showError({ code: 'offline' });
      }
    },
  });

  async function discardItem(item: QueueItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWrite(queue.discardItem(item.body.localId));
    }
  }

  return {
    items: [...refusedItems, ...waitingItems],
    hasWaitingItems: waitingItems.length > 0,
    isSending: flush.isPending,
    sendItems: () => flush.mutateAsync(),
    retryItem: (item: QueueItem) =>
      awaitWrite(queue.retryItem(item.body.localId)),
    discardItem,
  };
}
