import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../../core';
import {
  Avatar,
  EmptyState,
  FilterChips,
  ListGroup,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  StatusChip,
  useAppNavigation,
  useFormatters,
} from '../../../../shared';
import { BroadcastSummary } from '../../components/broadcast-summary.component';
import type { Broadcast } from '../../message.interface';
import {
  useBroadcastReceiptsViewModel,
  type ReceiptFilter,
} from './broadcast-receipts.view-model';

interface ReceiptRowProps {
  receipt: Schemas['DriverReceiptResponse'];
  isConfirmed: boolean;
  sentAt: string;
}

function ReceiptRow({
  receipt: { driver, readAt, ackAt },
  isConfirmed,
  sentAt,
}: ReceiptRowProps): ReactElement {
  const { t } = useTranslation('message');
  const format = useFormatters();
  const navigation = useAppNavigation();

  function renderStatus(): ReactElement {
    const instant = ackAt ?? readAt;
    if (instant === null) {
      return <StatusChip tone="danger" label={t('receipts.unread')} />;
    }
    const time = format.toAgencyTime(sentAt).isSame(instant, 'day')
      ? format.formatTime(instant)
      : format.formatDayTime(instant);
    return isConfirmed ? (
      <StatusChip tone="success" icon="checkmark" label={time} />
    ) : (
      <StatusChip tone="warning" label={t('receipts.readAt', { time })} />
    );
  }

  return (
    <ListRow
      leading={<Avatar user={driver} />}
      title={driver.name}
      subtitle={driver.staffId}
      trailing={renderStatus()}
      onPress={() =>
        navigation.navigate('DriverThread', { driverId: driver.id })
      }
    />
  );
}

export function BroadcastReceiptsScreen(): ReactElement {
  const { t } = useTranslation('message');
  const { formatNumber } = useFormatters();
  const { broadcast, receipts, confirmedCount, filter, setFilter } =
    useBroadcastReceiptsViewModel();
  const isConfirmed = filter === 'confirmed';
  const name = broadcast.data?.message.sender.name;

  function renderReceipts(data: Broadcast): ReactElement {
    const missingLabel = t('receipts.missing', {
      number: formatNumber(data.recipientCount - confirmedCount),
    });
    const confirmedLabel = t(`receipts.confirmed.${data.message.kind}`, {
      number: formatNumber(confirmedCount),
    });
    return (
      <PagedList
        query={receipts}
        getKey={receipt => receipt.driverId}
        renderRow={receipt => (
          <ReceiptRow
            receipt={receipt}
            isConfirmed={isConfirmed}
            sentAt={data.message.sentAt}
          />
        )}
        header={
          <>
            <ListGroup>
              <BroadcastSummary broadcast={data} />
            </ListGroup>
            <FilterChips<ReceiptFilter>
              options={[
                { value: 'missing', label: missingLabel },
                { value: 'confirmed', label: confirmedLabel },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={
          <EmptyState
            icon={isConfirmed ? 'hourglass-outline' : 'checkmark-done'}
            tone={isConfirmed ? 'neutral' : 'success'}
            title={t(`receipts.empty.${filter}.title`)}
            message={t(`receipts.empty.${filter}.message`)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('receipts.title')}
      subtitle={name && t('receipts.sentBy', { name })}
    >
      <QueryView query={broadcast} skeletonCardHeight={130}>
        {renderReceipts}
      </QueryView>
    </Screen>
  );
}
