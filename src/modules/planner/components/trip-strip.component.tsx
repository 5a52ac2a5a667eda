import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../core';
import {
  AppText,
  Column,
  getReadableColor,
  Icon,
  Row,
  SPACING,
  useFormatters,
} from '../../../shared';

const MAX_CELL_COUNT = 24;
const CELL_INSET = 3;
const RETURN_TRIP_ALPHA = '52';

interface TripStripProps {
  trips: Schemas['TripPreview'][];
  route: Schemas['RouteLabel'];
}

/** The departures of a shift, with their direction. */
export function TripStrip({ trips, route }: TripStripProps): ReactElement {
  const { t } = useTranslation('planner');
  const format = useFormatters();
  const shownTrips =
    trips.length > MAX_CELL_COUNT ? trips.slice(0, MAX_CELL_COUNT - 1) : trips;
  return (
    <Row gap={0} align="flex-start" style={styles.strip}>
      {shownTrips.map(({ routeId, plannedStart }) => {
        const isReturn = routeId !== route.id;
        const time = format.formatTime(plannedStart);
        const backgroundColor =
          route.color + (isReturn ? RETURN_TRIP_ALPHA : '');
        return (
          <Column
            key={plannedStart}
            accessible
            aria-label={t(isReturn ? 'preview.inbound' : 'preview.outbound', {
              time,
            })}
            gap={2}
            style={styles.cell}
          >
            <View style={[styles.bar, { backgroundColor }]}>
              <Icon
                name={isReturn ? 'arrow-back' : 'arrow-forward'}
                color={isReturn ? 'text' : getReadableColor(route.color)}
                size={15}
              />
            </View>
            <AppText
              variant="caption"
              color="secondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {time}
            </AppText>
          </Column>
        );
      })}
      {shownTrips !== trips && (
        <View style={[styles.cell, styles.bar]}>
          <AppText variant="label" color="secondary">
            {t('preview.moreTrips', {
              number: trips.length - shownTrips.length,
            })}
          </AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexWrap: 'wrap',
    marginBottom: -SPACING.sm,
    marginHorizontal: -CELL_INSET,
  },
  cell: {
    width: '16.66%',
    paddingHorizontal: CELL_INSET,
    marginBottom: SPACING.sm,
  },
  bar: {
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
});
