export { NewProjectScreen as default } from '../../../src/features/projects/ProjectForm';
