export { NewRoleScreen as default } from '../../../../src/features/admin/RoleScreen';
