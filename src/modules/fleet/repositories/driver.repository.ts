import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';

import {
  CURSOR_PAGING,
  type AppServices,
  type Role,
  type Schemas,
} from '../../../core';
import type { PickedFile } from '../../../platform';
import type { Driver, FleetFilter } from '../fleet.interface';

const PHOTO_TIMEOUT_MS = 60_000;

export type DriverFilter = FleetFilter & { role?: Role };

const driverKeys = {
  all: ['drivers'] as const,
  lists: ['drivers', 'list'] as const,
  getDetail: (driverId?: string) => ['drivers', 'detail', driverId] as const,
};

export function buildDriversQuery({ api }: AppServices, filter: DriverFilter) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...driverKeys.lists, filter],
    queryFn: ({ pageParam }) =>
      api.get('/drivers', { query: { ...filter, cursor: pageParam } }),
    meta: { events: ['shift:updated'] },
  });
}

export function buildDriverQuery({ api }: AppServices, driverId?: string) {
  return queryOptions({
    queryKey: driverKeys.getDetail(driverId),
    queryFn: driverId
      ? () => api.get('/drivers/{user_id}', { path: { user_id: driverId } })
      : skipToken,
    // Deactivation confirms with the number of shifts that it cancels.
    staleTime: 0,
    meta: { events: ['shift:updated'] },
  });
}

function cacheDriver({ queryClient }: AppServices, driver: Driver): Driver {
  queryClient.setQueryData(driverKeys.getDetail(driver.id), driver);
  queryClient.invalidateQueries({ queryKey: driverKeys.lists });
  // Shifts carry their driver's name and photo.
  queryClient.invalidateQueries({ queryKey: ['shifts'] });
  return driver;
}

export async function createDriver(
  services: AppServices,
  body: Schemas['UserCreate'],
): Promise<Driver> {
  return cacheDriver(services, await services.api.post('/drivers', { body }));
}

export async function updateDriver(
  services: AppServices,
  driverId: string,
  body: Schemas['UserUpdate'],
): Promise<Driver> {
  const path = { user_id: driverId };
  return cacheDriver(
    services,
    await services.api.patch('/drivers/{user_id}', { path, body }),
  );
}

export async function unlockDriver(
  services: AppServices,
  driverId: string,
): Promise<Driver> {
  const path = { user_id: driverId };
  return cacheDriver(
    services,
    await services.api.post('/drivers/{user_id}/unlock', { path }),
  );
}

export async function resetPassword(
  { api, queryClient }: AppServices,
  driverId: string,
  password: string,
): Promise<void> {
  await api.post('/drivers/{user_id}/password', {
    path: { user_id: driverId },
    body: { password },
  });
  queryClient.invalidateQueries({ queryKey: driverKeys.all });
}

/** A `photo` of null removes the current one. */
export async function replacePhoto(
  services: AppServices,
  driverId: string,
  photo: PickedFile | null,
): Promise<Driver> {
  const { api } = services;
  const path = { user_id: driverId };
  if (photo === null) {
    return cacheDriver(
      services,
      await api.delete('/drivers/{user_id}/photo', { path }),
    );
  }
  const body = new FormData();
  photo.appendTo(body, 'file');
  const options = { path, body, timeoutMs: PHOTO_TIMEOUT_MS };
  return cacheDriver(
    services,
    await api.put('/drivers/{user_id}/photo', options),
  );
}
