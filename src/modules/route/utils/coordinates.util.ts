import type { Coordinate } from '../../../platform';
import { normalizeDigits } from '../../../shared';

// A link's `!3d…!4d…` is the pin, and its `@…` only the center of the view.
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(?:@|=|geo:|search\/|place\/)(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i,
];
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?:°\s*(?:(${NUMBER})'\s*(?:(${NUMBER})")?)?)?\s*([NSEW]?)`;
const PAIR_PATTERN = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`);
const DECIMAL_COMMA_PAIR = /^(-?\d+),(\d+)[\s,;]+(-?\d+),(\d+)$/;

function calculateDegrees(groups: (string | undefined)[]): number {
  const [sign, degrees, minutes = 0, seconds = 0, hemisphere] = groups;
  const value = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W'
    ? -value
    : value;
}

function parsePair(text: string): Coordinate | null {
  const link = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (link) {
    return { lat: Number(link[1]), lng: Number(link[2]) };
  }
  // One number with a decimal comma would otherwise read as two whole degrees.
  if (/^-?\d+,\d+$/.test(text)) {
    return null;
  }
  const pair = PAIR_PATTERN.exec(
    text.replace(DECIMAL_COMMA_PAIR, '$1.$2 $3.$4').toUpperCase(),
  );
  if (!pair) {
    return null;
  }
  const first = calculateDegrees(pair.slice(1, 6));
  const second = calculateDegrees(pair.slice(6));
  const isLongitudeFirst = pair[5] === 'E' || pair[5] === 'W';
  return isLongitudeFirst
    ? { lat: second, lng: first }
    : { lat: first, lng: second };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinate(text: string): Coordinate | null {
  const coordinate = parsePair(
    normalizeDigits(text)
      .replace(/٫/g, '.')
      .replace(/،/g, ',')
      .replace(/−/g, '-')
      .replace(/[′’]/g, "'")
      .replace(/[″”]/g, '"'),
  );
  const isInRange =
    coordinate &&
    Math.abs(coordinate.lat) <= 90 &&
    Math.abs(coordinate.lng) <= 180;
  return isInRange ? coordinate : null;
}

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return [lat, lng].map(degrees => Number(degrees.toFixed(7))).join(', ');
}
