export { CountersignScreen as default } from '../../../features/signing/CountersignScreen';
