export { RoleScreen as default } from '../../../../src/features/admin/RoleScreen';
