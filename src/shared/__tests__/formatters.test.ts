import { buildUser } from '../../../dev/testing/factories';
import { launchApp } from '../../../dev/testing/launch-app';
import { buildAccountKey, createFormatters } from '..';

async function launchFormatters(locale = 'en') {
  const { services } = await launchApp({ user: buildUser({ locale }) });
  return { ...createFormatters(services), i18n: services.i18n };
}

it('formats dates in the agency time zone', async () => {
  const format = await launchFormatters();

  expect(format.formatDate('2027-01-11T21:30:00Z')).toBe('Tuesday 12 January');
});

it('reads a bare date in the agency time zone', async () => {
  const format = await launchFormatters();

  expect(format.toAgencyTime('2027-01-12').toISOString()).toBe(
    '2027-01-11T20:00:00.000Z',
  );
});

it('uses Western digits in Arabic', async () => {
  const format = await launchFormatters('ar');

  expect(format.formatTime('2027-01-12T05:41:00Z')).toBe('09:41');
  expect(format.formatMoney(128_400)).toBe('1,284.00 د.إ');
});

it('has six Arabic plural forms', async () => {
  const { i18n } = await launchFormatters('ar');

  const texts = [0, 1, 2, 3, 11, 100].map(count =>
    i18n.t('units.days', { count }),
  );

  expect(texts).toEqual([
    '0 يوم',
    'يوم',
    'يومان',
    '3 أيام',
    '11 يومًا',
    '100 يوم',
  ]);
});

it.each([
  [994, '990 m'],
  [996, '1.0 km'],
])('formats %i m as %s', async (distanceM, expectedText) => {
  expect((await launchFormatters()).formatDistance(distanceM)).toBe(
    expectedText,
  );
});

it.each(['ac-102', 'AC 102', 'AC-١٠٢'])(
  'builds one account key from %s',
  accountRef => {
    expect(buildAccountKey(accountRef)).toBe('AC102');
  },
);
