import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, useTheme } from '../../../shared';
import type { RouteGroup } from '../utils/route-spacing.util';
import { getStatusColor } from '../utils/status.util';

const BUS_SIZE = 18;
const STOP_SIZE = 8;
const LINE_HEIGHT = 4;

interface RouteStripProps {
  group: RouteGroup;
  stops?: { id: string; distanceM: number }[];
}

/** The route as a straight line, with its buses to scale. Decorative. */
export function RouteStrip({
  group: { route, buses },
  stops = [],
}: RouteStripProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const getStart = (distanceM: number) =>
    `${Math.min(distanceM / route.lengthM, 1) * 100}%` as const;
  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.line, { backgroundColor: route.color }]} />
      {stops.map(({ id, distanceM }) => (
        <View
          key={id}
          style={[
            styles.stop,
            { start: getStart(distanceM), borderColor: route.color },
          ]}
        />
      ))}
      {buses.map(({ entry, distanceM }) => (
        <View
          key={entry.shiftId}
          style={[
            styles.bus,
            {
              start: getStart(distanceM),
              backgroundColor: colors[getStatusColor(entry.status)],
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const buildDot = (size: number) =>
    ({
      position: 'absolute',
      width: size,
      height: size,
      marginStart: -size / 2,
      borderWidth: 2,
      borderRadius: RADIUS.pill,
    } as const);
  return {
    strip: {
      height: BUS_SIZE,
      justifyContent: 'center',
      marginHorizontal: STOP_SIZE / 2,
    },
    line: { height: LINE_HEIGHT, borderRadius: RADIUS.pill },
    stop: { ...buildDot(STOP_SIZE), backgroundColor: colors.white },
    bus: { ...buildDot(BUS_SIZE), borderColor: colors.white },
  };
});
