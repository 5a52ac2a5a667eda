import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../../../core';
import {
  Banner,
  createStyles,
  Icon,
  ListGroup,
  RADIUS,
  useTheme,
} from '../../../../shared';
import type { Report } from '../../report.interface';
import { CATEGORY_ICONS } from '../../utils/report.util';

const STREET_ZOOM = 15.5;

export function ReportMap({
  report: { lat, lng, category },
}: {
  report: Report;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('report');
  const { scheme } = useTheme();
  const { map } = useServices().adapters;
  if (lat === null || lng === null) {
    return (
      <Banner
        icon="location-outline"
        tone="neutral"
        text={t('detail.noLocation')}
      />
    );
  }
  return (
    <ListGroup>
      <map.View
        accessibilityLabel={t('detail.map')}
        colorScheme={scheme}
        initialCamera={{ center: { lat, lng }, zoom: STREET_ZOOM }}
        style={styles.map}
      >
        <map.Marker coordinate={{ lat, lng }} appearanceKey={category}>
          <View style={styles.marker}>
            <Icon name={CATEGORY_ICONS[category]} color="white" />
          </View>
        </map.Marker>
      </map.View>
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 180 },
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.white,
    backgroundColor: colors.dangerSolid,
  },
}));
