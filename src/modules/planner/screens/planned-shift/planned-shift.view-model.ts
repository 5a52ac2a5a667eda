import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import { useAppNavigation, useScreenParams } from '../../../../shared';
import { useShift, type Shift } from '../../../shift';
import { useShiftChange } from '../../hooks/shift-change.hook';

export function usePlannedShiftViewModel() {
  const { t } = useTranslation('planner');
  const { api } = useServices();
  const navigation = useAppNavigation();
  const { shiftId } = useScreenParams<'PlannedShift'>();
  const review = useShiftChange(
    () =>
      api.post('/shifts/{shift_id}/clear-flag', {
        path: { shift_id: shiftId },
      }),
    t('flagged.cleared'),
  );
  return {
    query: useShift(shiftId),
    isClearingFlag: review.isPending,
    clearFlag: review.mutate,
    openSummary: () => navigation.navigate('ShiftSummary', { shiftId }),
    openCopy: (shift: Shift) =>
      navigation.push('ShiftPlanner', { sourceShift: shift }),
  };
}
