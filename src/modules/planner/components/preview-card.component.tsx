import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  AppText,
  Banner,
  Card,
  Column,
  FieldError,
  Icon,
  Row,
  SPACING,
  useErrorText,
  useTheme,
  type QueryState,
} from '../../../shared';
import type { ShiftPreview } from '../repositories/planner.repository';
import type { Plan } from '../utils/plan.util';
import { HeadwayStepper } from './headway-stepper.component';
import { TripStrip } from './trip-strip.component';

interface PreviewCardProps {
  plan: Plan;
  query: QueryState<ShiftPreview>;
  /** The preview is of an earlier state of the plan. */
  isStale: boolean;
  headwayErrorText: string | undefined;
  onHeadwayChange(text: string): void;
}

function PreviewSummary({
  preview,
  plan,
}: {
  preview: ShiftPreview;
  plan: Plan;
}): ReactElement {
  const { t } = useTranslation(['planner', 'shift']);
  const count = preview.trips.length;
  const minutes = preview.headwayMinutes - preview.minHeadwayMinutes;
  const isClear =
    Boolean(plan.driver && plan.vehicle) && preview.conflicts.length === 0;
  const color = isClear ? 'success' : 'secondary';
  const parts = [
    t('shift:tripCount', { count }),
    count > 1 &&
      (minutes > 0 ? t('preview.rest', { minutes }) : t('preview.noRest')),
    isClear && t('preview.noConflicts'),
  ];
  return (
    <Row aria-live="polite" gap={6}>
      <Icon
        name={isClear ? 'checkmark-circle' : 'information-circle-outline'}
        color={color}
        size={18}
      />
      <AppText variant="label" color={color} style={styles.text}>
        {parts.filter(Boolean).join(t('preview.separator'))}
      </AppText>
    </Row>
  );
}

/** The headway and the trips that the server would generate. */
export function PreviewCard({
  plan,
  query: { data: preview, error, refetch },
  isStale,
  headwayErrorText,
  onHeadwayChange,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { colors } = useTheme();
  const getErrorText = useErrorText();

  if (!plan.route) {
    return (
      <Card>
        <Row gap={SPACING.sm}>
          <Icon name="swap-horizontal" color="muted" />
          <AppText variant="metadata" color="secondary" style={styles.text}>
            {t('preview.placeholder')}
          </AppText>
        </Row>
      </Card>
    );
  }
  if (error) {
    return (
      <Banner
        icon="alert-circle"
        text={getErrorText(error)}
        actionLabel={t('common:actions.retry')}
        onPress={refetch}
      />
    );
  }
  if (!preview) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
        />
      </Card>
    );
  }
  return (
    <Card>
      <HeadwayStepper
        text={plan.headwayText ?? String(preview.headwayMinutes)}
        minMinutes={preview.minHeadwayMinutes}
        onChange={onHeadwayChange}
      />
      {headwayErrorText ? (
        <FieldError text={headwayErrorText} />
      ) : (
        preview.trips.length > 0 && (
          <Column aria-busy={isStale} style={isStale && styles.stale}>
            <TripStrip trips={preview.trips} route={plan.route} />
            <PreviewSummary preview={preview} plan={plan} />
          </Column>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  loading: { minHeight: 160, justifyContent: 'center' },
  stale: { opacity: 0.5 },
});
