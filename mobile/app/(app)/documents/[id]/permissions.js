export { DocumentPermissionsScreen as default } from '../../../../src/features/documents/permissions/PermissionsScreen';
