import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ItemList, Screen } from '../../../../shared';
import { QueueRow } from '../../components/queue-row.component';
import { useQueueViewModel } from './queue.view-model';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('queue');
  const viewModel = useQueueViewModel();
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        viewModel.hasWaitingItems && (
          <Button
            icon="cloud-upload-outline"
            label={t('sendNow')}
            isBusy={viewModel.isSending}
            onPress={viewModel.sendItems}
          />
        )
      }
    >
      <ItemList
        items={viewModel.items}
        getKey={item => item.body.localId}
        onRefresh={viewModel.sendItems}
        renderRow={item => (
          <QueueRow
            item={item}
            onRetry={() => viewModel.retryItem(item)}
            onDiscard={() => viewModel.discardItem(item)}
          />
        )}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
