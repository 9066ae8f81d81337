import { verifyCertificate, verifyQrSignature } from '../../crypto/verifyCertificate';
import { type CertificateQr, serializeQr } from '../../domain/certificate/certificateQr';
import { parseQrText } from '../../domain/certificate/parseQrText';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { AppThunk } from '../../store/createAppStore';
import { selectIndexRepair, selectUnreadableJobIds } from '../../store/jobListSlice';
import { findCertificate } from './certificateLookup';
import { findPhotoFault } from './findPhotoFault';
import type { StoredCertificate, Verification } from './Verification';

type VerificationThunk = AppThunk<Promise<Verification>>;

function compareWithStored(
  qr: CertificateQr,
  { record, certificate }: StoredCertificate,
  monitor: TaskMonitor,
): VerificationThunk {
  return async (_dispatch, _getState, { services, storage }) => {
    // The record is checked first, so that a fault in it is never reported as an altered QR.
    if (!(await verifyCertificate(services, certificate, record.signatures))) {
      return { status: 'inconclusive', reason: 'recordCorrupt', qr };
    }
    if (serializeQr(qr) !== certificate.qrText) return { status: 'altered', original: certificate };

    const photoFault = await findPhotoFault(storage.unlocked, { record, certificate }, monitor);
    if (photoFault) return { status: 'inconclusive', reason: photoFault, qr };
    return {
      status: 'matched',
      record,
      certificate,
      isSuperseded: certificate !== record.certificates.at(-1),
      isRestored: qr.publicKey !== storage.unlocked.signingKey.publicKey,
    };
  };
}

/** Classifies a validly signed QR that no job summary lists. */
function classifyUnindexedQr(qr: CertificateQr): VerificationThunk {
  return async (_dispatch, getState, { storage }) => {
    const ownKey = storage.isUnlocked ? storage.unlocked.signingKey : null;
    if (qr.publicKey === ownKey?.publicKey) {
      return (await storage.unlocked.jobs.listStaleJobIds()).length === 0
        ? { status: 'deleted', qr }
        : { status: 'inconclusive', reason: 'indexIncomplete', qr };
    }
    return {
      status: 'foreign',
      qr,
      ownKeyFingerprint: ownKey?.keyFingerprint ?? null,
      hasUnreadableJobs:
        selectIndexRepair(getState()).status === 'failed' ||
        selectUnreadableJobIds(getState()).length > 0,
    };
  };
}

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

    const lookup = await dispatch(findCertificate(qr));
    switch (lookup.status) {
      case 'found':
        return dispatch(compareWithStored(qr, lookup, monitor));
      case 'unreadable':
        return { status: 'inconclusive', reason: 'recordUnreadable', qr };
      case 'notIndexed':
        return dispatch(classifyUnindexedQr(qr));
    }
  };
}
