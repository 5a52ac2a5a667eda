export { ActiveShiftActions } from './components/active-shift-actions.component';
export { plannerModule } from './planner.module';
