import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../core';
import type { AppNotification } from '../notification.interface';
import { buildUnreadQuery } from '../repositories/notification.repository';

export function useUnreadNotifications(): AppNotification[] {
  return useQuery(buildUnreadQuery(useServices())).data ?? [];
}
