import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useServices } from '../../../../core';
import { useAppNavigation, useScreenParams } from '../../../../shared';
import { useShift } from '../../../shift';
import { buildEstimatesQuery, findOpenTrip } from '../../../trip';
import { useBoard } from '../../hooks/board.hook';

export function useBoardVehicleViewModel() {
  const { shiftId } = useScreenParams<'BoardVehicle'>();
  const navigation = useAppNavigation();
  const shiftQuery = useShift(shiftId);
  const estimatesQuery = useQuery(buildEstimatesQuery(useServices(), shiftId));
  const boardEntry = useBoard().data?.entries.find(
    item => item.shiftId === shiftId,
  );

  const shift = shiftQuery.data;
  const trip = shift && (findOpenTrip(shift) ?? shift.trips.at(-1));
  // The snapshot of a large fleet lags behind the shift's own query.
  const entry =
    boardEntry?.shiftStatus === shift?.status ? boardEntry : undefined;

  const refetch = (): Promise<unknown> =>
    Promise.all([shiftQuery.refetch(), estimatesQuery.refetch()]);
  // Dispatchers get no event for an arrival, so each sign of life refetches the trip.
  const refetchOnChange = useEffectEvent(() => shift && refetch());
  useEffect(() => {
    refetchOnChange();
  }, [
    boardEntry?.recordedAt,
    boardEntry?.tripStatus,
    boardEntry?.delaySec,
    boardEntry?.load,
  ]);

  return {
    query: { ...shiftQuery, refetch },
    entry,
    mapEntries: useMemo(() => (entry ? [entry] : []), [entry]),
    trip,
    version: shift?.routeVersions.find(
      version => version.id === trip?.routeVersionId,
    ),
    prediction: estimatesQuery.data?.prediction ?? null,
    openMap: () =>
      navigation.navigate('FleetMap', { routeId: trip?.routeId, shiftId }),
    openRoute: (routeId: string) =>
      navigation.navigate('BoardRoute', { routeId }),
    openReport: (reportId: string) =>
      navigation.navigate('ReportDetail', { reportId }),
    openThread: (driverId: string) =>
      navigation.navigate('DriverThread', { driverId }),
    openShift: () => navigation.navigate('ShiftDetail', { shiftId }),
  };
}
