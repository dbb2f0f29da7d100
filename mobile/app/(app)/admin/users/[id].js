export { UserScreen as default } from '../../../../src/features/admin/UserScreen';
