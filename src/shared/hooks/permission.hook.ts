import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices, type AppServices } from '../../core';
import type { PermissionName, PermissionStatus } from '../../platform';

/** Checked again whenever the app returns to the foreground, as from the system settings. */
export function buildPermissionQuery(
  { adapters }: AppServices,
  name: PermissionName,
) {
  return queryOptions({
    queryKey: ['permission', name],
    queryFn: () => adapters.permissions.check(name),
    staleTime: 0,
  });
}

interface Permission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or the system settings once the user has denied it. */
  requestPermission(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const services = useServices();
  const { permissions } = services.adapters;
  const options = buildPermissionQuery(services, name);
  const { data: status } = useQuery(options);

  async function requestPermission(): Promise<void> {
    if (status === 'denied') {
      await permissions.openSettings();
    } else {
      const newStatus = await permissions.request(name);
      services.queryClient.setQueryData(options.queryKey, newStatus);
    }
  }

  return { status, requestPermission };
}
