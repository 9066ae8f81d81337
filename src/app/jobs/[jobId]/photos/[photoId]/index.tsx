export { PhotoScreen as default } from '../../../../../features/photos/viewer/PhotoScreen';
