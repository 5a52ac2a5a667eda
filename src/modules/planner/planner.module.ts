import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../core';
import type { AppModule } from '../../shared';
import type { ShiftHeader } from '../shift';
import { FlaggedShiftsScreen } from './screens/flagged-shifts/flagged-shifts.screen';
import { PlannedShiftScreen } from './screens/planned-shift/planned-shift.screen';
import { ShiftPlannerScreen } from './screens/shift-planner/shift-planner.screen';
import { ShiftsScreen } from './screens/shifts/shifts.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';
import type { Day } from './utils/day.util';

declare global {
  namespace Wardiya {
    interface Translations {
      planner: typeof en;
    }
    interface ScreenParams {
      FlaggedShifts: undefined;
      PlannedShift: { shiftId: string };
      /** With parameters, a save opens the planned day. Without, it goes back. */
      ShiftPlanner:
        | { day?: Day; sourceShift?: ShiftHeader; isCover?: boolean }
        | undefined;
    }
    interface TabParams {
      Shifts: { day?: Day; status?: Schemas['ShiftStatus'] } | undefined;
    }
  }
}

export const plannerModule: AppModule = {
  name: 'planner',
  translations: { en, ar },
  screens: [
    {
      name: 'FlaggedShifts',
      role: 'dispatcher',
      component: FlaggedShiftsScreen,
    },
    { name: 'PlannedShift', role: 'dispatcher', component: PlannedShiftScreen },
    { name: 'ShiftPlanner', role: 'dispatcher', component: ShiftPlannerScreen },
  ],
  tabs: [
    {
      name: 'Shifts',
      role: 'dispatcher',
      index: 1,
      icon: 'calendar',
      component: ShiftsScreen,
      useLabel: () => useTranslation('planner').t('tab'),
    },
  ],
};
