import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '../../../core';
import { Button, useAppNavigation } from '../../../shared';
import type { ShiftHeader } from '../../shift';
import { hasUncoveredTime } from '../utils/plan.util';

/** Renders nothing unless the shift was missed or ended early, and some of its time remains. */
export function CoverShiftButton({
  shift,
}: {
  shift: ShiftHeader;
}): ReactElement | null {
  const { t } = useTranslation('planner');
  const navigation = useAppNavigation();
  return hasUncoveredTime(shift, useNowMs(60_000)) ? (
    <Button
      icon="person-add-outline"
      label={t('shift.cover')}
      onPress={() =>
        navigation.push('ShiftPlanner', { sourceShift: shift, isCover: true })
      }
    />
  ) : null;
}
