export { guidanceModule } from './guidance.module';
export { useIsBusMoving } from './hooks/motion.hook';
export { getLastFix, isBusMoving } from './services/motion.service';
export * from './store/guidance.selector';
export { guidanceReducer } from './store/guidance.slice';
export {
  tripProgressActions,
  tripProgressReducer,
} from './store/trip-progress.slice';
export * from './utils/estimate.util';
export { isOffLine } from './utils/progress.util';
export {
  getCoordinateAt,
  getHeadingAt,
  sliceRouteLine,
  type RouteLine,
} from './utils/route-line.util';
export * from './utils/trip-route.util';
