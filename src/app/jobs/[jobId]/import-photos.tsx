export { ImportPhotosScreen as default } from '../../../features/photos/import/ImportPhotosScreen';
