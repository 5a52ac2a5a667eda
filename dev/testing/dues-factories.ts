import type { Schemas } from '../../src/core';

export const HOUR_MS = 60 * 60_000;

export function subtractHours(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

/** An overdue fare of the default driver on the default shift's bus. */
export function buildDue(
  overrides: Partial<Schemas['DueResponse']> = {},
): Schemas['DueResponse'] {
  return {
    id: 'fare-1',
    accountRef: 'AC-102',
    accountKey: 'AC102',
    amount: '5.00',
    createdAt: subtractHours(26),
    routeCode: 'C09',
    vehicleId: 'vehicle-1',
    fleetNo: '2140',
    tripId: 'trip-0',
    localId: 'local-1',
    driverName: 'Omar Haddad',
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<Schemas['NotificationResponse']> = {},
): Schemas['NotificationResponse'] {
  return {
    id: 'notification-1',
    recipientId: 'driver-1',
    kind: 'overdue',
    ageDays: 1,
    revision: 1,
    fareCount: 3,
    totalAmount: '17.50',
    vehicleCount: 1,
    fleetNo: '2140',
    notifiedAt: subtractHours(0),
    readAt: null,
    withdrawnAt: null,
    ...overrides,
  };
}

/** One overdue fare of AED 5. */
export function buildDuesSummary(
  overrides: Partial<Schemas['DuesSummaryResponse']> = {},
): Schemas['DuesSummaryResponse'] {
  const total = { fareCount: 1, amount: '5.00' };
  return {
    outstanding: total,
    overdue: total,
    buckets: [
      { bucket: 'under_24_hours', fareCount: 0, amount: '0.00' },
      { bucket: 'days_1_to_3', ...total },
    ],
    accountCount: 1,
    overdueAccountCount: 1,
    remindersCheckedAt: '2027-01-12T05:41:00Z',
    isReminderJobStale: false,
    ...overrides,
  };
}
