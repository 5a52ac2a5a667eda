import { useState } from 'react';

import { useAppNavigation } from '../../../../shared';
import { useVehicles } from '../../hooks/fleet-lists.hook';

export const VEHICLE_SCOPES = ['active', 'inactive'] as const;

export function useVehiclesViewModel() {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<(typeof VEHICLE_SCOPES)[number]>('active');
  const filter = { search, active: scope === 'active' };
  const query = useVehicles(filter);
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
