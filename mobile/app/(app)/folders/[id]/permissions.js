export { FolderPermissionsScreen as default } from '../../../../src/features/documents/permissions/PermissionsScreen';
