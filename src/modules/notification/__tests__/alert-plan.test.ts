import {
  buildNotification,
  HOUR_MS,
  subtractHours,
} from '../../../../dev/testing/dues-factories';
import { EMPTY_ALERT_LOG, planAlerts } from '../utils/alert-plan.util';

const nowMs = Date.now();
const notification = buildNotification();
const { log } = planAlerts(EMPTY_ALERT_LOG, [notification], 'audible', nowMs);

it('shows a revision once', () => {
  expect(planAlerts(log, [notification], 'audible', nowMs).alerts).toEqual([]);
});

it.each([
  [HOUR_MS - 1, true],
  [HOUR_MS, false],
])('shows a revision %i ms after a sound with isSilent=%s', (ms, isSilent) => {
  const revised = { ...notification, revision: 2 };

  const { alerts } = planAlerts(log, [revised], 'audible', nowMs + ms);

  expect(alerts).toEqual([{ notification: revised, isSilent }]);
});

it('sounds once for several notifications at a time', () => {
  const unread = [notification, buildNotification({ id: 'notification-2' })];

  const { alerts } = planAlerts(EMPTY_ALERT_LOG, unread, 'audible', nowMs);

  expect(alerts.map(alert => alert.isSilent)).toEqual([false, true]);
});

it('does not count a silent alert toward the hourly limit', () => {
  const plan = planAlerts(EMPTY_ALERT_LOG, [notification], 'silent', nowMs);
  const revised = { ...notification, revision: 2 };

  const { alerts } = planAlerts(plan.log, [revised], 'audible', nowMs);

  expect(alerts[0]?.isSilent).toBe(false);
});

it('updates the text silently when a fare is settled', () => {
  const updated = { ...notification, fareCount: 2, totalAmount: '10.00' };

  const { alerts } = planAlerts(log, [updated], 'audible', nowMs + 2 * HOUR_MS);

  expect(alerts).toEqual([{ notification: updated, isSilent: true }]);
});

it('cancels an alert that is no longer unread, also during a trip', () => {
  expect(planAlerts(log, [], 'held', nowMs).cancelledIds).toEqual([
    notification.id,
  ]);
});

it('ignores a late copy of a cancelled alert', () => {
  const plan = planAlerts(log, [], 'audible', nowMs);

  const { alerts } = planAlerts(plan.log, [notification], 'audible', nowMs);

  expect(alerts).toEqual([]);
});

it('leaves a notification older than a day to the list', () => {
  const unread = [buildNotification({ notifiedAt: subtractHours(25) })];

  const { alerts } = planAlerts(EMPTY_ALERT_LOG, unread, 'audible', nowMs);

  expect(alerts).toEqual([]);
});

it('forgets a cancelled alert after a day', () => {
  const plan = planAlerts(log, [], 'audible', nowMs + 25 * HOUR_MS);

  expect(plan.log.entries).toEqual([]);
});
