import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../../core';
import {
  IconCircle,
  ListRow,
  showToast,
  useConfirm,
  useFormatters,
  useShowError,
  useTheme,
} from '../../../shared';
import {
  buildOwnDeletionQuery,
  requestOwnDeletion,
} from '../repositories/deletion.repository';
import { DeletionStatusChip } from './deletion-status-chip.component';

/** Offers the request, or shows the status of the open one. */
export function OwnDeletionRow(): ReactElement {
  const { t } = useTranslation('settings');
  const services = useServices();
  const format = useFormatters();
  const { colors } = useTheme();
  const requestConfirmation = useConfirm();
  const request = useQuery(buildOwnDeletionQuery(services)).data?.request;
  const { isPending, mutate } = useMutation({
    mutationFn: () => requestOwnDeletion(services),
    onSuccess: () => showToast('success', t('ownDeletion.sent')),
    onError: useShowError(),
  });

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('ownDeletion.title'),
      message: t('ownDeletion.message'),
      confirmLabel: t('ownDeletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return request ? (
    <ListRow
      leading={<IconCircle icon="trash-outline" tone="warning" />}
      title={t('ownDeletion.requested')}
      subtitle={format.formatDayTime(request.requestedAt)}
      trailing={<DeletionStatusChip status={request.status} />}
    />
  ) : (
    <ListRow
      leading={<IconCircle icon="trash-outline" tone="danger" />}
      title={t('ownDeletion.action')}
      subtitle={t('ownDeletion.detail')}
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      onPress={isPending ? undefined : confirmRequest}
    />
  );
}
