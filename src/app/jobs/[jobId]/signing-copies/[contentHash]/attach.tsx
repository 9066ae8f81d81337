export { AttachSignedCopyScreen as default } from '../../../../../features/certificates/paper/AttachSignedCopyScreen';
