import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import { PickerSheet } from '../../../shared';
import type { Vehicle, FleetPickerProps } from '../fleet.interface';
import { usePickerFilter } from '../hooks/picker-filter.hook';
import { buildVehiclesQuery } from '../repositories/vehicle.repository';
import { FleetEmptyState } from './fleet-empty-state.component';
import { VehicleRow } from './vehicle-row.component';

/** The active vehicles, searchable by fleet number and plate. */
export function VehiclePickerSheet({
  isOpen,
  onClose,
  onSelect,
  period,
  isInitiallyFreeOnly,
}: FleetPickerProps<Vehicle>): ReactElement {
  const { t } = useTranslation('fleet');
  const { filter, sheetProps } = usePickerFilter(period, isInitiallyFreeOnly);
  const query = useInfiniteQuery({
    ...buildVehiclesQuery(useServices(), filter),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });
  return (
    <PickerSheet
      {...sheetProps}
      isOpen={isOpen}
      onClose={onClose}
      title={t('vehicle.pickerTitle')}
      query={query}
      renderRow={vehicle => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => {
            onClose();
            onSelect(vehicle);
          }}
        />
      )}
      empty={<FleetEmptyState kind="vehicle" filter={filter} onAdd={onClose} />}
    />
  );
}
