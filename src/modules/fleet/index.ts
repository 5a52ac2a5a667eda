export { DriverPickerSheet } from './components/driver-picker-sheet.component';
export { VehiclePickerSheet } from './components/vehicle-picker-sheet.component';
export type { Driver, Period, Vehicle } from './fleet.interface';
export { fleetModule } from './fleet.module';
