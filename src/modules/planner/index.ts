export { plannerModule } from './planner.module';
