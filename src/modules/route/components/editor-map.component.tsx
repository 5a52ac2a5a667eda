import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../core';
import type { Coordinate, MapCamera } from '../../../platform';
import {
  AppText,
  createStyles,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  useTheme,
} from '../../../shared';
import { useEditorCamera } from '../hooks/editor-camera.hook';
import type { LayoutError } from '../hooks/route-preview.hook';
import {
  addWaypoint,
  areStopsCrowded,
  moveWaypoint,
  removeWaypoint,
  updateStop,
  type DraftStop,
} from '../utils/stop-list.util';
import { StopNumber } from './stop-number.component';

const DUBAI_CAMERA: MapCamera = {
  center: { lat: 25.2048, lng: 55.2708 },
  zoom: 13,
};
const COMPACT_HEIGHT = 220;
const MARKER_SPACING_PT = 30;
const COMPACT_PADDING = { top: 24, bottom: 0 };
const LARGE_PADDING = { top: 24, bottom: 48 };

interface EditorMapProps {
  stops: DraftStop[];
  line: Coordinate[];
  color: string;
  isDashed: boolean;
  /** A long press adds a waypoint instead of a stop. */
  isShaping: boolean;
  layoutError?: LayoutError;
  onShapingChange(isShaping: boolean): void;
  onStopsChange(stops: DraftStop[]): void;
  onAddStop(coordinate: Coordinate): void;
  onPressStop(index: number): void;
}

export function EditorMap({
  stops,
  line,
  color,
  isDashed,
  isShaping,
  layoutError,
  onShapingChange,
  onStopsChange,
  onAddStop,
  onPressStop,
}: EditorMapProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('route');
  const { scheme } = useTheme();
  const { haptics, map } = useServices().adapters;
  const largeHeight = useWindowDimensions().height * 0.52;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const camera = useEditorCamera(
    stops,
    line,
    layoutError?.field === 'lat' ? layoutError.stopIndex : undefined,
  );
  const isLarge = isEnlarged || isShaping;
  const isCrowded = areStopsCrowded(
    stops,
    camera.zoom ?? Infinity,
    MARKER_SPACING_PT,
  );

  function handleLongPress(coordinate: Coordinate): void {
    haptics.trigger('selection');
    if (isShaping) {
      onStopsChange(addWaypoint(stops, coordinate));
    } else {
      onAddStop(coordinate);
    }
  }

  const stopMarkers = stops.map((stop, index) => {
    const hasError = index === layoutError?.stopIndex;
    const isDot =
      isCrowded && !hasError && index > 0 && index < stops.length - 1;
    return (
      <map.Marker
        key={stop.key}
        coordinate={stop}
        zIndex={isDot ? 0 : stops.length - index}
        appearanceKey={`${isDot ? 'dot' : index}/${hasError}/${scheme}`}
        accessibilityLabel={t('map.stopMarker', { number: index + 1 })}
        onPress={() => onPressStop(index)}
        onDragEnd={point => onStopsChange(updateStop(stops, index, point))}
      >
        {isDot ? (
          <View style={styles.dot} />
        ) : (
          <StopNumber isMarker number={index + 1} hasError={hasError} />
        )}
      </map.Marker>
    );
  });

  const waypointMarkers = stops.flatMap((stop, stopIndex) =>
    stop.waypoints.map((coordinate, waypointIndex) => (
      <map.Marker
        key={`${stop.key}/${waypointIndex}`}
        coordinate={coordinate}
        appearanceKey={color}
        accessibilityLabel={t('map.removeWaypoint')}
        onPress={() =>
          onStopsChange(removeWaypoint(stops, { stopIndex, waypointIndex }))
        }
        onDragEnd={point =>
          onStopsChange(
            moveWaypoint(stops, { stopIndex, waypointIndex }, point),
          )
        }
      >
        <View style={[styles.waypoint, { borderColor: color }]} />
      </map.Marker>
    )),
  );

  return (
    <View
      onLayout={event => camera.setMapHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, { height: isLarge ? largeHeight : COMPACT_HEIGHT }]}
    >
      <map.View
        ref={camera.mapRef}
        initialCamera={DUBAI_CAMERA}
        colorScheme={scheme}
        accessibilityLabel={t('map.label')}
        padding={isLarge ? LARGE_PADDING : COMPACT_PADDING}
        style={StyleSheet.absoluteFill}
        onReady={camera.markReady}
        onViewportChange={camera.setViewport}
        onLongPress={handleLongPress}
      >
        {line.length >= 2 && (
          <map.Polyline
            coordinates={line}
            color={color}
            width={5}
            isDashed={isDashed}
          />
        )}
        {isShaping && waypointMarkers}
        {stopMarkers}
      </map.View>
      <View style={styles.hint}>
        <AppText variant="chip">
          {t(isShaping ? 'map.lineHint' : 'map.stopsHint')}
        </AppText>
      </View>
      <Row
        gap={SPACING.sm}
        style={isLarge ? styles.largeTools : styles.compactTools}
      >
        {!isShaping && (
          <IconButton
            variant="floating"
            icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
            label={t(isEnlarged ? 'map.shrink' : 'map.enlarge')}
            onPress={() => setIsEnlarged(!isEnlarged)}
          />
        )}
        {stops.length >= 2 && isLarge && (
          <>
            <IconButton
              variant="floating"
              icon={isShaping ? 'checkmark' : 'analytics-outline'}
              label={t(isShaping ? 'map.finishShaping' : 'map.shapeLine')}
              onPress={() => onShapingChange(!isShaping)}
            />
            <IconButton
              variant="floating"
              icon="scan-outline"
              label={t('map.fit')}
              onPress={camera.fitRoute}
            />
          </>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  hint: {
    position: 'absolute',
    top: SPACING.sm,
    start: SPACING.sm,
    maxWidth: '76%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  largeTools: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
  dot: {
    width: 11,
    height: 11,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  compactTools: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
  waypoint: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.white,
  },
}));
