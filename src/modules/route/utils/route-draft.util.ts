import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '../../../core';
import { normalizeDigits } from '../../../shared';
import type { Route } from '../repositories/route.repository';
import type { DraftStop } from './stop-list.util';

export const MAX_NAME_LENGTH = 120;

/** Suggested values of a route's `color`, which is data and the same in both themes. */
export const ROUTE_COLORS = {
  violet: '#7C3AED',
  blue: '#1D4ED8',
  sky: '#0E7BB0',
  teal: '#0F766E',
  green: '#15803D',
  yellow: '#F4C24B',
  orange: '#C2410C',
  red: '#B91C1C',
  pink: '#BE185D',
  slate: '#475569',
};

export function buildRouteSchema(t: TFunction<'route'>) {
  return z.object({
    code: z
      .string()
      .transform(normalizeDigits)
      .pipe(z.string().min(1, t('editor.codeMissing'))),
    name: z.string().trim().min(1, t('editor.nameMissing')),
    nameAr: z.string().trim(),
    color: z.string(),
    returnRouteId: z.string().nullable(),
    polyline: z.string().nullable(),
    stops: z.array(z.custom<DraftStop>()).min(2, t('editor.tooFewStops')),
  });
}

export type RouteDraft = z.infer<ReturnType<typeof buildRouteSchema>>;

export function buildDraft(route: Route | undefined): RouteDraft {
  return {
    code: route?.code ?? '',
    name: route?.name ?? '',
    nameAr: route?.nameAr ?? '',
    color: route?.color ?? ROUTE_COLORS.violet,
    returnRouteId: route?.returnRouteId ?? null,
    polyline: route?.sourcePolyline ?? null,
    stops: (route?.stops ?? []).map((stop, index) => ({
      key: stop.id,
      name: stop.name,
      nameAr: stop.nameAr,
      lat: stop.lat,
      lng: stop.lng,
      instruction: stop.instruction,
      dwellSec: stop.dwellSec,
      plannedOffsetSec:
        stop.isOffsetFixed && index > 0 ? stop.plannedOffsetSec : null,
      waypoints: stop.waypoints,
    })),
  };
}

function getLayout(stop: DraftStop): Schemas['StopLayout'] {
  const { lat, lng, dwellSec, plannedOffsetSec, waypoints } = stop;
  return { lat, lng, dwellSec, plannedOffsetSec, waypoints };
}

export function buildPreviewBody(
  stops: DraftStop[],
  polyline: string | null,
): Schemas['RoutePreviewRequest'] {
  return { polyline, stops: stops.map(getLayout) };
}

export function buildRouteBody(draft: RouteDraft): Schemas['RouteCreate'] {
  return {
    ...draft,
    nameAr: draft.nameAr || null,
    stops: draft.stops.map(stop => ({
      ...getLayout(stop),
      name: stop.name,
      nameAr: stop.nameAr,
      instruction: stop.instruction,
    })),
  };
}
