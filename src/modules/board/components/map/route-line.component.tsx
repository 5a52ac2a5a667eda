import { decode } from '@googlemaps/polyline-codec';
import { memo, useMemo, type ReactElement } from 'react';

import { useAdapters, type Coordinate } from '../../../../platform';

export function decodeCoordinates(polyline: string): Coordinate[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

export const RouteLine = memo(function MemoizedRouteLine({
  polyline,
  color,
}: {
  polyline: string;
  color: string;
}): ReactElement {
  const { Polyline } = useAdapters().map;
  const coordinates = useMemo(() => decodeCoordinates(polyline), [polyline]);
  return <Polyline coordinates={coordinates} color={color} width={4} />;
});
