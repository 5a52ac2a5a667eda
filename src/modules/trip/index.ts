export { tripModule } from './trip.module';
