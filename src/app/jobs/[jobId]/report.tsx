export { JobReportScreen as default } from '../../../features/reports/JobReportScreen';
