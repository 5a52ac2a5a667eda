import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, useFormatters } from '../../../shared';
import type { DriverDue } from '../dues.interface';
import { RowAmount } from './row-amount.component';

export function DriverDueRow({ due }: { due: DriverDue }): ReactElement {
  const { t } = useTranslation(['dues', 'notification']);
  const format = useFormatters();
  const { createdAt, fleetNo, isOverdue, routeCode } = due;
  const age = isOverdue ? format.formatAge(due.ageMs) : undefined;
  return (
    <ListRow
      title={due.accountRef}
      subtitle={format.joinParts(
        isOverdue
          ? format.formatDay(createdAt)
          : format.formatDayTime(createdAt),
        due.isOwn
          ? t('driver.yourTrip')
          : routeCode && t('route', { routeCode }),
        !due.isOnCurrentBus && fleetNo && t('notification:bus', { fleetNo }),
      )}
      leading={
        <IconCircle
          icon={isOverdue ? 'alert-circle-outline' : 'time-outline'}
          tone={isOverdue ? 'warning' : 'neutral'}
        />
      }
      trailing={
        <RowAmount
          amountFils={due.amountFils}
          caption={due.isWaiting ? t('driver.waiting') : age}
          tone="warning"
        />
      }
    />
  );
}
