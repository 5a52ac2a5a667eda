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
