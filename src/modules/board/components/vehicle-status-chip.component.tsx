import type { ReactElement } from 'react';

import { StatusChip } from '../../../shared';
import type { BoardEntry } from '../board.interface';
import { useEntryText } from '../hooks/entry-text.hook';
import { STATUS_TONES } from '../utils/status.util';

export function VehicleStatusChip({
  entry,
}: {
  entry: BoardEntry;
}): ReactElement {
  return (
    <StatusChip
      label={useEntryText().getStatusLabel(entry)}
      tone={STATUS_TONES[entry.status]}
      icon={entry.status === 'noSignal' ? 'cloud-offline' : undefined}
    />
  );
}
