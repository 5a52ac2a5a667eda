export { reportModule } from './report.module';
