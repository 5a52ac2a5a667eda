import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '../../../core';
import { normalizeDigits, ROUTE_COLORS } from '../../../shared';
import type { Route } from '../repositories/route.repository';
import type { DraftStop } from './stop-list.util';

export const MAX_NAME_LENGTH = 120;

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

type RouteDraft = z.infer<ReturnType<typeof buildRouteSchema>>;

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
