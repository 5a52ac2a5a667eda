import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Coordinate } from '../../../platform';
import { normalizeDigits, parseInteger } from '../../../shared';
import { formatCoordinate, parseCoordinate } from './coordinates.util';
import type { DraftStop } from './stop-list.util';

const DEFAULT_DWELL_SEC = 20;
const MAX_DWELL_SEC = 3600;
const MAX_OFFSET_MINUTES = 1440;

function parseMinutes(text: string): number | null {
  const digits = normalizeDigits(text).replace(/[٫,]/, '.');
  return /^\d*\.?\d+$/.test(digits) ? Number(digits) : null;
}

export function buildStopSchema(t: TFunction<'route'>, stopCount: number) {
  return z.object({
    name: z.string().trim().min(1, t('editor.nameMissing')),
    nameAr: z.string().trim(),
    instruction: z.string().trim(),
    coordinates: z
      .string()
      .transform(parseCoordinate)
      .pipe(z.custom<Coordinate>(Boolean, t('stop.coordinatesInvalid'))),
    position: z
      .string()
      .transform(parseInteger)
      .pipe(
        z
          .number(t('stop.positionInvalid', { max: stopCount }))
          .min(1)
          .max(stopCount),
      ),
    dwellSec: z
      .string()
      .transform(parseInteger)
      .pipe(
        z
          .number(t('stop.rangeInvalid', { max: MAX_DWELL_SEC }))
          .max(MAX_DWELL_SEC),
      ),
    offsetMinutes: z
      .string()
      .transform(text => (text.trim() ? parseMinutes(text) : undefined))
      .pipe(
        z
          .number(t('stop.rangeInvalid', { max: MAX_OFFSET_MINUTES }))
          .max(MAX_OFFSET_MINUTES)
          .optional(),
      ),
  });
}

type StopSchema = ReturnType<typeof buildStopSchema>;
type StopFormOutput = z.output<StopSchema>;

export function buildStopFormValues(
  stop: DraftStop | undefined,
  index: number,
  coordinate: Coordinate | undefined = stop,
): z.input<StopSchema> {
  const offsetSec = stop?.plannedOffsetSec ?? null;
  return {
    name: stop?.name ?? '',
    nameAr: stop?.nameAr ?? '',
    instruction: stop?.instruction ?? '',
    coordinates: coordinate ? formatCoordinate(coordinate) : '',
    position: String(index + 1),
    dwellSec: String(stop?.dwellSec ?? DEFAULT_DWELL_SEC),
    // Two decimals of a minute convert back to the same whole second.
    offsetMinutes:
      offsetSec === null ? '' : String(Number((offsetSec / 60).toFixed(2))),
  };
}

export function buildStopFields(
  values: StopFormOutput,
): Omit<DraftStop, 'key' | 'waypoints'> {
  const { offsetMinutes } = values;
  return {
    ...values.coordinates,
    name: values.name,
    nameAr: values.nameAr || null,
    instruction: values.instruction || null,
    dwellSec: values.dwellSec,
    plannedOffsetSec:
      offsetMinutes === undefined ? null : Math.round(offsetMinutes * 60),
  };
}
