import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../core';
import {
  AppText,
  Button,
  Column,
  createStyles,
  Icon,
  IconCircle,
  RADIUS,
  Row,
  Sheet,
  SPACING,
  useFormatters,
  type IconName,
} from '../../../shared';
import type { Metrics } from '../profile.interface';

interface ExplanationSheetProps {
  metrics: Metrics;
  isOpen: boolean;
  onClose(): void;
  onOpenRatings(): void;
}

export function ExplanationSheet({
  metrics: { rules, arrivalCount, onTimeArrivalCount },
  onOpenRatings,
  ...sheetProps
}: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { onTimeEarlySec, onTimeLateSec } = useServerConfig();
  return (
    <Sheet {...sheetProps} title={t('explanation.title')}>
      <Explanation
        icon="time-outline"
        title={t('explanation.onTimeTitle')}
        text={t('explanation.onTime', {
          earlyMinutes: onTimeEarlySec / 60,
          lateMinutes: onTimeLateSec / 60,
        })}
      >
        <AppText variant="label" color="primaryText">
          {t('explanation.onTimeCount', {
            days: rules.onTimeWindowDays,
            onTimeCount: formatNumber(onTimeArrivalCount),
            arrivalCount: formatNumber(arrivalCount),
          })}
        </AppText>
      </Explanation>
      <Explanation
        icon="bus-outline"
        title={t('metrics.trips')}
        text={t('explanation.trips')}
      />
      <Explanation
        icon="hourglass-outline"
        title={t('metrics.hours')}
        text={t('explanation.hours')}
      />
      <Explanation
        icon="star-outline"
        title={t('averageRating')}
        text={t('explanation.rating', {
          days: rules.ratingWindowDays,
          minCount: rules.minRatingCount,
        })}
      />
      <Row gap={SPACING.xs}>
        {rules.scoreBands.map(({ score, minOnTimePercent: percent }) => (
          <Column
            key={score}
            accessible
            flex={1}
            align="center"
            gap={0}
            style={styles.band}
          >
            <Row gap={2}>
              <AppText variant="subheading">{score}</AppText>
              <Icon name="star" color="accent" size={15} />
            </Row>
            <AppText variant="caption" color="secondary" align="center">
              {percent > 0
                ? t('explanation.bandFrom', { percent })
                : t('explanation.bandRest')}
            </AppText>
          </Column>
        ))}
      </Row>
      <Button
        variant="tinted"
        label={t('explanation.seeRatings')}
        onPress={onOpenRatings}
      />
    </Sheet>
  );
}

interface ExplanationProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

function Explanation({
  icon,
  title,
  text,
  children,
}: ExplanationProps): ReactElement {
  return (
    <Row align="flex-start">
      <IconCircle icon={icon} />
      <Column flex={1} gap={2}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="secondary">{text}</AppText>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  band: {
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.fill,
  },
}));
