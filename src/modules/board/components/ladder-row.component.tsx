import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  useTheme,
} from '../../../shared';
import type { VehicleStatus } from '../board.interface';
import { getStatusColor } from '../utils/status.util';

const RAIL_WIDTH = 30;
const STOP_SIZE = 14;

interface LadderRowProps {
  color: string;
  isFirst?: boolean;
  isLast?: boolean;
  /** Draws a bus on the line instead of a stop. */
  busStatus?: VehicleStatus;
  children: ReactNode;
}

/** One stop or bus on a route that is drawn as a vertical line. */
export function LadderRow({
  color,
  isFirst,
  isLast,
  busStatus,
  children,
}: LadderRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const lineStyle = { backgroundColor: color };
  return (
    <Row align="stretch" style={styles.row}>
      <Column aria-hidden gap={0} align="center" style={styles.rail}>
        <View style={[styles.line, !isFirst && lineStyle]} />
        {busStatus ? (
          <View
            style={[
              styles.bus,
              { backgroundColor: colors[getStatusColor(busStatus)] },
            ]}
          >
            <Icon name="bus" color="white" size={15} />
          </View>
        ) : (
          <View style={[styles.stop, { borderColor: color }]} />
        )}
        <View style={[styles.line, !isLast && lineStyle]} />
      </Column>
      <Row flex={1} style={styles.content}>
        {children}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.gap },
  rail: { width: RAIL_WIDTH },
  line: { flex: 1, width: 4 },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.white,
  },
  bus: {
    width: RAIL_WIDTH,
    height: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  content: { paddingVertical: SPACING.sm },
}));
