import { useQuery } from '@tanstack/react-query';

import { useNowMs, useServices } from '../../../../core';
import { useCurrentShift } from '../../../shift';
import { useDriverDues } from '../../hooks/driver-dues.hook';
import { useNotificationFilter } from '../../hooks/notification-filter.hook';
import {
  buildDriverDuesQuery,
  buildNotifiedDuesQuery,
} from '../../repositories/driver-dues.repository';

export function useDriverDuesViewModel() {
  const services = useServices();
  const { notificationId, clearNotificationFilter } = useNotificationFilter();
  const { data, dataUpdatedAt, error, refetch } = useQuery(
    buildDriverDuesQuery(services),
  );
  const notified = useQuery(buildNotifiedDuesQuery(services, notificationId));
  const allDues = useDriverDues();
  const nowMs = useNowMs();

  const notifiedIds = new Set(notified.data?.map(due => due.id));
  const notifiedDues = allDues.filter(due => notifiedIds.has(due.id));
  // Offline, or once the notification's dues are settled, the whole list is the useful answer.
  const isFiltered =
    notifiedDues.length > 0 && notifiedDues.length < allDues.length;
  const dues = isFiltered ? notifiedDues : allDues;

  return {
    query: { data: data || dues.length > 0 ? dues : undefined, error, refetch },
    fleetNo: useCurrentShift()?.vehicle.fleetNo,
    isFiltered,
    cacheAgeMs: data && nowMs - services.clock.toServerMs(dataUpdatedAt),
    clearNotificationFilter,
  };
}
