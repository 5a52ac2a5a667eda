export { ShiftActions } from './components/shift-actions.component';
export { plannerModule } from './planner.module';
