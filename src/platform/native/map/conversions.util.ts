import type { Camera, LatLng, Region } from 'react-native-maps';

import type { Coordinate, MapCamera, MapViewport } from '../../map.interface';

// About 200 m. The Maps SDK would zoom to its maximum to fit a single point.
const MIN_FIT_SPAN_DEG = 0.002;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function toCamera({ center, zoom, heading = 0 }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading, pitch: 0 };
}

export function toViewport(region: Region, zoom: number): MapViewport {
  const buildCorner = (sign: number) => ({
    lat: region.latitude + (sign * region.latitudeDelta) / 2,
    lng: region.longitude + (sign * region.longitudeDelta) / 2,
  });
  return { southWest: buildCorner(-1), northEast: buildCorner(1), zoom };
}

function calculateFitRange(values: number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const growth = Math.max(MIN_FIT_SPAN_DEG - (max - min), 0) / 2;
  return [min - growth, max + growth];
}

export function calculateFitCorners(coordinates: Coordinate[]): LatLng[] {
  const [south, north] = calculateFitRange(coordinates.map(({ lat }) => lat));
  const [west, east] = calculateFitRange(coordinates.map(({ lng }) => lng));
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}
