export { fareModule } from './fare.module';
