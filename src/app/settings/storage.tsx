export { StorageScreen as default } from '../../features/backup/StorageScreen';
