export { PaperSignatureScreen as default } from '../../../features/changeOrders/remote/PaperSignatureScreen';
