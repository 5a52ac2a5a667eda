export { RoutePickerSheet } from './components/route-picker-sheet.component';
export type { RouteSummary } from './repositories/route.repository';
export { routeModule } from './route.module';
