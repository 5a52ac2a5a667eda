import type { ReactElement } from 'react';

import { useShift } from '../../shift';
import { ActiveShiftActions } from './active-shift-actions.component';
import { AssignedShiftActions } from './assigned-shift-actions.component';
import { CoverShiftButton } from './cover-shift-button.component';

/** What a dispatcher can do to the shift in its current status. */
export function ShiftActions({
  shiftId,
}: {
  shiftId: string;
}): ReactElement | null {
  const shift = useShift(shiftId).data;
  switch (shift?.status) {
    case 'assigned':
      return <AssignedShiftActions shift={shift} />;
    case 'active':
      return <ActiveShiftActions shift={shift} />;
    default:
      return shift ? <CoverShiftButton shift={shift} /> : null;
  }
}
