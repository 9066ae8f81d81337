export { SendSigningCopyScreen as default } from '../../../../../features/certificates/paper/SendSigningCopyScreen';
