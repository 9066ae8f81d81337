export { CertificateBuilderScreen as default } from '../../../features/certificates/builder/CertificateBuilderScreen';
