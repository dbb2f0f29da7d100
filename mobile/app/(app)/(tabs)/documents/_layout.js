export { DocumentsLayout as default } from '../../../../src/features/documents/DocumentsLayout';
