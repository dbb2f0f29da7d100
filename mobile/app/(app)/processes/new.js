export { NewProcessScreen as default } from '../../../src/features/processes/ProcessForm';
