import type { ServerConfig, User } from '../../src/core';

export const SERVER_CONFIG: ServerConfig = {
  agencyTimeZone: 'Asia/Dubai',
  arrivalRadiusM: 40,
  currency: 'AED',
  currentShiftHorizonHours: 24,
  farePresets: ['3.00', '5.00', '7.50'],
  gpsTimeoutSec: 30,
  locationUpdateIntervalSec: 10,
  maxAccountRefLength: 40,
  maxFareAmount: '10000.00',
  maxFixAccuracyM: 100,
  maxTextLength: 1000,
  minPasswordLength: 8,
  movingSpeedKmh: 8,
  onTimeEarlySec: 60,
  onTimeLateSec: 300,
  overdueAfterHours: 24,
  startWindowMinutes: 30,
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'driver-1',
    staffId: 'D-20417',
    name: 'Omar Haddad',
    role: 'driver',
    photoUrl: null,
    active: true,
    locale: 'en',
    ...overrides,
  };
}
