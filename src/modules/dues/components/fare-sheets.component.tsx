import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig, useServices } from '../../../core';
import { useFormatters } from '../../../shared';
import type { Due, SheetState } from '../dues.interface';
import { sumDues } from '../utils/due-total.util';
import { TextActionSheet } from './text-action-sheet.component';

interface FaresSheetProps extends SheetState {
  dues: Due[];
}

function useSelectionText(dues: Due[]): string {
  const { t } = useTranslation('notification');
  const format = useFormatters();
  return format.joinParts(
    t('fareCount', { count: dues.length }),
    format.formatMoney(sumDues(dues)),
  );
}

function useReasonProps(placeholder: string) {
  const { t } = useTranslation('dues');
  const maxLength = useServerConfig().maxTextLength;
  return {
    field: { name: 'reason', label: t('reason'), placeholder, maxLength },
    missingText: t('reasonMissing'),
    isDestructive: true,
  };
}

export function VoidSheet({
  dues,
  ...sheetState
}: FaresSheetProps): ReactElement {
  const { t } = useTranslation('dues');
  const { api } = useServices();

  async function voidFares(reason: string, localId: string): Promise<void> {
    for (const { id: fareId } of dues) {
      await api.post('/fare-voids', {
        body: { fareId, reason, localId: `${localId}:${fareId}` },
      });
    }
  }

  return (
    <TextActionSheet
      {...sheetState}
      title={t('void.title')}
      {...useReasonProps(t('void.placeholder'))}
      message={t('void.message', { fares: useSelectionText(dues) })}
      submitLabel={t('void.submit')}
      successText={t('void.success')}
      sendRequest={voidFares}
    />
  );
}

export function CorrectionSheet({
  dues,
  ...sheetState
}: FaresSheetProps): ReactElement {
  const { t } = useTranslation('dues');
  const { api } = useServices();
  return (
    <TextActionSheet
      {...sheetState}
      title={t('correct.title')}
      message={t('correct.message', { fares: useSelectionText(dues) })}
      field={{
        name: 'accountRef',
        label: t('correct.field'),
        icon: 'person-circle-outline',
        autoCapitalize: 'characters',
        autoCorrect: false,
        maxLength: useServerConfig().maxAccountRefLength,
      }}
      missingText={t('correct.missing')}
      submitLabel={t('correct.submit')}
      successText={t('correct.success')}
      sendRequest={(accountRef, localId) =>
        api.post('/dues/account-corrections', {
          body: { localId, accountRef, fareIds: dues.map(due => due.id) },
        })
      }
    />
  );
}

interface UndoSheetProps extends SheetState {
  settlementId: string;
}

export function UndoSheet({
  settlementId,
  ...sheetState
}: UndoSheetProps): ReactElement {
  const { t } = useTranslation('dues');
  const { api } = useServices();
  return (
    <TextActionSheet
      {...sheetState}
      title={t('undo.title')}
      {...useReasonProps(t('undo.placeholder'))}
      message={t('undo.message')}
      submitLabel={t('undo.submit')}
      successText={t('undo.success')}
      sendRequest={(reason, localId) =>
        api.post('/settlements/{settlement_id}/reversal', {
          path: { settlement_id: settlementId },
          body: { localId, reason },
        })
      }
    />
  );
}
