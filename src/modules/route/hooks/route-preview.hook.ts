import { decode } from '@googlemaps/polyline-codec';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { ApiError, useServices } from '../../../core';
import type { Coordinate } from '../../../platform';
import { useErrorText } from '../../../shared';
import { buildPreviewQuery } from '../repositories/route.repository';
import { buildPreviewBody } from '../utils/route-draft.util';
import type { DraftStop } from '../utils/stop-list.util';

/** Why the server would refuse these stops. */
export interface LayoutError {
  text: string;
  /** `polyline`, `stops`, or a field of the stop at `stopIndex`. */
  field: string;
  stopIndex?: number;
}

/** The line and times that the server calculates for unsaved stops. */
export function useRoutePreview(stops: DraftStop[], polyline: string | null) {
  const services = useServices();
  const getErrorText = useErrorText();
  const { data, error, isPlaceholderData } = useQuery(
    buildPreviewQuery(services, buildPreviewBody(stops, polyline)),
  );
  const preview = stops.length >= 2 ? data : undefined;
  const line = useMemo<Coordinate[]>(
    () =>
      preview
        ? decode(preview.polyline).map(([lat, lng]) => ({ lat, lng }))
        : stops.flatMap(stop => [...stop.waypoints, stop]),
    [preview, stops],
  );

  function getLayoutError(): LayoutError | undefined {
    const path = error instanceof ApiError && error.fields[0]?.field;
    if (!path) {
      return undefined;
    }
    const [, stopIndex, stopField] = path.split('.');
    return {
      text: getErrorText(error),
      field: stopField ?? path,
      stopIndex: stopIndex === undefined ? undefined : Number(stopIndex),
    };
  }

  return {
    line,
    isApproximate: preview?.isLineApproximate,
    lengthM: preview?.lengthM,
    runTimeSec: preview?.plannedOffsetsSec.at(-1),
    // The offsets of an earlier preview belong to other stops.
    offsetsSec: isPlaceholderData ? undefined : preview?.plannedOffsetsSec,
    layoutError: getLayoutError(),
  };
}
