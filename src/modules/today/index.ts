export { todayModule } from './today.module';
