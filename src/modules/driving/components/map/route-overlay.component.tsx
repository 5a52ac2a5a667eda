import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../../core';
import { useAdapters } from '../../../../platform';
import {
  createStyles,
  RADIUS,
  useTheme,
  type ColorName,
} from '../../../../shared';
import {
  selectLastFix,
  selectNextStopIndex,
  selectProgress,
  sliceRouteLine,
  useDirection,
  type TripRoute,
  type TripStop,
} from '../../../guidance';
import { useLivePrediction } from '../../hooks/estimate.hook';

const LINE_WIDTH = 9;
const THIN_LINE_WIDTH = 5;
/** A fix redraws the line only up to the next multiple of this distance. */
const REDRAW_LENGTH_M = 300;

const Z_INDEX = { driven: 1, ahead: 2, slow: 3, guide: 4 };

interface LineSliceProps {
  route: TripRoute;
  startM?: number;
  endM?: number;
  color: ColorName;
  zIndex: number;
  isThin?: boolean;
}

const LineSlice = memo(function LineSliceView({
  route,
  startM = 0,
  endM,
  color,
  zIndex,
  isThin,
}: LineSliceProps) {
  const { Polyline } = useAdapters().map;
  const { colors } = useTheme();
  const { line, isLineApproximate } = route.geometry;
  const coordinates = useMemo(
    () => sliceRouteLine(line, startM, endM ?? line.lengthM),
    [line, startM, endM],
  );
  return (
    <Polyline
      coordinates={coordinates}
      color={colors[color]}
      width={isThin || isLineApproximate ? THIN_LINE_WIDTH : LINE_WIDTH}
      isDashed={isLineApproximate}
      zIndex={zIndex}
    />
  );
});

type StopAppearance = 'passed' | 'next' | 'ahead';

interface StopMarkerProps extends Pick<TripStop, 'lat' | 'lng'> {
  appearance: StopAppearance;
  isSmall: boolean;
}

const StopMarker = memo(function StopMarkerView({
  lat,
  lng,
  appearance,
  isSmall,
}: StopMarkerProps) {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Marker
      coordinate={{ lat, lng }}
      appearanceKey={`${appearance}:${isSmall}:${scheme}`}
    >
      <View
        style={[styles.ahead, styles[appearance], isSmall && styles.small]}
      />
    </Marker>
  );
});

interface StopMarkersProps {
  route: TripRoute;
  nextStopIndex: number;
  /** Shrinks all but the next stop, for a view of the whole route. */
  isSmall: boolean;
}

function StopMarkers({
  route,
  nextStopIndex,
  isSmall,
}: StopMarkersProps): ReactElement[] {
  return route.stops.map(({ id, lat, lng }, index) => {
    const appearance = index < nextStopIndex ? 'passed' : 'ahead';
    const isNext = index === nextStopIndex;
    return (
      <StopMarker
        key={id}
        lat={lat}
        lng={lng}
        appearance={isNext ? 'next' : appearance}
        isSmall={isSmall && !isNext}
      />
    );
  });
}

/** The line and stops of a trip that is not running. */
export function PlannedRouteOverlay({
  route,
}: {
  route: TripRoute;
}): ReactElement {
  return (
    <>
      <LineSlice
        isThin
        route={route}
        color="routeLine"
        zIndex={Z_INDEX.ahead}
      />
      <StopMarkers isSmall route={route} nextStopIndex={0} />
    </>
  );
}

/** A straight line to where the bus should head when it is not on a road of the route. */
function GuideLine({ route }: { route: TripRoute }): ReactElement | null {
  const { Polyline } = useAdapters().map;
  const { colors } = useTheme();
  const fix = useAppSelector(selectLastFix);
  const direction = useDirection(route);
  return fix && 'target' in direction ? (
    <Polyline
      isDashed
      coordinates={[fix, direction.target]}
      color={
        direction.kind === 'returnToRoute' ? colors.danger : colors.secondary
      }
      width={THIN_LINE_WIDTH}
      zIndex={Z_INDEX.guide}
    />
  ) : null;
}

interface RunningRouteOverlayProps {
  tripId: string;
  route: TripRoute;
  isThin: boolean;
}

export function RunningRouteOverlay({
  tripId,
  route,
  isThin,
}: RunningRouteOverlayProps): ReactElement {
  const distanceM = useAppSelector(state => selectProgress(state).distanceM);
  const nextStopIndex = useAppSelector(state =>
    selectNextStopIndex(state, route.geometry),
  );
  const prediction = useLivePrediction(tripId);
  const redrawEndM = Math.ceil(distanceM / REDRAW_LENGTH_M) * REDRAW_LENGTH_M;
  const slowStopIds = new Set(
    prediction?.stops.filter(stop => stop.isSlow).map(stop => stop.stopId),
  );
  const sliceProps = { route, isThin };

  return (
    <>
      <LineSlice
        {...sliceProps}
        endM={redrawEndM}
        color="routeLineDriven"
        zIndex={Z_INDEX.driven}
      />
      <LineSlice
        {...sliceProps}
        startM={distanceM}
        endM={redrawEndM}
        color="routeLine"
        zIndex={Z_INDEX.ahead}
      />
      <LineSlice
        {...sliceProps}
        startM={redrawEndM}
        color="routeLine"
        zIndex={Z_INDEX.ahead}
      />
      {route.stops.map(
        (stop, index) =>
          slowStopIds.has(stop.id) &&
          stop.distanceM > distanceM && (
            <LineSlice
              {...sliceProps}
              key={stop.id}
              startM={Math.max(
                distanceM,
                route.stops[index - 1]?.distanceM ?? 0,
              )}
              endM={stop.distanceM}
              color="routeLineSlow"
              zIndex={Z_INDEX.slow}
            />
          ),
      )}
      <GuideLine route={route} />
      <StopMarkers
        route={route}
        nextStopIndex={nextStopIndex}
        isSmall={isThin}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ahead: {
    width: 15,
    height: 15,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  next: { width: 22, height: 22, borderWidth: 4.5 },
  small: { width: 10, height: 10, borderWidth: 2 },
  passed: { borderColor: colors.routeLineDriven },
}));
