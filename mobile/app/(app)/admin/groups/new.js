export { NewGroupScreen as default } from '../../../../src/features/admin/GroupScreen';
