import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  type ColorName,
} from '../../../../shared';
import { useLivePrediction } from '../../hooks/estimate.hook';

interface TrafficChipProps {
  tripId: string;
  isMapUnavailable: boolean;
}

export function TrafficChip({
  tripId,
  isMapUnavailable,
}: TrafficChipProps): ReactElement {
  const { t } = useTranslation('driving');
  const styles = useStyles();
  const delaySec = useLivePrediction(tripId)?.trafficDelaySec ?? null;

  function describeTraffic(): { text: string; color: ColorName } {
    if (delaySec === null || isMapUnavailable) {
      return { text: t('traffic.unavailable'), color: 'muted' };
    }
    const count = Math.round(delaySec / 60);
    return count > 0
      ? { text: t('traffic.adds', { count }), color: 'routeLineSlow' }
      : { text: t('traffic.normal'), color: 'success' };
  }

  const { text, color } = describeTraffic();
  return (
    <Row accessible gap={6} style={styles.chip}>
      <Icon name="car" color={color} size={16} />
      <AppText variant="chip" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  chip: {
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card + 2,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
