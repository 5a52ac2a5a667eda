import { memo, type ReactElement } from 'react';

import { ListRow, RouteBadge, useAppNavigation } from '../../../shared';
import type { BoardEntry } from '../board.interface';
import { useEntryText } from '../hooks/entry-text.hook';
import { VehicleStatusChip } from './vehicle-status-chip.component';

export const VehicleRow = memo(function MemoizedVehicleRow({
  entry,
}: {
  entry: BoardEntry;
}): ReactElement {
  const navigation = useAppNavigation();
  const text = useEntryText();
  return (
    <ListRow
      leading={<RouteBadge route={entry.route} />}
      title={text.getTitle(entry)}
      subtitle={text.getReportText(entry) ?? text.getSituation(entry)}
      trailing={<VehicleStatusChip entry={entry} />}
      onPress={() =>
        navigation.navigate('BoardVehicle', { shiftId: entry.shiftId })
      }
    />
  );
});
