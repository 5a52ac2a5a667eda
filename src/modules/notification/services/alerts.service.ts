import {
  observeQuery,
  retryUntilResolved,
  type AppServices,
  type User,
} from '../../../core';
import type { Unsubscribe } from '../../../platform';
import type { AlertMode, AppNotification } from '../notification.interface';
import {
  applyNotification,
  buildUnreadQuery,
} from '../repositories/notification.repository';
import {
  EMPTY_ALERT_LOG,
  planAlerts,
  type AlertLog,
  type AlertPlan,
} from '../utils/alert-plan.util';
import { describeNotification } from '../utils/notification-text.util';

export const DUES_CHANNEL_ID = 'dues';

function showAlert(
  services: AppServices,
  { notification, isSilent }: AlertPlan['alerts'][number],
): Promise<void> {
  const { id, revision } = notification;
  return services.adapters.notifications.show({
    id,
    channel: {
      id: DUES_CHANNEL_ID,
      name: services.i18n.t('notification:channelName'),
    },
    ...describeNotification(services, notification),
    isSilent,
    data: { channelId: DUES_CHANNEL_ID, id, revision: String(revision) },
  });
}

/**
 * Mirrors the unread notifications in the system tray. They reach one list by socket, push and
 * poll, so each revision shows once whichever way it comes. `observeMode` must call its listener
 * at once and on every change.
 */
export function startAlerts(
  services: AppServices,
  user: User,
  observeMode: (listener: (mode: AlertMode) => void) => Unsubscribe,
): Unsubscribe {
  const { adapters, clock, queryClient, realtime } = services;
  const storageKey = `alerts/v1/${user.id}`;
  const controller = new AbortController();
  let log: AlertLog | null = null;
  let unread: AppNotification[] | null = null;
  let mode: AlertMode = 'held';

  function cancelAlerts(ids: string[]): Promise<void>[] {
    return ids.map(id => adapters.notifications.cancel(id));
  }

  function updateTray(): void {
    if (log === null || unread === null || controller.signal.aborted) {
      return;
    }
    const plan = planAlerts(log, unread, mode, clock.getNowMs());
    log = plan.log;
    if (plan.alerts.length + plan.cancelledIds.length > 0) {
      // The app's own list shows everything, so a refusal by the system needs no handling.
      Promise.allSettled([
        adapters.storage.setItem(storageKey, JSON.stringify(log)),
        ...plan.alerts.map(alert => showAlert(services, alert)),
        ...cancelAlerts(plan.cancelledIds),
      ]);
    }
  }

  function handleEvent(event: { notification: AppNotification }): void {
    // A push goes to a phone, on which another user may have signed in since.
    if (event.notification.recipientId === user.id) {
      applyNotification(services, event.notification);
    }
  }

  retryUntilResolved(async () => {
    const text = await adapters.storage.getItem(storageKey);
    log = text === null ? EMPTY_ALERT_LOG : (JSON.parse(text) as AlertLog);
  }, controller.signal).then(updateTray);

  const stopCallbacks = [
    realtime.onEvent('due:pending', handleEvent),
    realtime.onEvent('notification:updated', handleEvent),
    observeMode(newMode => {
      mode = newMode;
      updateTray();
    }),
    observeQuery(queryClient, buildUnreadQuery(services), notifications => {
      unread = notifications;
      updateTray();
    }),
  ];
  return () => {
    controller.abort();
    stopCallbacks.forEach(stopCallback => stopCallback());
    Promise.allSettled(cancelAlerts(log?.entries.map(({ id }) => id) ?? []));
  };
}
