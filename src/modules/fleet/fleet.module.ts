import type { AppModule } from '../../shared';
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
};
