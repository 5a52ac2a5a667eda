import type { ReactElement } from 'react';

import {
  CorrectionSheet,
  UndoSheet,
  VoidSheet,
} from '../../components/fare-sheets.component';
import { PauseSheet } from '../../components/pause-sheet.component';
import { RemindSheet } from '../../components/remind-sheet.component';
import type { SheetState } from '../../dues.interface';
import type { AccountAction } from './account.view-model';

interface AccountSheetProps extends SheetState {
  accountKey: string;
  action: AccountAction;
}

export function AccountSheet({
  accountKey,
  action,
  ...sheetState
}: AccountSheetProps): ReactElement {
  switch (action.name) {
    case 'void':
      return <VoidSheet {...sheetState} dues={action.dues} />;
    case 'correct':
      return <CorrectionSheet {...sheetState} dues={action.dues} />;
    case 'undo':
      return <UndoSheet {...sheetState} settlementId={action.settlementId} />;
    case 'pause':
      return <PauseSheet {...sheetState} accountKey={accountKey} />;
    case 'remind':
      return (
        <RemindSheet
          {...sheetState}
          accountKey={accountKey}
          dues={action.dues}
        />
      );
  }
}
