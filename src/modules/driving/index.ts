export { drivingModule } from './driving.module';
