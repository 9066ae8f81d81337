import { verifyCertificate } from '../../crypto/verifyCertificate';
import type { Certificate } from '../../domain/certificate/certificate';
import { isSuperseded } from '../../domain/certificate/certificateVersions';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { AppThunk } from '../../store/createAppStore';
import { selectIndexRepair, selectUnreadableJobIds } from '../../store/jobListSlice';
import { findCertificate } from './certificateLookup';
import { findFileFault } from './findFileFault';
import type { SignedClaim, StoredCertificate, Verification } from './Verification';

export type VerificationThunk = AppThunk<Promise<Verification>>;

/** A validly signed QR or PDF that names an issued certificate. */
interface CertificateClaim {
  claim: SignedClaim;
  certId: string;
  payloadHash: string;
  publicKey: string;
  /** Whether the QR or PDF is exactly one that was issued with `certificate`. */
  isIssuedWith: (certificate: Certificate) => boolean;
}

function compareWithStored(
  { claim, publicKey, isIssuedWith }: CertificateClaim,
  { record, certificate }: StoredCertificate,
  monitor: TaskMonitor,
): VerificationThunk {
  return async (_dispatch, _getState, { services, storage }) => {
    // The record is checked first, so that a fault in it is never reported as an altered copy.
    if (!(await verifyCertificate(services, certificate, record.signatures))) {
      return { status: 'inconclusive', reason: 'recordCorrupt', ...claim };
    }
    if (!isIssuedWith(certificate)) return { status: 'altered', original: certificate };

    const fileFault = await findFileFault(storage.unlocked, { record, certificate }, monitor);
    if (fileFault) return { status: 'inconclusive', reason: fileFault, ...claim };
    return {
      status: 'matched',
      record,
      certificate,
      isSuperseded: isSuperseded(record, certificate),
      isRestored: publicKey !== storage.unlocked.signingKey.publicKey,
    };
  };
}

function classifyUnindexedClaim({ claim, publicKey }: CertificateClaim): VerificationThunk {
  return async (_dispatch, getState, { storage }) => {
    const ownKey = storage.isUnlocked ? storage.unlocked.signingKey : null;
    if (publicKey === ownKey?.publicKey) {
      return (await storage.unlocked.jobs.listStaleJobIds()).length === 0
        ? { status: 'deleted', ...claim }
        : { status: 'inconclusive', reason: 'indexIncomplete', ...claim };
    }
    return {
      status: 'foreign',
      ...claim,
      ownKeyFingerprint: ownKey?.keyFingerprint ?? null,
      hasUnreadableJobs:
        selectIndexRepair(getState()).status === 'failed' ||
        selectUnreadableJobIds(getState()).length > 0,
    };
  };
}

/** Looks up the certificate that a QR or PDF names, and compares the two. */
export function verifyClaim(
  certificateClaim: CertificateClaim,
  monitor: TaskMonitor,
): VerificationThunk {
  return async (dispatch) => {
    const lookup = await dispatch(findCertificate(certificateClaim));
    switch (lookup.status) {
      case 'found':
        return dispatch(compareWithStored(certificateClaim, lookup, monitor));
      case 'unreadable':
        return { status: 'inconclusive', reason: 'recordUnreadable', ...certificateClaim.claim };
      case 'notIndexed':
        return dispatch(classifyUnindexedClaim(certificateClaim));
    }
  };
}
