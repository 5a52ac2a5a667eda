import { useMemo, type ReactElement } from 'react';

import { useAppSelector } from '../../../../core';
import type { MapViewProps } from '../../../../platform';
import {
  getCoordinateAt,
  getHeadingAt,
  selectProgress,
} from '../../../guidance';
import type { CameraMode, TripDetails } from '../../driving.interface';
import { useBusPose } from '../../hooks/bus-pose.hook';
import { BusMarker } from './bus-marker.component';
import {
  PlannedRouteOverlay,
  RunningRouteOverlay,
} from './route-overlay.component';
import { TripMap } from './trip-map.component';

interface LiveMapProps
  extends Pick<MapViewProps, 'padding' | 'onTilesLoaded' | 'onUserPan'> {
  details: TripDetails;
  cameraMode: CameraMode;
  overviewMarginPt: number;
}

export function LiveMap({
  details: { trip, route },
  ...mapProps
}: LiveMapProps): ReactElement {
  const { line } = route.geometry;
  const isRunning = trip.status === 'running';
  const busPose = useBusPose(route, isRunning);
  const distanceM = useAppSelector(state =>
    isRunning ? selectProgress(state).distanceM : 0,
  );
  // Without GPS the camera shows the last known position, which a manual arrival advances.
  const followedPose = useMemo(
    () =>
      busPose ?? {
        center: getCoordinateAt(line, distanceM),
        heading: getHeadingAt(line, distanceM),
      },
    [busPose, line, distanceM],
  );

  return (
    <TripMap line={line} followedPose={followedPose} {...mapProps}>
      {isRunning ? (
        <RunningRouteOverlay
          tripId={trip.id}
          route={route}
          isThin={mapProps.cameraMode === 'overview'}
        />
      ) : (
        <PlannedRouteOverlay route={route} />
      )}
      {busPose && <BusMarker pose={busPose} />}
    </TripMap>
  );
}
