import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
} from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices, type Schemas } from '../../../core';

export type Route = Schemas['RouteResponse'];
export type RouteSummary = Schemas['RouteSummary'];

export const ROUTES_KEY = ['routes'] as const;

export function buildRoutesQuery({ api }: AppServices, search: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...ROUTES_KEY, 'list', search],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/route-summaries', { query: { search, cursor } }),
    placeholderData: keepPreviousData,
  });
}

export function buildRouteQuery({ api }: AppServices, routeId: string) {
  return queryOptions({
    queryKey: [...ROUTES_KEY, 'detail', routeId],
    queryFn: () =>
      api.get('/routes/{route_id}', { path: { route_id: routeId } }),
  });
}

/** The stops of any one route, which show where the agency operates. */
export function buildServiceAreaQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: [...ROUTES_KEY, 'area'],
    queryFn: async () =>
      (await api.get('/routes', { query: { limit: 1 } })).items[0]?.stops ?? [],
    refetchInterval: false,
  });
}

export function buildPreviewQuery(
  { api }: AppServices,
  body: Schemas['RoutePreviewRequest'],
) {
  return queryOptions({
    queryKey: ['route-preview', body],
    queryFn: () => api.post('/route-previews', { body }),
    enabled: body.stops.length >= 2,
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: false,
  });
}

export function saveRoute(
  { api }: AppServices,
  routeId: string | undefined,
  body: Schemas['RouteUpdate'],
): Promise<Route> {
  return routeId
    ? api.put('/routes/{route_id}', { path: { route_id: routeId }, body })
    : api.post('/routes', { body });
}

export function deleteRoute({ api }: AppServices, routeId: string) {
  return api.delete('/routes/{route_id}', { path: { route_id: routeId } });
}
