import type { Schemas } from '../../core';

export type Driver = Schemas['DriverResponse'];
export type Vehicle = Schemas['VehicleResponse'];

export interface Period {
  plannedStart: string;
  plannedEnd: string;
}

export interface FleetFilter {
  search: string;
  active?: boolean;
  freeFrom?: string;
  freeUntil?: string;
}

export interface FleetPickerProps<Item> {
  isOpen: boolean;
  onClose(): void;
  /** Called after `onClose`. */
  onSelect(item: Item): void;
  /** Adds a filter for the records that have no shift in this period. */
  period?: Period;
  isInitiallyFreeOnly?: boolean;
}
