import moment, { type Moment } from 'moment-timezone';

import type { Schemas, User } from '../../../core';
import type { Period, Vehicle } from '../../fleet';
import type { ShiftHeader } from '../../shift';
import {
  addDays,
  addMinutes,
  getMinuteOfDay,
  getWeekday,
  listWeekDays,
  toDay,
  toInstant,
  type Day,
} from './day.util';

const DEFAULT_START_MINUTE = 6 * 60;
const DEFAULT_SHIFT_MINUTES = 8 * 60;
const START_STEP_MINUTES = 15;
const MIN_COVER_MS = 30 * 60_000;

/** What the dispatcher has entered in the planner. */
export interface Plan {
  driver?: User;
  vehicle?: Vehicle;
  route?: Schemas['RouteLabel'];
  day: Day;
  startMinute: number;
  endMinute: number;
  /** Weekdays of the six days after `day` that get the same shift. */
  repeatWeekdays: number[];
  /** Undefined takes the server's suggestion. */
  headwayText?: string;
}

/** A future day starts at 06:00, and any other at the next quarter hour. */
export function createPlan(now: Moment, day: Day = toDay(now)): Plan {
  const nextStep = now
    .clone()
    .add(START_STEP_MINUTES - (now.minutes() % START_STEP_MINUTES), 'minutes');
  const isFuture = day > toDay(now);
  const startMinute = isFuture
    ? DEFAULT_START_MINUTE
    : getMinuteOfDay(nextStep);
  return {
    day: isFuture ? day : toDay(nextStep),
    startMinute,
    endMinute: addMinutes(startMinute, DEFAULT_SHIFT_MINUTES),
    repeatWeekdays: [],
  };
}

/** The same shift on the following day, or on the first day on which its start is still ahead. */
export function copyPlan(
  shift: ShiftHeader,
  now: Moment,
  timeZone: string,
): Plan {
  const start = moment.tz(shift.plannedStart, timeZone);
  const startMinute = getMinuteOfDay(start);
  const followingDay = addDays(toDay(start), 1);
  const earliestDay = addDays(
    toDay(now),
    startMinute > getMinuteOfDay(now) ? 0 : 1,
  );
  return {
    driver: shift.driver.active ? shift.driver : undefined,
    vehicle: shift.vehicle.active ? shift.vehicle : undefined,
    route: shift.route,
    day: followingDay > earliestDay ? followingDay : earliestDay,
    startMinute,
    endMinute: getMinuteOfDay(moment.tz(shift.plannedEnd, timeZone)),
    repeatWeekdays: [],
    headwayText: String(shift.headwayMinutes),
  };
}

export function hasUncoveredTime(
  { status, plannedEnd }: ShiftHeader,
  nowMs: number,
): boolean {
  return (
    (status === 'missed' || status === 'completed') &&
    Date.parse(plannedEnd) - nowMs >= MIN_COVER_MS
  );
}

/** The rest of `shift` from the next quarter hour, with the driver left to choose. */
export function createCoverPlan(
  shift: ShiftHeader,
  now: Moment,
  timeZone: string,
): Plan {
  const { day, startMinute } = createPlan(now);
  return {
    ...copyPlan(shift, now, timeZone),
    driver: undefined,
    day,
    startMinute,
  };
}

export function isOvernight({ startMinute, endMinute }: Plan): boolean {
  return endMinute <= startMinute;
}

export function listPlanDays({ day, repeatWeekdays }: Plan): Day[] {
  return listWeekDays(day).filter(
    weekDay => weekDay === day || repeatWeekdays.includes(getWeekday(weekDay)),
  );
}

export function buildPeriods(plan: Plan, timeZone: string): Period[] {
  return listPlanDays(plan).map(day => ({
    plannedStart: toInstant(day, plan.startMinute, timeZone),
    plannedEnd: toInstant(
      isOvernight(plan) ? addDays(day, 1) : day,
      plan.endMinute,
      timeZone,
    ),
  }));
}
