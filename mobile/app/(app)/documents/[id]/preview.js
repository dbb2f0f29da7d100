export { PreviewScreen as default } from '../../../../src/features/documents/preview/PreviewScreen';
