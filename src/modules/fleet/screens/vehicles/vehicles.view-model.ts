import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../../core';
import { useAppNavigation } from '../../../../shared';
import { buildVehiclesQuery } from '../../repositories/vehicle.repository';

export const VEHICLE_SCOPES = ['active', 'inactive'] as const;

export function useVehiclesViewModel() {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<(typeof VEHICLE_SCOPES)[number]>('active');
  const filter = { search, active: scope === 'active' };
  const query = useInfiniteQuery({
    ...buildVehiclesQuery(useServices(), filter),
    placeholderData: keepPreviousData,
  });
  return {
    query,
    filter,
    scope,
    setScope,
    setSearch,
    openEditor: (vehicleId?: string) =>
      navigation.navigate('VehicleEditor', { vehicleId }),
  };
}
