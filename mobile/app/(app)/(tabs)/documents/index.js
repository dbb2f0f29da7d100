export { DocumentsScreen as default } from '../../../../src/features/documents/DocumentsScreen';
