import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters, type Coordinate } from '../../../../platform';
import {
  AppText,
  createStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../../shared';
import type { LocatedEntry } from '../../board.interface';
import { useEntryText } from '../../hooks/entry-text.hook';
import type { BusCluster } from '../../utils/cluster.util';
import { getStatusColor } from '../../utils/status.util';

interface BusMarkerProps {
  entry: LocatedEntry;
  onPress?(shiftId: string): void;
}

export const BusMarker = memo(function MemoizedBusMarker({
  entry,
  onPress,
}: BusMarkerProps): ReactElement {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  const text = useEntryText();
  const backgroundColor = useTheme().colors[getStatusColor(entry.status)];
  return (
    <Marker
      coordinate={{ lat: entry.lat, lng: entry.lng }}
      appearanceKey={`${entry.route.code} ${backgroundColor}`}
      accessibilityLabel={`${text.getBusName(entry)}: ${text.getStatusLabel(
        entry,
      )}`}
      zIndex={entry.needsAttention ? 3 : 2}
      onPress={onPress && (() => onPress(entry.shiftId))}
    >
      <View style={[styles.marker, styles.bus, { backgroundColor }]}>
        <AppText
          variant="chip"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={1}
        >
          {entry.route.code}
        </AppText>
      </View>
    </Marker>
  );
});

interface ClusterMarkerProps extends Omit<BusCluster, 'key'> {
  onPress(coordinate: Coordinate): void;
}

export const ClusterMarker = memo(function MemoizedClusterMarker({
  lat,
  lng,
  busCount,
  attentionCount,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  const { t } = useTranslation('board');
  const needsAttention = attentionCount > 0;
  const attentionText = needsAttention
    ? `: ${t('route.attention', { count: attentionCount })}`
    : '';
  return (
    <Marker
      coordinate={{ lat, lng }}
      appearanceKey={`${busCount} ${needsAttention} ${useTheme().scheme}`}
      accessibilityLabel={t('busCount', { count: busCount }) + attentionText}
      zIndex={1}
      onPress={() => onPress({ lat, lng })}
    >
      <View
        style={[styles.marker, styles.cluster, needsAttention && styles.alert]}
      >
        <AppText
          variant="chip"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={1}
        >
          {busCount}
        </AppText>
      </View>
    </Marker>
  );
});

const useStyles = createStyles(({ colors }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: RADIUS.pill,
  },
  bus: { minWidth: 38, height: 24, paddingHorizontal: SPACING.sm - 2 },
  cluster: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.navy,
  },
  alert: { borderWidth: 3, borderColor: colors.routeLineSlow },
}));
