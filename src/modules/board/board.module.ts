import { useTranslation } from 'react-i18next';

import type { AppModule } from '../../shared';
import { BoardRouteScreen } from './screens/board-route/board-route.screen';
import { BoardVehicleScreen } from './screens/board-vehicle/board-vehicle.screen';
import { BoardScreen } from './screens/board/board.screen';
import { FleetMapScreen } from './screens/fleet-map/fleet-map.screen';
import { followBoardEvents } from './services/board-events.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      board: typeof en;
    }

    interface ScreenParams {
      BoardRoute: { routeId: string };
      BoardVehicle: { shiftId: string };
      FleetMap: { routeId?: string; shiftId?: string } | undefined;
    }

    interface TabParams {
      Board: undefined;
    }
  }
}

export const boardModule: AppModule = {
  name: 'board',
  translations: { en, ar },
  screens: [
    { name: 'BoardRoute', role: 'dispatcher', component: BoardRouteScreen },
    { name: 'BoardVehicle', role: 'dispatcher', component: BoardVehicleScreen },
    { name: 'FleetMap', role: 'dispatcher', component: FleetMapScreen },
  ],
  tabs: [
    {
      name: 'Board',
      role: 'dispatcher',
      index: 0,
      icon: 'speedometer',
      component: BoardScreen,
      useLabel: () => useTranslation('board').t('title'),
    },
  ],
  tasks: { dispatcher: [followBoardEvents] },
};
