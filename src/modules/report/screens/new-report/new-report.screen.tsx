import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../../core';
import {
  AppText,
  Banner,
  Button,
  FieldError,
  IconButton,
  OptionTiles,
  Screen,
  ScrollContent,
  SectionHeader,
  TextField,
  useFormatters,
} from '../../../../shared';
import type { ReportCategory } from '../../report.interface';
import { CATEGORY_ICONS } from '../../utils/report.util';
import { AttachmentList } from './attachment-list.component';
import { useNewReportViewModel } from './new-report.view-model';

const CATEGORY_ROWS: ReportCategory[][] = [
  ['breakdown', 'accident', 'delay'],
  ['passenger_incident', 'other'],
];

export function NewReportScreen(): ReactElement {
  const { t } = useTranslation('report');
  const { formatNumber } = useFormatters();
  const { maxTextLength } = useServerConfig();
  const viewModel = useNewReportViewModel();
  return (
    <Screen
      title={t('form.title')}
      subtitle={t('form.subtitle')}
      actions={
        <IconButton
          icon="document-text-outline"
          label={t('own.title')}
          onPress={viewModel.openOwnReports}
        />
      }
      footer={
        <Button
          icon="send"
          label={t('form.send')}
          isBusy={viewModel.isSending}
          onPress={viewModel.sendReport}
        />
      }
    >
      <ScrollContent>
        <AppText role="heading" variant="subheading">
          {t('form.question')}
        </AppText>
        {CATEGORY_ROWS.map(categories => (
          <OptionTiles<ReportCategory>
            key={categories[0]}
            options={categories.map(value => ({
              value,
              label: t(`category.${value}`),
              icon: CATEGORY_ICONS[value],
              flex: value === 'passenger_incident' ? 2.2 : 1,
            }))}
            value={viewModel.category}
            onChange={viewModel.setCategory}
          />
        ))}
        {viewModel.isCategoryMissing && (
          <FieldError text={t('form.categoryMissing')} />
        )}
        {viewModel.isMoving ? (
          <Banner
            icon="speedometer-outline"
            tone="primary"
            text={t('form.typingPaused')}
          />
        ) : (
          <TextField
            multiline
            minHeight={112}
            label={t('form.details')}
            placeholder={t('form.detailsPlaceholder')}
            hint={`${formatNumber(viewModel.text.length)} / ${formatNumber(
              maxTextLength,
            )}`}
            value={viewModel.text}
            maxLength={maxTextLength}
            onChangeText={viewModel.setText}
          />
        )}
        <SectionHeader title={t('form.attached')} />
        <AttachmentList {...viewModel.attachments} />
      </ScrollContent>
    </Screen>
  );
}
