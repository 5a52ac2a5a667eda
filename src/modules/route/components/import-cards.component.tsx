import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Card,
  Column,
  Divider,
  IconCircle,
  ProgressBar,
  Row,
  Statistic,
  useErrorText,
  useFormatters,
  type IconName,
  type Tone,
} from '../../../shared';
import type { GtfsImport } from '../repositories/gtfs.repository';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

function CardHeading({
  icon,
  tone,
  title,
  subtitle,
}: CardHeadingProps): ReactElement {
  return (
    <Row>
      <IconCircle icon={icon} tone={tone} />
      <Column flex={1} gap={0}>
        <AppText role="heading" aria-live="polite" variant="subheading">
          {title}
        </AppText>
        <AppText variant="metadata" color="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}

interface ProgressCardProps {
  phase: 'uploading' | 'importing';
  fileName: string;
  fraction: number;
}

export function ProgressCard({
  phase,
  fileName,
  fraction,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation('route');
  return (
    <Card>
      <CardHeading
        icon={phase === 'uploading' ? 'cloud-upload-outline' : 'sync-outline'}
        tone="primary"
        title={t(`gtfs.${phase}`)}
        subtitle={fileName}
      />
      <Row>
        <Column flex={1}>
          <ProgressBar fraction={fraction} />
        </Column>
        <AppText variant="title">
          {t('gtfs.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
      </Row>
      <AppText variant="metadata" color="secondary">
        {t(`gtfs.${phase}Hint`)}
      </AppText>
    </Card>
  );
}

export function OutcomeCard({
  gtfsImport,
}: {
  gtfsImport: GtfsImport;
}): ReactElement {
  const { t } = useTranslation('route');
  const format = useFormatters();
  const getErrorText = useErrorText();
  const { createdAt, error, fileName, result } = gtfsImport;
  const subtitle = format.joinParts(fileName, format.formatDayTime(createdAt));
  if (result === null) {
    return (
      <Card>
        <CardHeading
          icon="alert"
          tone="danger"
          title={t('gtfs.failed')}
          subtitle={subtitle}
        />
        <Divider />
        <AppText role="alert" selectable>
          {getErrorText(error)}
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <Card>
        <CardHeading
          icon="checkmark"
          tone="success"
          title={t('gtfs.succeeded')}
          subtitle={subtitle}
        />
        <Divider />
        <Row align="flex-start">
          <Statistic value={result.createdCount} label={t('gtfs.created')} />
          <Statistic value={result.updatedCount} label={t('gtfs.updated')} />
          <Statistic
            value={result.unchangedCount}
            label={t('gtfs.unchanged')}
          />
        </Row>
      </Card>
      {result.approximateCount > 0 && (
        <Banner
          icon="analytics-outline"
          text={t('gtfs.approximate', { count: result.approximateCount })}
        />
      )}
    </>
  );
}
