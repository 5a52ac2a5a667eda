export { shiftModule } from './shift.module';
