export { EditDocumentScreen as default } from '../../../../src/features/documents/detail/DocumentForm';
