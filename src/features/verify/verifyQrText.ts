import { verifyQrSignature } from '../../crypto/verifyCertificate';
import type { Certificate } from '../../domain/certificate/certificate';
import { parseQrText } from '../../domain/certificate/parseQrText';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { findCertificate } from './certificateLookup';
import { type VerificationThunk, verifyClaim } from './verifyClaim';

/** Checks the text of a scanned QR. It writes nothing, and also works before Setup. */
export function verifyQrText(text: string, monitor: TaskMonitor = {}): VerificationThunk {
  return async (dispatch, _getState, { services }) => {
    const parsedQr = parseQrText(text);
    if (parsedQr.status === 'unrelated') return { status: 'unrelated' };
    if (parsedQr.status === 'malformed') return { status: 'altered', original: null };
    if (parsedQr.status === 'newerFormat') {
      // No certificate that this release can read has a newer format.
      const { status } = await dispatch(findCertificate({ certId: parsedQr.certId }));
      return status === 'found' ? { status: 'altered', original: null } : { status: 'newerFormat' };
    }

    const { qr } = parsedQr;
    if (!(await verifyQrSignature(services, qr))) return { status: 'altered', original: null };

    const isIssuedWith = ({ qrText }: Certificate): boolean => qrText === text;
    return dispatch(verifyClaim({ ...qr, claim: { qr }, isIssuedWith }, monitor));
  };
}
