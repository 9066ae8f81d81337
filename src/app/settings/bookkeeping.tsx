export { BookkeepingScreen as default } from '../../features/bookkeeping/BookkeepingScreen';
