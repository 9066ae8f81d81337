export { PermissionsScreen as default } from '../features/setup/PermissionsScreen';
