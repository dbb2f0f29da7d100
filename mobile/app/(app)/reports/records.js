export { RecordsScreen as default } from '../../../src/features/reports/records/RecordsScreen';
