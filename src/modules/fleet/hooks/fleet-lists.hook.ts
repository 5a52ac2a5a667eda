import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '../../../core';
import type { PagedQuery } from '../../../shared';
import type { Driver, FleetFilter, Vehicle } from '../fleet.interface';
import {
  buildDriversQuery,
  type DriverFilter,
} from '../repositories/driver.repository';
import { buildVehiclesQuery } from '../repositories/vehicle.repository';

export function useDrivers(
  filter: DriverFilter,
  isEnabled = true,
): PagedQuery<Driver> {
  return useInfiniteQuery({
    ...buildDriversQuery(useServices(), filter),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function useVehicles(
  filter: FleetFilter,
  isEnabled = true,
): PagedQuery<Vehicle> {
  return useInfiniteQuery({
    ...buildVehiclesQuery(useServices(), filter),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
