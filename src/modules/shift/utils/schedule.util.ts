import type { Schemas, ServerConfig } from '../../../core';
import type { Schedule, Shift, ShiftHeader } from '../shift.interface';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export function isShiftOpen({ status }: Pick<ShiftHeader, 'status'>): boolean {
  return status === 'assigned' || status === 'active';
}

export function getWindowStartMs(
  shift: Pick<ShiftHeader, 'plannedStart'>,
  config: ServerConfig,
): number {
  return Date.parse(shift.plannedStart) - config.startWindowMinutes * MINUTE_MS;
}

/**
 * Repeats the server's choice of the current shift, because `today` may be hours old.
 * `cachedShifts` are the shifts that can be driven offline, in order, with writes applied.
 */
export function buildSchedule(
  today: Schemas['TodayResponse'],
  cachedShifts: Shift[],
  config: ServerConfig,
  nowMs: number,
): Schedule {
  const horizonMs = nowMs + config.currentShiftHorizonHours * HOUR_MS;
  const isUnexpired = (shift: ShiftHeader): boolean =>
    Date.parse(shift.plannedEnd) > nowMs;
  const isDue = (shift: Shift): boolean =>
    shift.status === 'assigned' &&
    isUnexpired(shift) &&
    (shift.id === today.shift?.id ||
      Date.parse(shift.plannedStart) <= horizonMs);
  const currentShift =
    cachedShifts.find(shift => shift.status === 'active') ??
    cachedShifts.find(isDue) ??
    null;
  const endedShifts = cachedShifts.filter(shift => !isShiftOpen(shift));
  const excludedIds = [currentShift, ...endedShifts].map(shift => shift?.id);
  return {
    currentShift,
    upcomingShifts: today.upcomingShifts.filter(
      shift => isUnexpired(shift) && !excludedIds.includes(shift.id),
    ),
    closedShift: endedShifts.at(-1) ?? today.closedShift,
  };
}
