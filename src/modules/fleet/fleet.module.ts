import type { AppModule } from '../../shared';
import { DriverEditorScreen } from './screens/driver-editor/driver-editor.screen';
import { DriversScreen } from './screens/drivers/drivers.screen';
import { VehicleEditorScreen } from './screens/vehicle-editor/vehicle-editor.screen';
import { VehiclesScreen } from './screens/vehicles/vehicles.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      fleet: typeof en;
    }
    interface ScreenParams {
      Vehicles: undefined;
      VehicleEditor: { vehicleId?: string } | undefined;
      Drivers: undefined;
      DriverEditor: { driverId?: string } | undefined;
    }
  }
}

export const fleetModule: AppModule = {
  name: 'fleet',
  translations: { en, ar },
  screens: [
    { name: 'Vehicles', role: 'dispatcher', component: VehiclesScreen },
    {
      name: 'VehicleEditor',
      role: 'dispatcher',
      component: VehicleEditorScreen,
    },
    { name: 'Drivers', role: 'dispatcher', component: DriversScreen },
    { name: 'DriverEditor', role: 'dispatcher', component: DriverEditorScreen },
  ],
};
