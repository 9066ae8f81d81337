export { CertificateTab as default } from '../../../../features/certificates/tab/CertificateTab';
