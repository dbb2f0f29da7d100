export { ProjectScreen as default } from '../../../../src/features/projects/ProjectScreen';
