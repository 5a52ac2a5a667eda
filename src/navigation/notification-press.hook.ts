import { useEffect } from 'react';

import { useServices } from '../core';
import { APP_MODULES } from '../modules';
import type { NotificationData } from '../platform';
import type { AppNavigation } from '../shared';

/** Hands pressed notifications to the modules once `navigation` is ready. */
export function useNotificationPresses(
  navigation: Pick<AppNavigation, 'navigate'> | null,
): void {
  const services = useServices();
  useEffect(() => {
    if (navigation === null) {
      return;
    }
    const { notifications } = services.adapters;
    const handlePress = (data: NotificationData): void =>
      APP_MODULES.forEach(module =>
        module.onNotificationPress?.(data, navigation, services),
      );
    notifications.getLaunchData().then(data => data && handlePress(data));
    return notifications.onPress(handlePress);
  }, [navigation, services]);
}
