export { AdminScreen as default } from '../../../src/features/admin/AdminScreen';
