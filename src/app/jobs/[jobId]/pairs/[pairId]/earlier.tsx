export { EarlierAftersScreen as default } from '../../../../../features/photos/list/EarlierAftersScreen';
