import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FilterChips } from '../../../../shared';
import { NotificationsOffBanner } from '../../../notification';
import { NotificationFilterBanner } from '../../components/notification-filter-banner.component';
import { SummaryCard } from '../../components/summary-card.component';
import type {
  DispatcherDuesViewModel,
  StatusFilter,
} from './dispatcher-dues.view-model';

export function DispatcherDuesHeader({
  viewModel,
}: {
  viewModel: DispatcherDuesViewModel;
}): ReactElement {
  const { t } = useTranslation('dues');
  const { filter, search, summary } = viewModel;
  // The totals cover all dues, so they would contradict a search's results.
  const totals = search.isOpen ? undefined : summary;

  if (viewModel.isNotificationFiltered) {
    return <NotificationFilterBanner onClear={viewModel.showAll} />;
  }
  return (
    <>
      {summary?.isReminderJobStale && (
        <Banner tone="danger" icon="warning" text={t('dispatcher.stale')} />
      )}
      <NotificationsOffBanner />
      {totals && totals.outstanding.fareCount > 0 && (
        <SummaryCard
          summary={totals}
          selectedBucket={filter.bucket}
          onBucketPress={viewModel.toggleBucket}
        />
      )}
      <FilterChips<StatusFilter | 'bucket'>
        options={[
          ...(filter.bucket
            ? [
                {
                  value: 'bucket',
                  label: t(`buckets.${filter.bucket}`),
                } as const,
              ]
            : []),
          {
            value: 'pending',
            label: t('dispatcher.allPending'),
            count: totals?.accountCount,
          },
          {
            value: 'overdue',
            label: t('overdue'),
            count: totals?.overdueAccountCount,
          },
          { value: 'settled', label: t('dispatcher.settled') },
        ]}
        value={filter.bucket ? 'bucket' : filter.status}
        onChange={value =>
          viewModel.selectStatus(value === 'bucket' ? 'pending' : value)
        }
      />
    </>
  );
}
