export { ReportScreen as default } from '../../../src/features/reports/ReportScreen';
