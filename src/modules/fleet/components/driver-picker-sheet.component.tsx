import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import { PickerSheet } from '../../../shared';
import type { Driver, FleetPickerProps } from '../fleet.interface';
import { usePickerFilter } from '../hooks/picker-filter.hook';
import { buildDriversQuery } from '../repositories/driver.repository';
import { FleetEmptyState } from './fleet-empty-state.component';
import { DriverRow } from './driver-row.component';

/** The active drivers, searchable by name and staff ID. */
export function DriverPickerSheet({
  isOpen,
  onClose,
  onSelect,
  period,
  isInitiallyFreeOnly,
}: FleetPickerProps<Driver>): ReactElement {
  const { t } = useTranslation('fleet');
  const { filter, sheetProps } = usePickerFilter(period, isInitiallyFreeOnly);
  const query = useInfiniteQuery({
    ...buildDriversQuery(useServices(), filter),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });
  return (
    <PickerSheet
      {...sheetProps}
      isOpen={isOpen}
      onClose={onClose}
      title={t('driver.pickerTitle')}
      query={query}
      renderRow={driver => (
        <DriverRow
          key={driver.id}
          driver={driver}
          onPress={() => {
            onClose();
            onSelect(driver);
          }}
        />
      )}
      empty={<FleetEmptyState kind="driver" filter={filter} onAdd={onClose} />}
    />
  );
}
