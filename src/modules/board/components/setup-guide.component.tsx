import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  IconCircle,
  ListGroup,
  ListRow,
  ProgressBar,
  StatusChip,
  useAppNavigation,
} from '../../../shared';
import type { BoardSnapshot } from '../board.interface';

const STEPS = [
  { key: 'hasRoute', icon: 'git-branch-outline', screen: 'RouteEditor' },
  { key: 'hasVehicle', icon: 'bus-outline', screen: 'VehicleEditor' },
  { key: 'hasDriver', icon: 'person-outline', screen: 'DriverEditor' },
  { key: 'hasShift', icon: 'calendar-outline', screen: 'ShiftPlanner' },
] as const;

/** Leads from an empty database to the first shift. */
export function SetupGuide({
  setup,
}: Pick<BoardSnapshot, 'setup'>): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const doneCount = STEPS.filter(step => setup[step.key]).length;
  const nextStep = STEPS.find(step => !setup[step.key]);
  return (
    <>
      <Card>
        <AppText role="heading" variant="barTitle">
          {t('setup.title')}
        </AppText>
        <AppText color="secondary">{t('setup.message')}</AppText>
        <ProgressBar fraction={doneCount / STEPS.length} color="success" />
        <AppText variant="label" color="secondary">
          {t('setup.progress', { doneCount, stepCount: STEPS.length })}
        </AppText>
        {nextStep && (
          <Button
            icon="add"
            label={t(`setup.${nextStep.key}.action`)}
            onPress={() => navigation.navigate(nextStep.screen)}
          />
        )}
      </Card>
      <ListGroup>
        {STEPS.map(step => {
          const isDone = setup[step.key];
          // A shift needs the other three, which can be added in any order.
          const isAvailable =
            !isDone && (step === nextStep || step.key !== 'hasShift');
          const pendingTone = isAvailable ? 'primary' : 'neutral';
          return (
            <ListRow
              key={step.key}
              title={t(`setup.${step.key}.title`)}
              subtitle={t(`setup.${step.key}.hint`)}
              leading={
                <IconCircle
                  icon={isDone ? 'checkmark' : step.icon}
                  tone={isDone ? 'success' : pendingTone}
                />
              }
              trailing={
                isDone && <StatusChip label={t('setup.done')} tone="success" />
              }
              onPress={
                isAvailable ? () => navigation.navigate(step.screen) : undefined
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
