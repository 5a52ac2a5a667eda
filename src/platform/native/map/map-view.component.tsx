import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { MapViewProps } from '../../map.interface';
import {
  calculateFitCorners,
  toCamera,
  toCoordinate,
  toViewport,
} from './conversions.util';
import mapStyles from './map-styles.json';

export function GoogleMapView({
  ref,
  initialCamera,
  colorScheme,
  accessibilityLabel,
  padding,
  isInteractive = true,
  style,
  onReady,
  onTilesLoaded,
  onUserPan,
  onLongPress,
  onViewportChange,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Android throws when it fits coordinates into a map that has no size yet.
  const isReady = isMapReady && hasSize;

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        // animateCamera replaces a duration of 0 with 500.
        if (durationMs > 0) {
          mapRef.current?.animateCamera(toCamera(camera), {
            duration: durationMs,
          });
        } else {
          mapRef.current?.setCamera(toCamera(camera));
        }
      },
      fitCoordinates(coordinates, marginPt) {
        if (coordinates.length > 0) {
          mapRef.current?.fitToCoordinates(calculateFitCorners(coordinates), {
            edgePadding: {
              top: marginPt,
              right: marginPt,
              bottom: marginPt,
              left: marginPt,
            },
          });
        }
      },
    }),
    [],
  );

  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) {
      reportReady();
    }
  }, [isReady]);

  async function reportViewport(region: Region): Promise<void> {
    // getCamera rejects when the map unmounts before it answers.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    if (camera?.zoom !== undefined) {
      onViewportChange?.(toViewport(region, camera.zoom));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={style}
      accessibilityLabel={accessibilityLabel}
      initialCamera={toCamera(initialCamera)}
      // Android reads userInterfaceStyle only once, so the custom style carries the color scheme.
      userInterfaceStyle="light"
      customMapStyle={mapStyles[colorScheme]}
      mapPadding={{ top: 0, bottom: 0, left: 0, right: 0, ...padding }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onMapReady={() => setIsMapReady(true)}
      onMapLoaded={() => onTilesLoaded?.()}
      onRegionChangeStart={(_region, { isGesture }) =>
        isGesture && onUserPan?.()
      }
      onRegionChangeComplete={onViewportChange && reportViewport}
      onLongPress={({ nativeEvent }) =>
        onLongPress?.(toCoordinate(nativeEvent.coordinate))
      }
    >
      {children}
    </MapView>
  );
}
