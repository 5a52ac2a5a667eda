import type {
  Coordinate,
  MapCamera,
  MapPolylineProps,
  MapViewProps,
} from '../../../src/platform';
import type { Painter } from './painter';
import {
  calculateFitCamera,
  calculateViewport,
  clampZoom,
  createProjector,
  getFocusPoint,
  interpolateCamera,
  toWorld,
  unprojectPoint,
  type Frame,
  type Point,
} from './projection';

export interface MarkerPlacement {
  coordinate: Coordinate;
  heading?: number;
}

export interface MapSettings
  extends Pick<MapViewProps, 'colorScheme' | 'padding'> {
  hasTiles: boolean;
}

const FIT_DURATION_MS = 300;
const NO_PADDING = { top: 0, bottom: 0 };

/** Holds the camera and the overlays outside React, and repaints only after one of them changes. */
export class MapController {
  private camera: Required<MapCamera>;
  private settings: MapSettings = { colorScheme: 'light', hasTiles: true };
  private size = { width: 0, height: 0 };
  private readonly markers = new Map<HTMLElement, MarkerPlacement>();
  private readonly polylines = new Set<MapPolylineProps>();
  private paintRequestId: number | null = null;
  private animationRequestId = 0;
  private canvas: HTMLCanvasElement | null = null;

  constructor(
    private readonly paint: Painter,
    initialCamera: MapCamera,
    private readonly onViewportChange: NonNullable<
      MapViewProps['onViewportChange']
    >,
  ) {
    this.camera = { ...initialCamera, heading: initialCamera.heading ?? 0 };
  }

  private get frame(): Frame {
    return {
      ...this.size,
      camera: this.camera,
      padding: this.settings.padding ?? NO_PADDING,
    };
  }

  /** Returns the function that detaches `canvas`. */
  attach(canvas: HTMLCanvasElement): () => void {
    const resize = () => {
      // A screen that the navigator hides has no size.
      if (canvas.clientWidth > 0) {
        this.size = { width: canvas.clientWidth, height: canvas.clientHeight };
        canvas.width = this.size.width * devicePixelRatio;
        canvas.height = this.size.height * devicePixelRatio;
        this.render();
        this.reportViewport();
      }
    };
    this.canvas = canvas;
    resize();
    const observer = new ResizeObserver(resize);
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      cancelAnimationFrame(this.animationRequestId);
      this.canvas = null;
    };
  }

  configure(settings: MapSettings): void {
    this.settings = settings;
    this.requestPaint();
  }

  /** Returns the function that removes the polyline. */
  addPolyline(polyline: MapPolylineProps): () => void {
    this.polylines.add(polyline);
    this.requestPaint();
    return () => {
      this.polylines.delete(polyline);
      this.requestPaint();
    };
  }

  placeMarker(element: HTMLElement, placement: MarkerPlacement): void {
    this.markers.set(element, placement);
    const { x, y } = createProjector(this.frame)(toWorld(placement.coordinate));
    const rotation =
      placement.heading === undefined
        ? 0
        : placement.heading - this.camera.heading;
    element.style.transform = `translate(${x}px, ${y}px) translate(-50%, -50%) rotate(${rotation}deg)`;
  }

  removeMarker(element: HTMLElement): void {
    this.markers.delete(element);
  }

  moveCamera(target: MapCamera, durationMs: number): void {
    const start = this.camera;
    const end = { ...target, heading: target.heading ?? 0 };
    const startMs = performance.now();
    const isAnimated =
      durationMs > 0 && !matchMedia('(prefers-reduced-motion: reduce)').matches;
    const step = () => {
      const progress = isAnimated
        ? Math.min((performance.now() - startMs) / durationMs, 1)
        : 1;
      this.camera = interpolateCamera(start, end, progress);
      this.render();
      if (progress < 1) {
        this.animationRequestId = requestAnimationFrame(step);
      } else {
        this.reportViewport();
      }
    };
    cancelAnimationFrame(this.animationRequestId);
    this.animationRequestId = requestAnimationFrame(step);
  }

  fitCoordinates(coordinates: Coordinate[], marginPt: number): void {
    if (coordinates.length > 0) {
      this.moveCamera(
        calculateFitCamera(this.frame, coordinates, marginPt),
        FIT_DURATION_MS,
      );
    }
  }

  panBy(offset: Point): void {
    const focus = getFocusPoint(this.frame);
    const center = unprojectPoint(this.frame, {
      x: focus.x - offset.x,
      y: focus.y - offset.y,
    });
    cancelAnimationFrame(this.animationRequestId);
    this.camera = { ...this.camera, center };
    this.requestPaint();
  }

  /** Zooms around the pointer: the coordinate under it stays there. */
  zoomBy(zoomDelta: number, event: MouseEvent): void {
    const anchor = toWorld(this.locatePointer(event));
    const before = createProjector(this.frame)(anchor);
    this.camera = {
      ...this.camera,
      zoom: clampZoom(this.camera.zoom + zoomDelta),
    };
    const after = createProjector(this.frame)(anchor);
    this.panBy({ x: before.x - after.x, y: before.y - after.y });
  }

  locatePointer({
    clientX,
    clientY,
  }: Pick<MouseEvent, 'clientX' | 'clientY'>): Coordinate {
    const { left, top, width } = this.canvas!.getBoundingClientRect();
    // A CSS transform on an ancestor scales client coordinates.
    const scale = this.size.width / width;
    return unprojectPoint(this.frame, {
      x: (clientX - left) * scale,
      y: (clientY - top) * scale,
    });
  }

  reportViewport(): void {
    this.onViewportChange(calculateViewport(this.frame));
  }

  requestPaint(): void {
    this.paintRequestId ??= requestAnimationFrame(() => this.render());
  }

  private render(): void {
    cancelAnimationFrame(this.paintRequestId ?? 0);
    this.paintRequestId = null;
    const context = this.canvas?.getContext('2d', { alpha: false });
    if (!context) {
      return;
    }
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    this.paint(context, {
      ...this.settings,
      frame: this.frame,
      isArabic: getComputedStyle(context.canvas).direction === 'rtl',
      polylines: [...this.polylines],
    });
    this.markers.forEach((placement, element) =>
      this.placeMarker(element, placement),
    );
  }
}
