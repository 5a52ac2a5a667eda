import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, useFormatters } from '../../../shared';
import type { Vehicle } from '../fleet.interface';

interface VehicleRowProps {
  vehicle: Vehicle;
  onPress(): void;
}

export function VehicleRow({
  vehicle,
  onPress,
}: VehicleRowProps): ReactElement {
  const { t } = useTranslation(['fleet', 'common']);
  const { active, capacity, fleetNo, plate } = vehicle;
  return (
    <ListRow
      leading={
        <IconCircle icon="bus-outline" tone={active ? 'primary' : 'neutral'} />
      }
      title={t('common:busName', { fleetNo })}
      subtitle={useFormatters().joinParts(
        plate,
        t('vehicle.capacityValue', { capacity }),
      )}
      onPress={onPress}
    />
  );
}
