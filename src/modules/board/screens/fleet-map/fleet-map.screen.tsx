import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  ListGroup,
  QueryView,
  Screen,
  SPACING,
  useScreenParams,
} from '../../../../shared';
import { FleetMap } from '../../components/map/fleet-map.component';
import { VehicleRow } from '../../components/vehicle-row.component';
import { useBoard } from '../../hooks/board.hook';

export function FleetMapScreen(): ReactElement {
  const { t } = useTranslation('board');
  const { routeId, shiftId } = useScreenParams<'FleetMap'>() ?? {};
  const query = useBoard();
  const [selectedShiftId, setSelectedShiftId] = useState(shiftId);
  const entries = query.data?.entries.filter(
    entry => routeId === undefined || entry.routeId === routeId,
  );
  const selectedEntry = entries?.find(
    entry => entry.shiftId === selectedShiftId,
  );
  return (
    <Screen
      title={t('map.title')}
      subtitle={entries && t('busCount', { count: entries.length })}
    >
      <QueryView query={query}>
        {() =>
          entries?.length ? (
            <FleetMap entries={entries} onBusPress={setSelectedShiftId} />
          ) : (
            <EmptyState
              icon="bus-outline"
              title={t('noBuses.title')}
              message={t('noBuses.message')}
            />
          )
        }
      </QueryView>
      {selectedEntry && (
        <ListGroup style={styles.selection}>
          <VehicleRow entry={selectedEntry} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    start: SPACING.gutter,
    end: SPACING.gutter,
    // Clear of the map's attribution.
    bottom: SPACING.xl + SPACING.sm,
  },
});
