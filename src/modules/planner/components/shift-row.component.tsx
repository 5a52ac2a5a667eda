import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  ListRow,
  RouteBadge,
  SPACING,
  StatusChip,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { ShiftStatusChip, type ShiftHeader } from '../../shift';
import { toDay, type Day } from '../utils/day.util';

interface ShiftRowProps {
  shift: ShiftHeader;
  /** The day of the list. A shift that starts on another day names it. */
  listDay?: Day;
}

export function ShiftRow({ shift, listDay }: ShiftRowProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const format = useFormatters();
  const navigation = useAppNavigation();
  const { plannedStart, plannedEnd } = shift;
  return (
    <ListRow
      leading={<RouteBadge route={shift.route} />}
      title={shift.driver.name}
      subtitle={format.joinParts(
        toDay(format.toAgencyTime(plannedStart)) !== listDay &&
          format.formatDay(plannedStart),
        format.formatTimeRange(plannedStart, plannedEnd),
        t('common:busName', { fleetNo: shift.vehicle.fleetNo }),
      )}
      trailing={
        <Column gap={SPACING.xs} align="flex-end">
          <ShiftStatusChip status={shift.status} />
          {shift.isFlagged && (
            <StatusChip icon="flag" label={t('list.flagged')} tone="warning" />
          )}
        </Column>
      }
      onPress={() => navigation.navigate('PlannedShift', { shiftId: shift.id })}
    />
  );
}
