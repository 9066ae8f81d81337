export { NewReadingScreen as default } from '../../../../features/readings/NewReadingScreen';
