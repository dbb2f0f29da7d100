export { CreateWorkspaceScreen as default } from '../../src/features/accounts/CreateWorkspaceScreen';
