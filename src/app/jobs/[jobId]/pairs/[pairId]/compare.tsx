export { CompareScreen as default } from '../../../../../features/photos/compare/CompareScreen';
