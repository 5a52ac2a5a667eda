import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useAppNavigation, useFormatters } from '../../../shared';
import type { ShiftHeader } from '../../shift';

interface ConflictBannerProps {
  shift: ShiftHeader;
  /** The driver of the plan. Otherwise the conflict is about the vehicle. */
  driverId: string | undefined;
}

export function ConflictBanner({
  shift,
  driverId,
}: ConflictBannerProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const format = useFormatters();
  const navigation = useAppNavigation();
  const { driver, vehicle, route, plannedStart, plannedEnd } = shift;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      text={t('preview.conflict', {
        name:
          driver.id === driverId
            ? driver.name
            : t('common:busName', { fleetNo: vehicle.fleetNo }),
        day: format.formatDay(plannedStart),
        range: format.formatTimeRange(plannedStart, plannedEnd),
        code: route.code,
      })}
      onPress={() => navigation.push('PlannedShift', { shiftId: shift.id })}
    />
  );
}
