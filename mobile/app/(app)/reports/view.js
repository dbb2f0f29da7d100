export { NestedReportScreen as default } from '../../../src/features/reports/ReportScreen';
