export { AppLockSettingsScreen as default } from '../../features/lock/AppLockSettingsScreen';
