import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig, useServices } from '../../../core';
import {
  AppText,
  Column,
  FilterChips,
  IconButton,
  Row,
  useFormatters,
} from '../../../shared';
import type { SheetState } from '../dues.interface';
import { TextActionSheet } from './text-action-sheet.component';

const PRESET_DAY_COUNTS = [3, 7, 14, 30];
const DEFAULT_DAY_COUNT = 7;

interface PauseSheetProps extends SheetState {
  accountKey: string;
}

export function PauseSheet({
  accountKey,
  ...sheetState
}: PauseSheetProps): ReactElement {
  const { t } = useTranslation(['dues', 'common']);
  const { api } = useServices();
  const format = useFormatters();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const lastDay = format.toAgencyTime().add(dayCount, 'days');
  return (
    <TextActionSheet
      {...sheetState}
      title={t('pause.title')}
      message={t('pause.message')}
      field={{
        name: 'note',
        label: t('pause.field'),
        placeholder: t('pause.placeholder'),
        maxLength: useServerConfig().maxTextLength,
      }}
      missingText={t('pause.missing')}
      submitLabel={t('pause.submit')}
      successText={t('pause.success')}
      sendRequest={note =>
        api.put('/dues/accounts/{account}/pause', {
          path: { account: accountKey },
          body: { note, pausedUntil: lastDay.format('YYYY-MM-DD') },
        })
      }
    >
      <Row>
        <IconButton
          icon="chevron-back"
          variant="filled"
          label={t('pause.earlier')}
          isDisabled={dayCount === 0}
          onPress={() => setDayCount(dayCount - 1)}
        />
        <Column flex={1} gap={0} aria-live="polite">
          <AppText variant="metadata" color="secondary" align="center">
            {t('pause.until')}
          </AppText>
          <AppText variant="subheading" align="center">
            {format.formatDate(lastDay.valueOf())}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-forward"
          variant="filled"
          label={t('pause.later')}
          onPress={() => setDayCount(dayCount + 1)}
        />
      </Row>
      <FilterChips
        options={PRESET_DAY_COUNTS.map(count => ({
          value: String(count),
          label: t('common:units.days', { count }),
        }))}
        value={String(dayCount)}
        onChange={value => setDayCount(Number(value))}
      />
    </TextActionSheet>
  );
}
