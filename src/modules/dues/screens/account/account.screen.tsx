import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig, type Schemas } from '../../../../core';
import {
  Banner,
  Button,
  FormField,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  StatusChip,
  useFormatters,
} from '../../../../shared';
import { AccountHistory } from '../../components/account-history.component';
import {
  ActionTiles,
  type TileAction,
} from '../../components/action-tiles.component';
import { PendingFares } from '../../components/pending-fares.component';
import type { Due } from '../../dues.interface';
import { getAgeTone } from '../../utils/age.util';
import { sumDues } from '../../utils/due-total.util';
import { AccountSheet } from './account-sheet.component';
import { useAccountViewModel } from './account.view-model';

const MAX_RECEIPT_NUMBER_LENGTH = 40;

function AgeChip({ due, nowMs }: { due: Due; nowMs: number }): ReactElement {
  const { t } = useTranslation('dues');
  const ageMs = nowMs - Date.parse(due.createdAt);
  const age = useFormatters().formatAge(ageMs);
  const tone = getAgeTone(ageMs, useServerConfig());
  const label =
    tone === 'neutral' ? t('pending') : t('account.overdueFor', { age });
  return <StatusChip tone={tone} label={label} />;
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('dues');
  const format = useFormatters();
  const viewModel = useAccountViewModel();
  const { action, dues, openSheet, query, selectedDues } = viewModel;
  const [oldestDue] = dues;

  const reminderActions: TileAction[] = [
    {
      icon: 'notifications-outline',
      label: t('remind.action'),
      onPress: () => openSheet({ name: 'remind', dues }),
    },
    {
      icon: 'pause-circle-outline',
      label: t('pause.action'),
      onPress: () => openSheet({ name: 'pause' }),
    },
  ];
  const fareActions: TileAction[] = [
    {
      icon: 'create-outline',
      label: t('correct.action'),
      onPress: () => viewModel.openSelectionSheet('correct'),
    },
    {
      icon: 'ban-outline',
      label: t('void.action'),
      isDestructive: true,
      onPress: () => viewModel.openSelectionSheet('void'),
    },
  ];

  function renderPause(pause: Schemas['PauseResponse']): ReactElement {
    return (
      <Banner
        tone="neutral"
        icon="pause-circle"
        text={format.joinParts(
          t('account.pausedUntil', {
            date: format.formatShortDate(pause.pausedUntil),
          }),
          pause.note,
        )}
        actionLabel={t('account.resume')}
        onPress={viewModel.resumeReminders}
      />
    );
  }

  const footer = (
    <>
      {selectedDues.length > 0 && (
        <FormField
          control={viewModel.control}
          name="receiptNumber"
          isLabelHidden
          label={t('account.receiptNumber')}
          placeholder={t('account.receiptNumber')}
          icon="receipt-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_RECEIPT_NUMBER_LENGTH}
        />
      )}
      <Button
        icon="checkmark-circle"
        label={
          selectedDues.length === 0
            ? t('account.selectToSettle')
            : format.joinParts(
                t('account.markSettled', { fareCount: selectedDues.length }),
                format.formatMoney(sumDues(selectedDues)),
              )
        }
        isDisabled={selectedDues.length === 0}
        isBusy={viewModel.isSettling}
        onPress={viewModel.settleSelected}
      />
    </>
  );

  return (
    <Screen
      title={viewModel.accountRef}
      subtitle={
        oldestDue &&
        format.joinParts(
          t('pendingFareCount', { count: dues.length }),
          format.formatMoney(sumDues(dues)),
        )
      }
      actions={oldestDue && <AgeChip due={oldestDue} nowMs={viewModel.nowMs} />}
      footer={oldestDue && footer}
    >
      <QueryView query={query}>
        {({ pause }) => (
          <ScrollContent onRefresh={viewModel.refreshAll}>
            {pause && renderPause(pause)}
            {oldestDue ? (
              <>
                <PendingFares
                  dues={dues}
                  selectedDues={selectedDues}
                  onSelect={viewModel.selectDues}
                />
                <ActionTiles
                  actions={[...(pause ? [] : reminderActions), ...fareActions]}
                />
              </>
            ) : (
              <Banner
                tone="success"
                icon="checkmark-circle"
                text={t('account.nothingOwed')}
              />
            )}
            <SectionHeader title={t('history.title')} />
            <AccountHistory
              query={viewModel.historyQuery}
              onUndo={settlementId => openSheet({ name: 'undo', settlementId })}
            />
          </ScrollContent>
        )}
      </QueryView>
      {action && (
        <AccountSheet
          key={viewModel.sheetOpenCount}
          accountKey={viewModel.accountKey}
          action={action}
          isOpen={viewModel.isSheetOpen}
          onClose={viewModel.closeSheet}
        />
      )}
    </Screen>
  );
}
