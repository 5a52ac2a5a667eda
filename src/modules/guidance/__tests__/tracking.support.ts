import type { FakePosition } from '../../../../dev/fakes/location.fake';
import { buildRunningShift } from '../../../../dev/testing/driving-factories';
import {
  launchApp,
  type LaunchedApp,
  type LaunchOptions,
} from '../../../../dev/testing/launch-app';
import { buildToday } from '../../../../dev/testing/shift-factories';

export async function launchWithShift(
  shift = buildRunningShift(),
  options: LaunchOptions = {},
): Promise<LaunchedApp> {
  const app = await launchApp({
    handlers: { 'GET /shifts/today': buildToday(shift) },
    ...options,
  });
  await jest.advanceTimersByTimeAsync(100);
  return app;
}

/** Each position lasts `durationMs`. */
export async function driveThrough(
  { adapters }: LaunchedApp,
  positions: (FakePosition | null)[],
  durationMs = 2_000,
): Promise<void> {
  for (const position of positions) {
    adapters.location.setPosition(position);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
}
