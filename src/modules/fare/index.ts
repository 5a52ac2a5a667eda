export { fareModule } from './fare.module';
export { AddFareSheet } from './components/add-fare/add-fare-sheet.component';
export { FARE_METHODS, METHOD_APPEARANCES } from './fare.constant';
export type { FareView } from './fare.interface';
export { useShiftFares } from './hooks/shift-fares.hook';
export { summarizeFares } from './utils/fares.util';
