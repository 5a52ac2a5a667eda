export { duesModule } from './dues.module';
