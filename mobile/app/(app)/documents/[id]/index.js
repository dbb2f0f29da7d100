export { DocumentScreen as default } from '../../../../src/features/documents/detail/DocumentScreen';
