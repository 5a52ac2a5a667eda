import type { MapViewProps } from '../../../src/platform';
import type { MapController } from './controller';

interface DragHandlers {
  onMove(event: PointerEvent, previousEvent: PointerEvent): void;
  onEnd(event: PointerEvent, hasMoved: boolean): void;
}

const DRAG_THRESHOLD_PT = 4;
const LONG_PRESS_MS = 500;
const WHEEL_DELTA_PER_ZOOM = 300;

/** Follows the pointer of `startEvent` until its release. */
export function trackDrag(
  startEvent: PointerEvent,
  { onMove, onEnd }: DragHandlers,
): void {
  const listeners = new AbortController();
  let previousEvent = startEvent;
  const handleMove = (event: PointerEvent) => {
    const distancePt = Math.hypot(
      event.clientX - startEvent.clientX,
      event.clientY - startEvent.clientY,
    );
    if (previousEvent !== startEvent || distancePt > DRAG_THRESHOLD_PT) {
      onMove(event, previousEvent);
      previousEvent = event;
    }
  };
  const handleEnd = (event: PointerEvent) => {
    listeners.abort();
    onEnd(event, previousEvent !== startEvent);
  };
  window.addEventListener('pointermove', handleMove, {
    signal: listeners.signal,
  });
  window.addEventListener('pointerup', handleEnd, { signal: listeners.signal });
  window.addEventListener('pointercancel', handleEnd, {
    signal: listeners.signal,
  });
}

/** Adds pan, wheel zoom and long press to `canvas`. Returns the function that removes them. */
export function attachGestures(
  canvas: HTMLCanvasElement,
  controller: MapController,
  getCallbacks: () => Pick<MapViewProps, 'onLongPress' | 'onUserPan'>,
): () => void {
  const listeners = new AbortController();
  let longPressTimer = 0;

  const handlePointerDown = (startEvent: PointerEvent) => {
    longPressTimer = window.setTimeout(
      () => getCallbacks().onLongPress?.(controller.locatePointer(startEvent)),
      LONG_PRESS_MS,
    );
    trackDrag(startEvent, {
      onMove(event, previousEvent) {
        clearTimeout(longPressTimer);
        controller.panBy({
          x: event.clientX - previousEvent.clientX,
          y: event.clientY - previousEvent.clientY,
        });
        getCallbacks().onUserPan?.();
      },
      onEnd(_event, hasMoved) {
        clearTimeout(longPressTimer);
        if (hasMoved) {
          controller.reportViewport();
        }
      },
    });
  };
  const handleWheel = (event: WheelEvent) => {
    event.preventDefault();
    controller.zoomBy(-event.deltaY / WHEEL_DELTA_PER_ZOOM, event);
    getCallbacks().onUserPan?.();
    controller.reportViewport();
  };

  canvas.addEventListener('pointerdown', handlePointerDown, {
    signal: listeners.signal,
  });
  canvas.addEventListener('wheel', handleWheel, {
    signal: listeners.signal,
    passive: false,
  });
  return () => {
    clearTimeout(longPressTimer);
    listeners.abort();
  };
}
