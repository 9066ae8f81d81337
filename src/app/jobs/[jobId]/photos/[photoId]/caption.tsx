export { CaptionScreen as default } from '../../../../../features/photos/viewer/CaptionScreen';
