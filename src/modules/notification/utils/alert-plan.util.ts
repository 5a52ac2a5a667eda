import type { AlertMode, AppNotification } from '../notification.interface';

const SOUND_INTERVAL_MS = 60 * 60_000;
/** Older notifications, as after a sign-in on a new phone, appear only in the app. */
const MAX_ALERT_AGE_MS = 24 * 60 * 60_000;

type AlertEntry = Pick<
  AppNotification,
  'id' | 'revision' | 'totalAmount' | 'notifiedAt'
> & { isDisplayed: boolean };

/** What this phone has already shown to one user. */
export interface AlertLog {
  lastSoundAtMs: number;
  entries: AlertEntry[];
}

export interface AlertPlan {
  alerts: { notification: AppNotification; isSilent: boolean }[];
  cancelledIds: string[];
  log: AlertLog;
}

export const EMPTY_ALERT_LOG: AlertLog = { lastSoundAtMs: 0, entries: [] };

/** Returns the changes that make the system tray agree with `unread`, which is newest first. */
export function planAlerts(
  log: AlertLog,
  unread: AppNotification[],
  mode: AlertMode,
  nowMs: number,
): AlertPlan {
  const isRecent = ({ notifiedAt }: { notifiedAt: string }): boolean =>
    nowMs - Date.parse(notifiedAt) < MAX_ALERT_AGE_MS;
  const entries = new Map(log.entries.map(entry => [entry.id, entry]));
  const alerts: AlertPlan['alerts'] = [];
  let { lastSoundAtMs } = log;

  for (const notification of unread) {
    const { id, revision, totalAmount, notifiedAt } = notification;
    const entry = entries.get(id);
    const isNew = revision > (entry?.revision ?? 0);
    const isDue = isNew
      ? mode !== 'held' && isRecent(notification)
      : entry?.isDisplayed &&
        entry.revision === revision &&
        entry.totalAmount !== totalAmount;
    if (isDue) {
      const hasSound =
        isNew &&
        mode === 'audible' &&
        nowMs - lastSoundAtMs >= SOUND_INTERVAL_MS;
      lastSoundAtMs = hasSound ? nowMs : lastSoundAtMs;
      alerts.push({ notification, isSilent: !hasSound });
      entries.set(id, {
        id,
        revision,
        totalAmount,
        notifiedAt,
        isDisplayed: true,
      });
    }
  }

  const unreadIds = new Set(unread.map(({ id }) => id));
  const cancelledIds = log.entries
    .filter(({ id, isDisplayed }) => isDisplayed && !unreadIds.has(id))
    .map(({ id }) => id);
  // A cancelled entry stays while it is recent, so that a late push is not shown again.
  const keptEntries = [...entries.values()]
    .map(entry =>
      unreadIds.has(entry.id) ? entry : { ...entry, isDisplayed: false },
    )
    .filter(entry => entry.isDisplayed || isRecent(entry));
  return { alerts, cancelledIds, log: { lastSoundAtMs, entries: keptEntries } };
}
