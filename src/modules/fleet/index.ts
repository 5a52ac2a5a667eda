export {
  DriverPickerSheet,
  VehiclePickerSheet,
} from './components/picker-sheets.component';
export type { Driver, Period, Vehicle } from './fleet.interface';
export { fleetModule } from './fleet.module';
