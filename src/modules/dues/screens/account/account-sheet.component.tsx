import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../../shared';
import {
  CorrectionForm,
  UndoForm,
  VoidForm,
} from '../../components/fare-forms.component';
import { PauseForm } from '../../components/pause-form.component';
import { RemindForm } from '../../components/remind-form.component';
import type { AccountAction } from './account.view-model';

interface AccountSheetProps {
  accountKey: string;
  action: AccountAction;
  isOpen: boolean;
  onClose(): void;
}

export function AccountSheet({
  accountKey,
  action,
  isOpen,
  onClose,
}: AccountSheetProps): ReactElement {
  const { t } = useTranslation('dues');

  function renderForm(): ReactElement {
    switch (action.name) {
      case 'void':
        return <VoidForm dues={action.dues} onDone={onClose} />;
      case 'correct':
        return <CorrectionForm dues={action.dues} onDone={onClose} />;
      case 'undo':
        return <UndoForm settlementId={action.settlementId} onDone={onClose} />;
      case 'pause':
        return <PauseForm accountKey={accountKey} onDone={onClose} />;
      case 'remind':
        return (
          <RemindForm
            accountKey={accountKey}
            dues={action.dues}
            onDone={onClose}
          />
        );
    }
  }

  return (
    <Sheet
      key={action.name}
      isOpen={isOpen}
      isPersistent={action.name !== 'remind'}
      title={t(`${action.name}.title`)}
      onClose={onClose}
    >
      {renderForm()}
    </Sheet>
  );
}
