export { ProcessesScreen as default } from '../../../src/features/processes/ProcessesScreen';
