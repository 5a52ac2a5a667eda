import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FilterChips,
  PickerSheet,
  useFormatters,
  type PagedQuery,
} from '../../../shared';
import type { Driver, FleetFilter, Period, Vehicle } from '../fleet.interface';
import { useDrivers, useVehicles } from '../hooks/fleet-lists.hook';
import { DriverRow } from './driver-row.component';
import { FleetEmptyState } from './fleet-empty-state.component';
import { VehicleRow } from './vehicle-row.component';

interface PickerProps<Item> {
  isOpen: boolean;
  onClose(): void;
  /** Called after `onClose`. */
  onSelect(item: Item): void;
  /** Adds a filter for the records that have no shift in this period. */
  period?: Period;
  isInitiallyFreeOnly?: boolean;
}

interface FleetPickerSheetProps<Item> extends PickerProps<Item> {
  kind: 'driver' | 'vehicle';
  useItems(filter: FleetFilter, isEnabled: boolean): PagedQuery<Item>;
  renderRow(item: Item, onPress: () => void): ReactNode;
}

function FleetPickerSheet<Item extends { id: string }>({
  kind,
  useItems,
  renderRow,
  isOpen,
  onClose,
  onSelect,
  period,
  isInitiallyFreeOnly,
}: FleetPickerSheetProps<Item>): ReactElement {
  const { t } = useTranslation('fleet');
  const format = useFormatters();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState(isInitiallyFreeOnly ? 'free' : 'all');
  const freePeriod = scope === 'free' ? period : undefined;
  const filter = {
    search,
    active: true,
    freeFrom: freePeriod?.plannedStart,
    freeUntil: freePeriod?.plannedEnd,
  };
  const query = useItems(filter, isOpen);
  const range =
    period && format.formatTimeRange(period.plannedStart, period.plannedEnd);

  function selectItem(item: Item): void {
    onClose();
    onSelect(item);
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${kind}.pickerTitle`)}
      query={query}
      searchText={search}
      onSearchTextChange={setSearch}
      filters={
        range && (
          <FilterChips
            options={[
              { value: 'all', label: t('filters.all') },
              { value: 'free', label: t('filters.free', { range }) },
            ]}
            value={scope}
            onChange={setScope}
          />
        )
      }
      renderRow={item => (
        <Fragment key={item.id}>
          {renderRow(item, () => selectItem(item))}
        </Fragment>
      )}
      empty={<FleetEmptyState kind={kind} filter={filter} onAdd={onClose} />}
    />
  );
}

export function DriverPickerSheet(props: PickerProps<Driver>): ReactElement {
  return (
    <FleetPickerSheet
      {...props}
      kind="driver"
      useItems={useDrivers}
      renderRow={(driver, onPress) => (
        <DriverRow driver={driver} onPress={onPress} />
      )}
    />
  );
}

export function VehiclePickerSheet(props: PickerProps<Vehicle>): ReactElement {
  return (
    <FleetPickerSheet
      {...props}
      kind="vehicle"
      useItems={useVehicles}
      renderRow={(vehicle, onPress) => (
        <VehicleRow vehicle={vehicle} onPress={onPress} />
      )}
    />
  );
}
