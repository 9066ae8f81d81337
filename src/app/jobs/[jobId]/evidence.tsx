export { EvidenceScreen as default } from '../../../features/evidence/EvidenceScreen';
