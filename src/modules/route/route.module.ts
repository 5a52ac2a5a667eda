import type { AppModule } from '../../shared';
import { GtfsImportScreen } from './screens/gtfs-import/gtfs-import.screen';
import { RouteEditorScreen } from './screens/route-editor/route-editor.screen';
import { RoutesScreen } from './screens/routes/routes.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      route: typeof en;
    }
    interface ScreenParams {
      Routes: undefined;
      RouteEditor: { routeId?: string } | undefined;
      GtfsImport: undefined;
    }
  }
}

export const routeModule: AppModule = {
  name: 'route',
  translations: { en, ar },
  screens: [
    { name: 'Routes', role: 'dispatcher', component: RoutesScreen },
    { name: 'RouteEditor', role: 'dispatcher', component: RouteEditorScreen },
    { name: 'GtfsImport', role: 'dispatcher', component: GtfsImportScreen },
  ],
};
