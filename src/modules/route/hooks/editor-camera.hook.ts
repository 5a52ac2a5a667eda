import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../../core';
import type { Coordinate, MapHandle, MapViewport } from '../../../platform';
import { buildServiceAreaQuery } from '../repositories/route.repository';

const MARGIN_PT = 30;
const STREET_ZOOM = 14;

function isInViewport(
  { lat, lng }: Coordinate,
  { southWest, northEast }: MapViewport,
): boolean {
  return (
    lat >= southWest.lat &&
    lat <= northEast.lat &&
    lng >= southWest.lng &&
    lng <= northEast.lng
  );
}

/** Shows the route when the map opens or resizes, and when a new stop is out of view. */
export function useEditorCamera(stops: Coordinate[], line: Coordinate[]) {
  const services = useServices();
  const mapRef = useRef<MapHandle>(null);
  const viewportRef = useRef<MapViewport>(null);
  const [isReady, setIsReady] = useState(false);
  const [mapHeight, setMapHeight] = useState(0);
  const { data: serviceArea } = useQuery({
    ...buildServiceAreaQuery(services),
    enabled: stops.length === 0,
  });

  function fitRoute(): void {
    const points = stops.length > 0 ? [...stops, ...line] : serviceArea ?? [];
    if (stops[0] && stops.length === 1) {
      mapRef.current?.moveCamera({ center: stops[0], zoom: STREET_ZOOM }, 300);
    } else if (points.length > 0) {
      mapRef.current?.fitCoordinates(points, MARGIN_PT);
    }
  }

  const fitWhenReady = useEffectEvent(() => isReady && fitRoute());
  useEffect(() => {
    fitWhenReady();
  }, [isReady, mapHeight, serviceArea]);

  // Only a stop at new coordinates moves the camera, so that editing a zoomed-in part stays put.
  const previousStopsRef = useRef(stops);
  useEffect(() => {
    const viewport = viewportRef.current;
    const previousStops = previousStopsRef.current;
    previousStopsRef.current = stops;
    const hasHiddenNewStop = stops.some(
      stop =>
        !previousStops.some(
          ({ lat, lng }) => lat === stop.lat && lng === stop.lng,
        ) && !(viewport && isInViewport(stop, viewport)),
    );
    if (hasHiddenNewStop) {
      fitWhenReady();
    }
  }, [stops]);

  return {
    mapRef,
    fitRoute,
    markReady: () => setIsReady(true),
    setMapHeight,
    storeViewport(viewport: MapViewport) {
      viewportRef.current = viewport;
    },
  };
}
