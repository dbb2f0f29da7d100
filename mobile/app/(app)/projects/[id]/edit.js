export { EditProjectScreen as default } from '../../../../src/features/projects/ProjectForm';
