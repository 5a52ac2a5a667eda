import type { TFunction } from 'i18next';
import type { Moment } from 'moment';
import moment from 'moment-timezone';

import { isolateText, type AppServices } from '../../core';

/** An ISO string or epoch milliseconds. A bare date is the start of that day in the agency's time zone. */
type Instant = string | number;

export interface Formatters {
  /** `instant` in the agency's time zone. Defaults to the server's current time. */
  toAgencyTime(instant?: Instant): Moment;
  /** 09:41 */
  formatTime(instant: Instant): string;
  /** 06:40 – 14:40 */
  formatTimeRange(start: Instant, end: Instant): string;
  /** Tuesday, or Tue */
  formatWeekday(instant: Instant, width?: 'long' | 'short'): string;
  /** 12 Jan */
  formatShortDate(instant: Instant): string;
  /** Tuesday 12 January */
  formatDate(instant: Instant): string;
  /** Today, Yesterday, Tomorrow, or Fri 8 Jan */
  formatDay(instant: Instant): string;
  /** Fri 8 Jan, 07:12 */
  formatDayTime(instant: Instant): string;
  /** 4 h 59 min */
  formatDuration(durationSec: number): string;
  /** 6 min, 26 hours, or 4 days */
  formatAge(ageMs: number): string;
  /** 650 m, or 5.2 km */
  formatDistance(distanceM: number): string;
  /** 1,284 */
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** 1,284.00 */
  formatAmount(fils: number): string;
  /** AED 1,284.00 */
  formatMoney(fils: number): string;
  /** The Arabic name in the Arabic locale, when there is one. */
  formatName(named: { name: string; nameAr?: string | null }): string;
  /** Joins the parts that are present with a middle dot. */
  joinParts(...parts: (string | false | null | undefined)[]): string;
}

function formatNumber(value: number, fractionDigitCount = 0): string {
  return value
    .toFixed(fractionDigitCount)
    .replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Outside React, call this at the moment of use so that it has the current language. */
export function createFormatters({
  clock,
  i18n,
  store,
}: Pick<AppServices, 'clock' | 'i18n' | 'store'>): Formatters {
  const isArabic = i18n.language === 'ar';
  const t: TFunction = i18n.getFixedT(i18n.language);

  // Names come from the translations: moment's Arabic locale would also change the digits.
  const getName = (
    list: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays',
    index: number,
  ): string => t(`calendar.${list}`).split(',')[index] ?? '';

  const format: Formatters = {
    formatNumber,
    toAgencyTime: (instant = clock.getNowMs()) =>
      moment.tz(
        instant,
        store.getState().session.serverConfig?.agencyTimeZone ?? 'UTC',
      ),
    formatTime: instant => format.toAgencyTime(instant).format('HH:mm'),
    // The right-to-left mark makes the range read from the right on every platform.
    formatTimeRange: (start, end) =>
      `${isArabic ? '\u200F' : ''}${format.formatTime(
        start,
      )} – ${format.formatTime(end)}`,
    formatWeekday: (instant, width = 'long') =>
      getName(
        width === 'long' ? 'weekdays' : 'shortWeekdays',
        format.toAgencyTime(instant).day(),
      ),
    formatShortDate(instant) {
      const time = format.toAgencyTime(instant);
      return `${time.date()} ${getName('shortMonths', time.month())}`;
    },
    formatDate(instant) {
      const time = format.toAgencyTime(instant);
      const month = getName('months', time.month());
      return `${format.formatWeekday(instant)} ${time.date()} ${month}`;
    },
    formatDay(instant) {
      const dayOffset = format
        .toAgencyTime(instant)
        .startOf('day')
        .diff(format.toAgencyTime().startOf('day'), 'days');
      const key = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
      return key
        ? t(`calendar.${key}`)
        : `${format.formatWeekday(instant, 'short')} ${format.formatShortDate(
            instant,
          )}`;
    },
    formatDayTime: instant =>
      t('calendar.dayTime', {
        day: format.formatDay(instant),
        time: format.formatTime(instant),
      }),
    formatDuration(durationSec) {
      const totalMinutes = Math.round(durationSec / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      return [
        hours > 0 && t('units.hoursShort', { hours }),
        (minutes > 0 || hours === 0) && t('units.minutesShort', { minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },
    formatAge(ageMs) {
      const age = moment.duration(Math.max(ageMs, 0));
      if (age.asHours() < 1) {
        return t('units.minutesShort', { minutes: age.minutes() });
      }
      return age.asHours() < 48
        ? t('units.hours', { count: Math.floor(age.asHours()) })
        : t('units.days', { count: Math.floor(age.asDays()) });
    },
    formatDistance(distanceM) {
      const roundedM = Math.round(distanceM / 10) * 10;
      return roundedM < 1000
        ? t('units.meters', { value: roundedM })
        : t('units.kilometers', { value: formatNumber(distanceM / 1000, 1) });
    },
    formatAmount: fils => formatNumber(fils / 100, 2),
    formatMoney: fils =>
      t('units.money', { amount: format.formatAmount(fils) }),
    formatName: ({ name, nameAr }) => (isArabic && nameAr) || name,
    joinParts: (...parts) =>
      parts
        .filter((part): part is string => Boolean(part))
        .map(part => (isArabic ? isolateText(part) : part))
        .join(isArabic ? '\u200F · ' : ' · '),
  };
  return format;
}
