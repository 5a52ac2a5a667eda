import { useQuery } from '@tanstack/react-query';

import { useServices, type Schemas } from '../../../../core';
import { useAppNavigation, useScreenParams } from '../../../../shared';
import { buildRouteQuery } from '../../../route';
import { useBoard } from '../../hooks/board.hook';
import {
  buildRouteGroup,
  type BusOnRoute,
} from '../../utils/route-spacing.util';

type Stop = Schemas['StopResponse'];

/** Each stop, followed by the buses between it and the next stop. */
function interleaveBuses(
  stops: Stop[],
  buses: BusOnRoute[],
): (Stop | BusOnRoute)[] {
  const firstM = stops[0]?.distanceM ?? 0;
  const lastM = stops.at(-1)?.distanceM ?? 0;
  const getOrder = (item: Stop | BusOnRoute): number =>
    'entry' in item
      ? Math.max(Math.min(item.distanceM, lastM - 1), firstM)
      : item.distanceM;
  return [...stops, ...buses].sort(
    (first, second) => getOrder(first) - getOrder(second),
  );
}

export function useBoardRouteViewModel() {
  const { routeId } = useScreenParams<'BoardRoute'>();
  const navigation = useAppNavigation();
  const boardQuery = useBoard();
  const routeQuery = useQuery(buildRouteQuery(useServices(), routeId));

  const entries =
    boardQuery.data?.entries.filter(entry => entry.routeId === routeId) ?? [];
  const group = entries[0] && buildRouteGroup(entries[0].route, entries);
  const buses = group?.buses ?? [];
  return {
    query: {
      data: boardQuery.data && routeQuery.data,
      error: routeQuery.error ?? boardQuery.error,
      refetch: () => Promise.all([boardQuery.refetch(), routeQuery.refetch()]),
    },
    group,
    ladderItems: interleaveBuses(routeQuery.data?.stops ?? [], buses),
    otherEntries: entries.filter(
      entry => !buses.some(bus => bus.entry === entry),
    ),
    openMap: () => navigation.navigate('FleetMap', { routeId }),
    openRoute: (id: string) => navigation.setParams({ routeId: id }),
    openVehicle: (shiftId: string) =>
      navigation.navigate('BoardVehicle', { shiftId }),
  };
}
