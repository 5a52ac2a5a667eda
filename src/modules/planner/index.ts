export { CoverShiftButton } from './components/cover-shift-button.component';
export { ShiftActions } from './components/shift-actions.component';
export { plannerModule } from './planner.module';
