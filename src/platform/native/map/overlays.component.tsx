import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';

import type { MapMarkerProps, MapPolylineProps } from '../../map.interface';
import { toCoordinate, toLatLng } from './conversions.util';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const RASTERIZE_DURATION_MS = 500;

export function GoogleMarker({
  coordinate,
  heading,
  appearanceKey,
  accessibilityLabel,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  // While tracksViewChanges is on, the SDK redraws the marker's bitmap continuously.
  const [rasterizedKey, setRasterizedKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setRasterizedKey(appearanceKey),
      RASTERIZE_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setRasterizedKey(null);
    };
  }, [appearanceKey]);

  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      flat={heading !== undefined}
      rotation={heading ?? 0}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={rasterizedKey !== appearanceKey}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(toCoordinate(nativeEvent.coordinate))
      }
    >
      {/* The bitmap takes its size from the first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export function GooglePolyline({
  coordinates,
  color,
  width,
  isDashed,
  zIndex,
}: MapPolylineProps) {
  const points = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  return (
    <Polyline
      coordinates={points}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? [width * 2, width * 2] : undefined}
      zIndex={zIndex}
    />
  );
}
