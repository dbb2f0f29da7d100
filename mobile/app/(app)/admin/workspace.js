export { WorkspaceScreen as default } from '../../../src/features/admin/WorkspaceScreen';
