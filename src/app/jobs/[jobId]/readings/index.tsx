export { ReadingLogScreen as default } from '../../../../features/readings/ReadingLogScreen';
