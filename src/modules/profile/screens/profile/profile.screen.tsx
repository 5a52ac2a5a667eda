import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorState,
  IconButton,
  ListGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  Skeleton,
} from '../../../../shared';
import { ExplanationSheet } from '../../components/explanation-sheet.component';
import { IdentityCard } from '../../components/identity-card.component';
import { MetricCards } from '../../components/metric-cards.component';
import { NoHistory } from '../../components/no-history.component';
import { PastShiftRow } from '../../components/past-shift-row.component';
import { WeeklyChart } from '../../components/weekly-chart.component';
import { useProfileViewModel } from './profile.view-model';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const viewModel = useProfileViewModel();
  const { metrics, recentShifts, error, openExplanation } = viewModel;
  const placeholder = error ? (
    <ErrorState error={error} onRetry={viewModel.refetchProfile} />
  ) : (
    <Skeleton cardHeight={220} rowCount={3} />
  );
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('openSettings')}
          onPress={viewModel.openSettings}
        />
      }
    >
      <ScrollContent onRefresh={viewModel.refetchProfile}>
        <IdentityCard metrics={metrics} onExplain={openExplanation} />
        {metrics && recentShifts ? (
          <>
            <MetricCards metrics={metrics} onExplain={openExplanation} />
            {metrics.arrivalCount > 0 && <WeeklyChart days={metrics.days} />}
            {recentShifts.length > 0 ? (
              <>
                <SectionHeader
                  title={t('history.title')}
                  action={{
                    label: t('history.seeAll'),
                    onPress: viewModel.openHistory,
                  }}
                />
                <ListGroup>
                  {recentShifts.map(shift => (
                    <PastShiftRow key={shift.id} shift={shift} />
                  ))}
                </ListGroup>
              </>
            ) : (
              <NoHistory list="history" />
            )}
            <Button
              variant="link"
              icon="information-circle-outline"
              label={t('explanation.link')}
              onPress={openExplanation}
            />
          </>
        ) : (
          placeholder
        )}
      </ScrollContent>
      {metrics && (
        <ExplanationSheet
          metrics={metrics}
          isOpen={viewModel.isExplanationOpen}
          onClose={viewModel.closeExplanation}
          onOpenRatings={viewModel.openRatings}
        />
      )}
    </Screen>
  );
}
