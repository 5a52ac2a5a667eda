import moment, { type Moment } from 'moment-timezone';

/** A calendar date in the agency's time zone, as YYYY-MM-DD. */
export type Day = string;

export const DAY_MINUTES = 24 * 60;
const WEEK_DAY_COUNT = 7;

export function toDay(time: Moment): Day {
  return time.format('YYYY-MM-DD');
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(moment.utc(day).add(dayCount, 'days'));
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: Day): number {
  return moment.utc(day).day();
}

export function listWeekDays(firstDay: Day): Day[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addDays(firstDay, index),
  );
}

/** The seven days that contain `day`, counted in whole weeks from `anchorDay`. */
export function listAlignedWeekDays(day: Day, anchorDay: Day): Day[] {
  const dayOffset = moment.utc(day).diff(moment.utc(anchorDay), 'days');
  const weekOffset = Math.floor(dayOffset / WEEK_DAY_COUNT);
  return listWeekDays(addDays(anchorDay, weekOffset * WEEK_DAY_COUNT));
}

/** The instant at which the agency's clocks show `minuteOfDay` on `day`. */
export function toInstant(
  day: Day,
  minuteOfDay: number,
  timeZone: string,
): string {
  const localTime = `${day}T${formatMinuteOfDay(minuteOfDay)}`;
  return moment.tz(localTime, timeZone).toISOString();
}

export function getMinuteOfDay(time: Moment): number {
  return time.hours() * 60 + time.minutes();
}

/** 390 is 06:30. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return moment.utc(0).add(minuteOfDay, 'minutes').format('HH:mm');
}

export function addMinutes(minuteOfDay: number, minuteCount: number): number {
  return (minuteOfDay + minuteCount + DAY_MINUTES) % DAY_MINUTES;
}
