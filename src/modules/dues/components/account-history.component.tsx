import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  ErrorState,
  IconCircle,
  ListGroup,
  ListRow,
  Skeleton,
  StatusChip,
  useFormatters,
  type IconName,
  type PagedQuery,
  type Tone,
} from '../../../shared';
import type { AccountEvent } from '../dues.interface';
import { buildEventDetails, buildEventTitle } from '../utils/history-text.util';

const EVENT_ICONS: Record<
  AccountEvent['kind'],
  { icon: IconName; tone: Tone }
> = {
  settled: { icon: 'checkmark', tone: 'success' },
  reversed: { icon: 'arrow-undo-outline', tone: 'warning' },
  voided: { icon: 'ban-outline', tone: 'danger' },
  moved_in: { icon: 'enter-outline', tone: 'neutral' },
  moved_out: { icon: 'exit-outline', tone: 'neutral' },
  paused: { icon: 'pause-outline', tone: 'neutral' },
  resumed: { icon: 'play-outline', tone: 'neutral' },
  driver_notified: { icon: 'notifications-outline', tone: 'primary' },
  dispatch_notified: { icon: 'headset-outline', tone: 'primary' },
  emailed: { icon: 'mail-outline', tone: 'primary' },
};

interface AccountHistoryProps {
  query: PagedQuery<AccountEvent>;
  onUndo(settlementId: string): void;
}

export function AccountHistory({
  query,
  onUndo,
}: AccountHistoryProps): ReactElement {
  const { t } = useTranslation('dues');
  const { t: translateCommon } = useTranslation();
  const format = useFormatters();
  const events = query.data?.pages.flatMap(page => page.items);

  function renderUndo(event: AccountEvent): ReactElement | null {
    const { isReversed, kind, settlementId } = event;
    if (kind !== 'settled' || settlementId === null) {
      return null;
    }
    return isReversed ? (
      <StatusChip tone="neutral" label={t('history.undone')} />
    ) : (
      <Button
        variant="link"
        label={t('history.undo')}
        onPress={() => onUndo(settlementId)}
      />
    );
  }

  if (events === undefined) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton rowCount={2} />
    );
  }
  if (events.length === 0) {
    return <AppText color="secondary">{t('history.empty')}</AppText>;
  }
  return (
    <>
      <ListGroup>
        {events.map(event => (
          <ListRow
            key={event.id}
            title={buildEventTitle(t, format, event)}
            subtitle={buildEventDetails(t, format, event)}
            subtitleLineCount={0}
            leading={<IconCircle {...EVENT_ICONS[event.kind]} />}
            trailing={renderUndo(event)}
          />
        ))}
      </ListGroup>
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={translateCommon('actions.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
