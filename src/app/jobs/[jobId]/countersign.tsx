export { CountersignScreen as default } from '../../../features/changeOrders/signing/CountersignScreen';
