import { createFormatters, toFils } from '../../../shared';
import type { AppServices } from '../../../core';
import type { AppNotification } from '../notification.interface';

/** The same words in the list and on the lock screen: count, total and bus, never an account. */
export function describeNotification(
  services: AppServices,
  notification: AppNotification,
): { title: string; body: string } {
  const { ageDays, fareCount, fleetNo, kind, totalAmount, vehicleCount } =
    notification;
  const t = services.i18n.getFixedT(null, 'notification');
  const format = createFormatters(services);
  return {
    title:
      kind === 'escalation'
        ? t('escalationTitle', { count: ageDays ?? 0 })
        : t(`titles.${kind}`),
    body: format.joinParts(
      t('fareCount', { count: fareCount }),
      format.formatMoney(toFils(totalAmount)),
      fleetNo === null
        ? t('busCount', { count: vehicleCount })
        : t('bus', { fleetNo }),
    ),
  };
}
