import type { TFunction } from 'i18next';

import { toFils, type Formatters } from '../../../shared';
import type { AccountEvent } from '../dues.interface';

const DAY_MS = 24 * 60 * 60_000;

export function buildEventTitle(
  t: TFunction<'dues'>,
  format: Formatters,
  event: AccountEvent,
): string {
  const amount = format.formatMoney(toFils(event.amount ?? 0));
  const [recipient] = event.recipients;
  switch (event.kind) {
    case 'driver_notified':
      return recipient?.kind === 'overdue'
        ? t('history.driverNotified', { name: recipient.name })
        : t('history.driverReminded', { name: recipient?.name ?? '' });
    case 'dispatch_notified':
      return recipient?.kind === 'escalation'
        ? t('history.escalated', {
            age: format.formatAge((recipient.ageDays ?? 0) * DAY_MS),
          })
        : t('history.dispatchNotified');
    case 'emailed':
      return t(event.userName ? 'history.emailed' : 'history.emailedDaily');
    case 'paused':
      return t('account.pausedUntil', {
        date: format.formatShortDate(event.pausedUntil ?? ''),
      });
    default:
      return t(`history.${event.kind}`, {
        amount,
        accountRef: event.otherAccountRef ?? '',
      });
  }
}

function describeSighting(
  t: TFunction<'dues'>,
  format: Formatters,
  occurredAt: string,
  readAt: string | null,
): string {
  if (readAt === null) {
    return t('history.notSeen');
  }
  const isSameDay = format
    .toAgencyTime(readAt)
    .isSame(format.toAgencyTime(occurredAt), 'day');
  return t('history.seen', {
    time: isSameDay ? format.formatTime(readAt) : format.formatDayTime(readAt),
  });
}

export function buildEventDetails(
  t: TFunction<'dues'>,
  format: Formatters,
  event: AccountEvent,
): string {
  const { kind, occurredAt, receiptNumber, recipients } = event;
  const [driver] = kind === 'driver_notified' ? recipients : [];
  const dispatchers = kind === 'dispatch_notified' ? recipients : [];
  const lines = [
    format.joinParts(
      format.formatDayTime(occurredAt),
      recipients.length > 0 && format.formatMoney(toFils(event.amount ?? 0)),
      driver?.kind === 'shift_start' && t('history.atShiftStart'),
      event.userName,
      receiptNumber && t('history.receipt', { receiptNumber }),
      driver && describeSighting(t, format, occurredAt, driver.readAt),
    ),
    ...dispatchers.map(({ name, readAt }) =>
      format.joinParts(name, describeSighting(t, format, occurredAt, readAt)),
    ),
    event.note && format.joinParts(event.note),
  ];
  return lines.filter(Boolean).join('\n');
}
