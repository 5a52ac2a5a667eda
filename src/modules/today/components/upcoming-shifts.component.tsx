import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  RouteBadge,
  SectionHeader,
  useFormatters,
} from '../../../shared';
import type { UpcomingShift } from '../../shift';

interface UpcomingShiftsProps {
  shifts: UpcomingShift[];
  onPress(shiftId: string): void;
}

export function UpcomingShifts({
  shifts,
  onPress,
}: UpcomingShiftsProps): ReactElement {
  const { t } = useTranslation(['today', 'shift', 'common']);
  const format = useFormatters();
  return (
    <>
      <SectionHeader title={t('comingUp')} />
      <ListGroup>
        {shifts.map(shift => (
          <ListRow
            key={shift.id}
            leading={<RouteBadge route={shift.route} />}
            title={format.joinParts(
              format.formatDay(shift.plannedStart),
              format.formatTimeRange(shift.plannedStart, shift.plannedEnd),
            )}
            subtitle={format.joinParts(
              t('common:busName', { fleetNo: shift.vehicle.fleetNo }),
              t('shift:tripCount', { count: shift.tripCount }),
            )}
            onPress={() => onPress(shift.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
