import { darkColors, lightColors, TONE_COLORS } from '../theme/colors';
import { calculateContrast } from '../theme/contrast.util';

const TEXT_PAIRS = [
  ...[
    'text',
    'secondary',
    'muted',
    'primaryText',
    'success',
    'warning',
    'danger',
  ].flatMap(foreground => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(TONE_COLORS).map(tone => [tone.foreground, tone.background]),
  ...['successSolid', 'warningSolid', 'dangerSolid', 'neutralSolid'].map(
    background => ['white', background],
  ),
  ['onPrimary', 'primary'],
  ['onNavySecondary', 'navy'],
  ['warning', 'bannerSurface'],
  ['secondary', 'border'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('meets WCAG AA for every text color in the %s scheme', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
