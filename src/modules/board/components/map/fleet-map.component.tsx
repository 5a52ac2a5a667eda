import { useQueries } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../../core';
import {
  useAdapters,
  type Coordinate,
  type MapHandle,
  type MapViewport,
} from '../../../../platform';
import {
  createStyles,
  IconButton,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../../shared';
import { buildRouteQuery } from '../../../route';
import type { BoardEntry } from '../../board.interface';
import { clusterBuses } from '../../utils/cluster.util';
import { isLocated } from '../../utils/position.util';
import { BusMarker, ClusterMarker } from './markers.component';
import { decodeCoordinates, RouteLine } from './route-line.component';

// More lines than this hide the streets and the buses.
const MAX_LINE_COUNT = 12;
const INITIAL_ZOOM = 13;
const CLUSTER_ZOOM_STEP = 2;
const CAMERA_DURATION_MS = 300;
const CARD_HEIGHT_SHARE = 0.25;
const FIT_MARGIN_PT = 20;

interface FleetMapProps {
  entries: BoardEntry[];
  /** A card in a scrolling screen: it takes no gestures, and this opens the full map. */
  onExpand?(): void;
  onBusPress?(shiftId: string): void;
}

/** The buses of `entries` on their routes. Renders nothing until there is a location to show. */
export function FleetMap({
  entries,
  onExpand,
  onBusPress,
}: FleetMapProps): ReactElement | null {
  const { View: MapView } = useAdapters().map;
  const services = useServices();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { t } = useTranslation('board');
  const height = useWindowDimensions().height * CARD_HEIGHT_SHARE;
  const mapRef = useRef<MapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const locatedEntries = useMemo(() => entries.filter(isLocated), [entries]);
  const routeIds = [...new Set(entries.map(entry => entry.routeId))].sort();
  const routes = useQueries({
    queries: (routeIds.length <= MAX_LINE_COUNT ? routeIds : []).map(routeId =>
      buildRouteQuery(services, routeId),
    ),
  }).flatMap(query => query.data ?? []);
  const { clusters = [], buses = [] } =
    useMemo(
      () => viewport && clusterBuses(locatedEntries, viewport),
      [locatedEntries, viewport],
    ) ?? {};

  function fitFleet(): void {
    const lines = routes.flatMap(route => decodeCoordinates(route.polyline));
    const positions = locatedEntries.map(({ lat, lng }) => ({ lat, lng }));
    mapRef.current?.fitCoordinates([...lines, ...positions], FIT_MARGIN_PT);
  }

  // The full map keeps the user's camera once it has been fitted.
  const fitKey =
    onExpand && `${routes.map(route => route.id)} ${locatedEntries.length}`;
  const fitFleetOnChange = useEffectEvent(fitFleet);
  useEffect(() => {
    if (isReady) {
      fitFleetOnChange();
    }
  }, [isReady, fitKey]);

  const zoom = viewport?.zoom ?? INITIAL_ZOOM;
  const zoomToCluster = useCallback(
    (center: Coordinate) =>
      mapRef.current?.moveCamera(
        { center, zoom: zoom + CLUSTER_ZOOM_STEP },
        CAMERA_DURATION_MS,
      ),
    [zoom],
  );

  const origin = locatedEntries[0] ?? routes[0]?.stops[0];
  if (origin === undefined) {
    return null;
  }
  return (
    <View style={onExpand ? [styles.card, { height }] : styles.full}>
      <MapView
        ref={mapRef}
        initialCamera={{
          center: { lat: origin.lat, lng: origin.lng },
          zoom: INITIAL_ZOOM,
        }}
        colorScheme={scheme}
        accessibilityLabel={t('map.label')}
        isInteractive={!onExpand}
        style={styles.full}
        onReady={() => setIsReady(true)}
        onViewportChange={setViewport}
      >
        {routes.map(({ id, polyline, color }) => (
          <RouteLine key={id} polyline={polyline} color={color} />
        ))}
        {clusters.map(({ key, ...cluster }) => (
          <ClusterMarker
            key={key}
            {...cluster}
            onPress={onExpand ?? zoomToCluster}
          />
        ))}
        {buses.map(entry => (
          <BusMarker key={entry.shiftId} entry={entry} onPress={onBusPress} />
        ))}
      </MapView>
      <IconButton
        variant="floating"
        icon={onExpand ? 'expand-outline' : 'scan-outline'}
        label={t(onExpand ? 'map.expand' : 'map.showAll')}
        onPress={onExpand ?? fitFleet}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  full: { flex: 1 },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
  },
  button: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
}));
