import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type PointerEvent,
} from 'react';

import type { MapMarkerProps, MapPolylineProps } from '../../../src/platform';
import type { MapController } from './controller';
import { trackDrag } from './gestures';

export const ControllerContext = createContext<MapController | null>(null);

export function Polyline({
  coordinates,
  color,
  width,
  isDashed,
  zIndex,
}: MapPolylineProps) {
  const controller = useContext(ControllerContext)!;
  useLayoutEffect(
    () =>
      controller.addPolyline({ coordinates, color, width, isDashed, zIndex }),
    [controller, coordinates, color, width, isDashed, zIndex],
  );
  return null;
}

export function Marker({
  coordinate: { lat, lng },
  heading,
  accessibilityLabel,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const controller = useContext(ControllerContext)!;
  const elementRef = useRef<HTMLDivElement>(null);
  const wasDraggedRef = useRef(false);

  useLayoutEffect(() => {
    const element = elementRef.current!;
    controller.placeMarker(element, { coordinate: { lat, lng }, heading });
    return () => controller.removeMarker(element);
  }, [controller, lat, lng, heading]);

  const startDrag = ({
    nativeEvent,
    currentTarget,
  }: PointerEvent<HTMLElement>) =>
    trackDrag(nativeEvent, {
      onMove: event =>
        controller.placeMarker(currentTarget, {
          coordinate: controller.locatePointer(event),
          heading,
        }),
      onEnd(event, hasMoved) {
        wasDraggedRef.current = hasMoved;
        if (hasMoved) {
          onDragEnd?.(controller.locatePointer(event));
        }
      },
    });

  const style: CSSProperties = {
    position: 'absolute',
    top: 0,
    left: 0,
    display: 'flex',
    width: 'max-content',
    zIndex,
    cursor: onDragEnd ? 'move' : 'pointer',
    pointerEvents: onPress || onDragEnd ? 'auto' : 'none',
    touchAction: 'none',
    userSelect: 'none',
  };
  return (
    <div
      ref={elementRef}
      role={onPress ? 'button' : accessibilityLabel && 'img'}
      aria-label={accessibilityLabel}
      style={style}
      onPointerDown={onDragEnd && startDrag}
      onClick={() => !wasDraggedRef.current && onPress?.()}
    >
      {children}
    </div>
  );
}
