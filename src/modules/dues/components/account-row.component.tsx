import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../core';
import { IconCircle, ListRow, toFils, useFormatters } from '../../../shared';
import type { AccountSummary } from '../dues.interface';
import { getAgeTone } from '../utils/age.util';
import { RowAmount } from './row-amount.component';

interface AccountRowProps {
  account: AccountSummary;
  nowMs: number;
  onPress(): void;
}

export function AccountRow({
  account,
  nowMs,
  onPress,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation(['dues', 'notification']);
  const format = useFormatters();
  const { fleetNo, pausedUntil } = account;
  const ageMs = nowMs - Date.parse(account.oldestCreatedAt);
  const tone = getAgeTone(ageMs, useServerConfig());
  return (
    <ListRow
      hasChevron
      title={account.accountRef}
      subtitle={format.joinParts(
        t('notification:fareCount', { count: account.fareCount }),
        fleetNo === null
          ? t('notification:busCount', { count: account.vehicleCount })
          : t('notification:bus', { fleetNo }),
        pausedUntil && t('dispatcher.paused'),
      )}
      leading={
        <IconCircle
          icon={pausedUntil ? 'pause-outline' : 'person-outline'}
          tone={tone}
        />
      }
      trailing={
        <RowAmount
          amountFils={toFils(account.amount)}
          caption={format.formatAge(ageMs)}
          tone={tone}
        />
      }
      onPress={onPress}
    />
  );
}
