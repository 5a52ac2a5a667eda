import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, StatusChip, useFormatters } from '../../../shared';
import type { Driver } from '../fleet.interface';

const STATUS_TONES = {
  inactive: 'neutral',
  locked: 'danger',
  onShift: 'success',
} as const;

function getStatus(driver: Driver): keyof typeof STATUS_TONES | null {
  if (!driver.active) {
    return 'inactive';
  }
  if (driver.lockedUntil) {
    return 'locked';
  }
  return driver.hasActiveShift ? 'onShift' : null;
}

export function DriverStatusChip({
  driver,
}: {
  driver: Driver;
}): ReactElement | null {
  const { t } = useTranslation('fleet');
  const status = getStatus(driver);
  return (
    status && (
      <StatusChip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
    )
  );
}

interface DriverRowProps {
  driver: Driver;
  onPress(): void;
}

export function DriverRow({ driver, onPress }: DriverRowProps): ReactElement {
  const { t } = useTranslation('fleet');
  const count = driver.assignedShiftCount;
  return (
    <ListRow
      hasChevron
      leading={<Avatar user={driver} />}
      title={driver.name}
      subtitle={useFormatters().joinParts(
        driver.staffId,
        count > 0 && t('driver.assignedShifts', { count }),
      )}
      trailing={<DriverStatusChip driver={driver} />}
      onPress={onPress}
    />
  );
}
