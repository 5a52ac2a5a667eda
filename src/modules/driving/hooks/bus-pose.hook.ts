import { useMemo } from 'react';

import { useAppSelector } from '../../../core';
import type { Coordinate } from '../../../platform';
import {
  getCoordinateAt,
  getHeadingAt,
  isOffLine,
  selectLastFix,
  selectProgress,
  type TripRoute,
} from '../../guidance';

export interface BusPose {
  center: Coordinate;
  heading: number;
}

/** Where to draw the bus: on the line while it follows the route, else at its fix. Null without GPS. */
export function useBusPose(
  { geometry }: TripRoute,
  isRunning: boolean,
): BusPose | null {
  const fix = useAppSelector(selectLastFix);
  const progress = useAppSelector(selectProgress);
  const { line, isLineApproximate } = geometry;
  const isOnLine =
    isRunning &&
    !isLineApproximate &&
    progress.previousFix !== null &&
    !isOffLine(progress);
  const { distanceM } = progress;

  return useMemo(() => {
    if (fix === null) {
      return null;
    }
    const lineHeading = getHeadingAt(line, distanceM);
    return isOnLine
      ? { center: getCoordinateAt(line, distanceM), heading: lineHeading }
      : {
          center: { lat: fix.lat, lng: fix.lng },
          heading: fix.heading ?? lineHeading,
        };
  }, [fix, line, distanceM, isOnLine]);
}
