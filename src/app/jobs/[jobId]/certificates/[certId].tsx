export { IssuedCertificateScreen as default } from '../../../../features/certificates/IssuedCertificateScreen';
