export { GroupScreen as default } from '../../../../src/features/admin/GroupScreen';
