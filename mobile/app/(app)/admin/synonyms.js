export { SynonymsScreen as default } from '../../../src/features/search/SynonymsScreen';
