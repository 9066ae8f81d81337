export { SignScreen as default } from '../../../features/changeOrders/signing/SignScreen';
