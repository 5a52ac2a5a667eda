import { createElement, useSyncExternalStore } from 'react';

import type { MapAdapter, MapViewProps } from '../../../src/platform';
import type { Basemap } from './layers';
import { CanvasMapView } from './map-view.component';
import { Marker, Polyline } from './overlays.component';
import { createPainter } from './painter';

export type { Basemap };

export interface PreviewMap extends MapAdapter {
  /** Without tiles, the map draws only its overlays and `onTilesLoaded` does not fire. */
  setHasTiles(hasTiles: boolean): void;
}

/** Draws `basemap` on a canvas, in place of the phone's Google map. */
export function createPreviewMap(basemap: Basemap): PreviewMap {
  const paint = createPainter(basemap);
  const listeners = new Set<() => void>();
  let isTileSourceAvailable = true;

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function PreviewMapView(props: MapViewProps) {
    const hasTiles = useSyncExternalStore(
      subscribe,
      () => isTileSourceAvailable,
    );
    return createElement(CanvasMapView, { ...props, paint, hasTiles });
  }

  return {
    View: PreviewMapView,
    Marker,
    Polyline,
    setHasTiles(hasTiles) {
      isTileSourceAvailable = hasTiles;
      listeners.forEach(listener => listener());
    },
  };
}
