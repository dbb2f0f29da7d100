export { ProcessScreen as default } from '../../../src/features/processes/ProcessForm';
