export { RoutePickerSheet } from './components/route-picker-sheet.component';
export {
  buildRouteQuery,
  type RouteSummary,
} from './repositories/route.repository';
export { routeModule } from './route.module';
