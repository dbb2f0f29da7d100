export { NewDocumentScreen as default } from '../../../src/features/documents/detail/DocumentForm';
