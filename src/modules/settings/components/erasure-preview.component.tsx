import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../core';
import {
  AppText,
  Banner,
  IconCircle,
  ListGroup,
  ListRow,
  SectionHeader,
  useFormatters,
} from '../../../shared';

const COUNTED_ROWS = [
  { key: 'messages', icon: 'chatbubbles-outline', countName: 'messageCount' },
  { key: 'reports', icon: 'warning-outline', countName: 'reportCount' },
  { key: 'positions', icon: 'location-outline', countName: 'positionCount' },
] as const;

export function ErasurePreview({
  preview,
}: {
  preview: Schemas['ErasurePreview'];
}): ReactElement {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatters();
  const renderCount = (count: number): ReactElement => (
    <AppText variant="title" color="secondary">
      {formatNumber(count)}
    </AppText>
  );
  return (
    <>
      {preview.hasActiveShift && (
        <Banner tone="danger" icon="bus-outline" text={t('deletion.onShift')} />
      )}
      {preview.assignedShiftCount > 0 && (
        <Banner
          icon="calendar-outline"
          text={t('deletion.assignedShifts', {
            count: preview.assignedShiftCount,
          })}
        />
      )}
      <SectionHeader title={t('deletion.erased')} />
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="id-card-outline" tone="danger" />}
          title={t('deletion.identity')}
          subtitle={t('deletion.identityDetail')}
        />
        <ListRow
          leading={<IconCircle icon="key-outline" tone="danger" />}
          title={t('deletion.credentials')}
          subtitle={t('deletion.credentialsDetail')}
        />
        {COUNTED_ROWS.map(({ key, icon, countName }) => (
          <ListRow
            key={key}
            leading={<IconCircle icon={icon} tone="danger" />}
            title={t(`deletion.${key}`)}
            trailing={renderCount(preview[countName])}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('deletion.kept')} />
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="wallet-outline" tone="success" />}
          title={t('deletion.fares')}
          subtitle={t('deletion.faresDetail')}
          trailing={renderCount(preview.keptFareCount)}
        />
        <ListRow
          leading={<IconCircle icon="time-outline" tone="success" />}
          title={t('deletion.history')}
        />
      </ListGroup>
    </>
  );
}
