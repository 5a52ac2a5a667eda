import moment from 'moment-timezone';

import { buildShift } from '../../../../dev/testing/shift-factories';
import { listAlignedWeekDays } from '../utils/day.util';
import {
  buildPeriods,
  copyPlan,
  createCoverPlan,
  createPlan,
  hasUncoveredTime,
  listPlanDays,
  type Plan,
} from '../utils/plan.util';

const TIME_ZONE = 'Asia/Dubai';
const THURSDAY = '2027-01-14';

function buildPlan(overrides: Partial<Plan>): Plan {
  return {
    day: THURSDAY,
    startMinute: 6 * 60 + 30,
    endMinute: 14 * 60,
    repeatWeekdays: [],
    ...overrides,
  };
}

function parseAgencyTime(text: string) {
  return moment.tz(text, TIME_ZONE);
}

describe('buildPeriods', () => {
  it('reads the times in the agency time zone', () => {
    expect(buildPeriods(buildPlan({}), TIME_ZONE)).toEqual([
      {
        plannedStart: '2027-01-14T02:30:00.000Z',
        plannedEnd: '2027-01-14T10:00:00.000Z',
      },
    ]);
  });

  it('ends on the next day when the end is before the start', () => {
    const [period] = buildPeriods(buildPlan({ endMinute: 5 * 60 }), TIME_ZONE);

    expect(period?.plannedEnd).toBe('2027-01-15T01:00:00.000Z');
  });

  it('keeps the local start time across a daylight saving change', () => {
    const plan = buildPlan({ day: '2027-03-27', repeatWeekdays: [0] });

    const periods = buildPeriods(plan, 'Europe/London');

    expect(periods.map(period => period.plannedStart)).toEqual([
      '2027-03-27T06:30:00.000Z',
      '2027-03-28T05:30:00.000Z',
    ]);
  });
});

it('repeats on the chosen weekdays that follow the date', () => {
  const days = listPlanDays(buildPlan({ repeatWeekdays: [1, 4, 5] }));

  expect(days).toEqual([THURSDAY, '2027-01-15', '2027-01-18']);
});

it.each([
  ['09:41', THURSDAY, THURSDAY, 9 * 60 + 45],
  ['23:50', THURSDAY, '2027-01-15', 0],
  ['09:41', '2027-01-10', THURSDAY, 9 * 60 + 45],
  ['09:41', '2027-01-20', '2027-01-20', 6 * 60],
])(
  'at %s, a new plan for %s starts on %s at minute %i',
  (time, requestedDay, day, startMinute) => {
    const plan = createPlan(
      parseAgencyTime(`${THURSDAY}T${time}`),
      requestedDay,
    );

    expect(plan).toMatchObject({ day, startMinute });
  },
);

it.each([
  ['2027-01-20T06:30', '2027-01-21'],
  ['2027-01-05T15:00', THURSDAY],
  ['2027-01-05T06:30', '2027-01-15'],
])('copies a shift of %s to %s', (start, expectedDay) => {
  const shift = buildShift({
    plannedStart: parseAgencyTime(start).toISOString(),
  });

  const plan = copyPlan(shift, parseAgencyTime(`${THURSDAY}T09:41`), TIME_ZONE);

  expect(plan.day).toBe(expectedDay);
});

describe('cover for a shift', () => {
  const plannedEnd = parseAgencyTime(`${THURSDAY}T14:00`).toISOString();

  it('runs from the next quarter hour to the planned end, without a driver', () => {
    const plan = createCoverPlan(
      buildShift({ plannedEnd }),
      parseAgencyTime(`${THURSDAY}T09:41`),
      TIME_ZONE,
    );

    expect(plan).toMatchObject({
      driver: undefined,
      day: THURSDAY,
      startMinute: 9 * 60 + 45,
      endMinute: 14 * 60,
    });
  });

  it.each([
    ['completed', '13:30', true],
    ['completed', '13:31', false],
    ['missed', '09:41', true],
    ['active', '09:41', false],
    ['cancelled', '09:41', false],
  ] as const)('when %s, is needed at %s: %s', (status, time, expected) => {
    const nowMs = parseAgencyTime(`${THURSDAY}T${time}`).valueOf();

    expect(hasUncoveredTime(buildShift({ status, plannedEnd }), nowMs)).toBe(
      expected,
    );
  });
});

it.each([
  ['2027-01-20', THURSDAY],
  ['2027-01-21', '2027-01-21'],
  ['2027-01-13', '2027-01-07'],
])('shows %s in the week from %s', (day, expectedFirstDay) => {
  expect(listAlignedWeekDays(day, THURSDAY)[0]).toBe(expectedFirstDay);
});
