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
export function useEditorCamera(
  stops: Coordinate[],
  line: Coordinate[],
  distantStopIndex?: number,
) {
  const services = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [isReady, setIsReady] = useState(false);
  const [mapHeight, setMapHeight] = useState(0);
  const { data: serviceArea } = useQuery({
    ...buildServiceAreaQuery(services),
    enabled: stops.length === 0,
  });

  function fitRoute(): void {
    const routePoints =
      distantStopIndex === undefined
        ? [...stops, ...line]
        : stops.filter((_, index) => index !== distantStopIndex);
    const points = stops.length > 0 ? routePoints : serviceArea ?? [];
    if (stops[0] && stops.length === 1) {
      mapRef.current?.moveCamera({ center: stops[0], zoom: STREET_ZOOM }, 300);
    } else if (points.length > 0) {
      mapRef.current?.fitCoordinates(points, MARGIN_PT);
    }
  }

  const fitWhenReady = useEffectEvent(() => isReady && fitRoute());
  useEffect(() => {
    fitWhenReady();
  }, [isReady, mapHeight, serviceArea, distantStopIndex]);

  // Only a stop at new coordinates moves the camera, so that a zoomed-in edit keeps its view.
  const previousStopsRef = useRef(stops);
  const revealNewStop = useEffectEvent(() => {
    const previousStops = previousStopsRef.current;
    previousStopsRef.current = stops;
    const hasHiddenNewStop = stops.some(
      stop =>
        !previousStops.some(
          ({ lat, lng }) => lat === stop.lat && lng === stop.lng,
        ) && !(viewport && isInViewport(stop, viewport)),
    );
    if (hasHiddenNewStop && isReady) {
      fitRoute();
    }
  });
  useEffect(() => {
    revealNewStop();
  }, [stops]);

  return {
    mapRef,
    fitRoute,
    markReady: () => setIsReady(true),
    setMapHeight,
    setViewport,
    zoom: viewport?.zoom,
  };
}
