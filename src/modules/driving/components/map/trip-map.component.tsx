import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useAdapters,
  type MapHandle,
  type MapViewProps,
} from '../../../../platform';
import { useTheme } from '../../../../shared';
import type { RouteLine } from '../../../guidance';
import type { CameraMode } from '../../driving.interface';
import type { BusPose } from '../../hooks/bus-pose.hook';

const INITIAL_ZOOM = 14;
const FOLLOW_ZOOM = 16.8;
/** Just under the interval between fixes, so that the camera moves continuously. */
const FOLLOW_DURATION_MS = 900;
const DEFAULT_OVERVIEW_MARGIN_PT = 28;

interface TripMapProps
  extends Pick<
    MapViewProps,
    'padding' | 'isInteractive' | 'onTilesLoaded' | 'onUserPan'
  > {
  line: RouteLine;
  cameraMode: CameraMode;
  /** What the camera follows, heading up. */
  followedPose?: BusPose;
  overviewMarginPt?: number;
  children: ReactNode;
}

/** Fills its parent and drives the camera. */
export function TripMap({
  line,
  cameraMode,
  followedPose,
  overviewMarginPt = DEFAULT_OVERVIEW_MARGIN_PT,
  ...viewProps
}: TripMapProps): ReactElement {
  const { t } = useTranslation('driving');
  const { View: MapView } = useAdapters().map;
  const mapRef = useRef<MapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const { top, bottom } = viewProps.padding ?? {};

  useEffect(() => {
    if (isReady && cameraMode === 'overview') {
      mapRef.current?.fitCoordinates(
        line.vertices.map(vertex => vertex.coordinate),
        overviewMarginPt,
      );
    }
  }, [isReady, cameraMode, line, overviewMarginPt, top, bottom]);

  useEffect(() => {
    if (isReady && cameraMode === 'follow' && followedPose) {
      mapRef.current?.moveCamera(
        { ...followedPose, zoom: FOLLOW_ZOOM },
        FOLLOW_DURATION_MS,
      );
    }
  }, [isReady, cameraMode, followedPose, top, bottom]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('map.label')}
      colorScheme={useTheme().scheme}
      initialCamera={{ center: line.origin, zoom: INITIAL_ZOOM }}
      style={StyleSheet.absoluteFill}
      onReady={() => setIsReady(true)}
      {...viewProps}
    />
  );
}
