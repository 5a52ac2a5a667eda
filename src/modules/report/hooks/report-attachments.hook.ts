import { useQuery } from '@tanstack/react-query';

import { useAppSelector, useServices } from '../../../core';
import type { LocationFix } from '../../../platform';
import { usePermission } from '../../../shared';
import { selectLastFix } from '../../guidance';
import { useCurrentShift, type Shift, type Trip } from '../../shift';

export interface ReportAttachments {
  shift: Shift | null;
  trip: Trip | undefined;
  fix: LocationFix | null;
  isLocating: boolean;
}

/** What a report carries without being asked. Nothing here delays sending it. */
export function useReportAttachments(): ReportAttachments {
  const { adapters } = useServices();
  const shift = useCurrentShift();
  const trackedFix = useAppSelector(selectLastFix);
  const isPermitted = usePermission('location').status === 'granted';
  // Tracking runs only during a shift; outside one, the form asks for a single fix.
  const singleFix = useQuery({
    queryKey: ['report-location'],
    queryFn: () => adapters.location.getCurrentFix(),
    enabled: isPermitted && trackedFix === null,
    gcTime: 0,
  });
  return {
    shift,
    trip: shift?.trips.find(trip => trip.status === 'running'),
    fix: trackedFix ?? singleFix.data ?? null,
    isLocating: singleFix.isLoading,
  };
}
