import { useState } from 'react';

import { useAppNavigation } from '../../../../shared';
import { useDrivers } from '../../hooks/fleet-lists.hook';

export const DRIVER_SCOPES = ['active', 'inactive', 'dispatchers'] as const;

const SCOPE_FILTERS = {
  active: { active: true },
  inactive: { active: false },
  dispatchers: { role: 'dispatcher' },
} as const;

export function useDriversViewModel() {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<(typeof DRIVER_SCOPES)[number]>('active');
  const filter = { search, ...SCOPE_FILTERS[scope] };
  const query = useDrivers(filter);
  return {
    query,
    filter,
    scope,
    setScope,
    setSearch,
    openEditor: (driverId?: string) =>
      navigation.navigate('DriverEditor', { driverId }),
  };
}
