import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface MapCamera {
  center: Coordinate;
  /** Web Mercator zoom level with 256-point tiles. */
  zoom: number;
  /** Degrees clockwise from north. Defaults to 0. */
  heading?: number;
}

export interface MapViewport {
  southWest: Coordinate;
  northEast: Coordinate;
  zoom: number;
}

export interface MapHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
  /** Shows all `coordinates` north-up inside the padded area, `marginPt` from its edges. */
  fitCoordinates(coordinates: Coordinate[], marginPt: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** Area covered by other views. The camera centers in the remainder. */
  padding?: { top: number; bottom: number };
  /** Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The handle accepts calls from this event on. */
  onReady?(): void;
  /** The base map has been drawn. Does not fire while tiles are unavailable. */
  onTilesLoaded?(): void;
  onUserPan?(): void;
  onLongPress?(coordinate: Coordinate): void;
  onViewportChange?(viewport: MapViewport): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** Degrees clockwise from north. When set, the marker lies flat and turns with the map. */
  heading?: number;
  /** The marker's view is rasterized once per distinct value of this key. */
  appearanceKey: string;
  accessibilityLabel?: string;
  zIndex?: number;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(coordinate: Coordinate): void;
  /** Drawn centered on `coordinate`. */
  children: ReactNode;
}

export interface MapPolylineProps {
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex?: number;
}

export interface MapAdapter {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
