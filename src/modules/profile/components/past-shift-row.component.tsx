import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  RouteBadge,
  StatusChip,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { ShiftStatusChip } from '../../shift';
import type { PastShift } from '../profile.interface';

const GOOD_ON_TIME_PERCENT = 85;

export function PastShiftRow({ shift }: { shift: PastShift }): ReactElement {
  const { t } = useTranslation(['profile', 'shift']);
  const format = useFormatters();
  const navigation = useAppNavigation();
  const { actualStart, actualEnd, plannedStart, onTimePercent } = shift;
  const percent = onTimePercent === null ? null : Math.round(onTimePercent);
  const year = format.toAgencyTime(plannedStart).year();
  const date = format.formatShortDate(plannedStart);
  // The short forms keep the title on one line of a narrow phone.
  const title =
    year === format.toAgencyTime().year()
      ? `${format.formatWeekday(plannedStart)} ${date}`
      : `${format.formatWeekday(plannedStart, 'short')} ${date} ${year}`;
  return (
    <ListRow
      leading={<RouteBadge route={shift.route} />}
      title={title}
      subtitle={
        actualStart && actualEnd
          ? format.joinParts(
              format.formatDuration(
                (Date.parse(actualEnd) - Date.parse(actualStart)) / 1000,
              ),
              t('shift:tripCount', { count: shift.completedTripCount }),
            )
          : format.formatTimeRange(plannedStart, shift.plannedEnd)
      }
      trailing={
        percent === null ? (
          <ShiftStatusChip status={shift.status} />
        ) : (
          <StatusChip
            label={t('history.onTime', { value: percent })}
            tone={percent >= GOOD_ON_TIME_PERCENT ? 'success' : 'warning'}
          />
        )
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
