export { DirectionCard } from './components/direction-card.component';
export { GuidanceCard } from './components/guidance-card.component';
export { LocationOffBanner } from './components/location-off-banner.component';
export { guidanceModule } from './guidance.module';
export { useDirection } from './hooks/direction.hook';
export { useLocationAccess } from './hooks/location-access.hook';
export { useIsBusMoving } from './hooks/motion.hook';
export { isBusMoving } from './services/motion.service';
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
