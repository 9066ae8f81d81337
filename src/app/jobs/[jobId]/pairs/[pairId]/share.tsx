export { CollageScreen as default } from '../../../../../features/photos/collage/CollageScreen';
