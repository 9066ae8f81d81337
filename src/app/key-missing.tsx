export { KeyMissingScreen as default } from '../features/launch/KeyMissingScreen';
