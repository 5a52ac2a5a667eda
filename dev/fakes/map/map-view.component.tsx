import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../../src/platform';
import { MapController } from './controller';
import { attachGestures } from './gestures';
import { ControllerContext } from './overlays.component';
import { LABEL_FONT, type Painter } from './painter';

interface CanvasMapViewProps extends MapViewProps {
  paint: Painter;
  hasTiles: boolean;
}

// `clip`, unlike `hidden`, cannot be scrolled to a marker outside the view.
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
};
const CANVAS_STYLE: CSSProperties = {
  display: 'block',
  width: '100%',
  height: '100%',
};
const INTERACTIVE_CANVAS_STYLE: CSSProperties = {
  ...CANVAS_STYLE,
  cursor: 'grab',
  touchAction: 'none',
};

export function CanvasMapView({ ref, ...props }: CanvasMapViewProps) {
  const {
    paint,
    hasTiles,
    initialCamera,
    colorScheme,
    padding,
    isInteractive = true,
  } = props;
  const { top = 0, bottom = 0 } = padding ?? {};
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const propsRef = useRef(props);
  const [controller] = useState(
    () =>
      new MapController(paint, initialCamera, viewport =>
        propsRef.current.onViewportChange?.(viewport),
      ),
  );

  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  useLayoutEffect(
    () =>
      controller.configure({ colorScheme, hasTiles, padding: { top, bottom } }),
    [controller, colorScheme, hasTiles, top, bottom],
  );
  useLayoutEffect(() => controller.attach(canvasRef.current!), [controller]);
  useEffect(() => {
    propsRef.current.onReady?.();
    document.fonts.load(LABEL_FONT).then(() => controller.requestPaint());
  }, [controller]);
  useEffect(() => {
    if (hasTiles) {
      propsRef.current.onTilesLoaded?.();
    }
  }, [hasTiles]);
  useEffect(
    () =>
      isInteractive
        ? attachGestures(canvasRef.current!, controller, () => propsRef.current)
        : undefined,
    [controller, isInteractive],
  );

  return (
    <View style={props.style}>
      <div
        role="region"
        aria-label={props.accessibilityLabel}
        style={CONTAINER_STYLE}
      >
        <canvas
          ref={canvasRef}
          style={isInteractive ? INTERACTIVE_CANVAS_STYLE : CANVAS_STYLE}
        />
        <ControllerContext value={controller}>
          {props.children}
        </ControllerContext>
      </div>
    </View>
  );
}
