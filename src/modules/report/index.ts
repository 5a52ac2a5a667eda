export { reportModule } from './report.module';
export { useOpenReportCount } from './hooks/open-report-count.hook';
