export { SharePhotosScreen as default } from '../../../features/photos/share/SharePhotosScreen';
