import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  RouteBadge,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import type { ShiftHeader } from '../../shift';

/** Who drives which bus on which route, and when. */
export function ShiftFacts({ shift }: { shift: ShiftHeader }): ReactElement {
  const { t } = useTranslation(['planner', 'shift', 'common']);
  const format = useFormatters();
  const navigation = useAppNavigation();
  const { driver, vehicle, route, plannedStart, plannedEnd } = shift;
  const { actualStart, actualEnd, endSource } = shift;
  const isOvernight = !format
    .toAgencyTime(plannedStart)
    .isSame(plannedEnd, 'day');
  const durationSec =
    (Date.parse(plannedEnd) - Date.parse(plannedStart)) / 1000;
  const timesText = actualStart
    ? format.joinParts(
        t('shift.started', { time: format.formatTime(actualStart) }),
        actualEnd &&
          t(`shift.endedBy.${endSource ?? 'driver'}`, {
            time: format.formatTime(actualEnd),
          }),
      )
    : format.joinParts(
        format.formatDuration(durationSec),
        isOvernight && t('shift.nextDay'),
      );
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={driver} />}
        title={driver.name}
        subtitle={driver.staffId}
        trailing={
          driver.active && (
            <IconButton
              icon="chatbubble-outline"
              color="primaryText"
              label={t('shift.messageDriver')}
              onPress={() =>
                navigation.navigate('DriverThread', { driverId: driver.id })
              }
            />
          )
        }
      />
      <ListRow
        leading={<IconCircle icon="bus-outline" />}
        title={t('common:busName', { fleetNo: vehicle.fleetNo })}
        subtitle={format.joinParts(
          vehicle.plate,
          t('shift:capacity', { capacity: vehicle.capacity }),
        )}
      />
      <ListRow
        leading={<RouteBadge route={route} />}
        title={format.formatName(route)}
        subtitle={t('shift.headway', { minutes: shift.headwayMinutes })}
      />
      <ListRow
        leading={
          <IconCircle icon={isOvernight ? 'moon-outline' : 'time-outline'} />
        }
        title={format.formatTimeRange(plannedStart, plannedEnd)}
        subtitle={timesText}
      />
    </ListGroup>
  );
}
