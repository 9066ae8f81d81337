import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { SignatureInput, SignerRole } from '../../../domain/signature/signature';

export type SignaturesByRole = Record<SignerRole, SignatureInput | null>;

const NO_SIGNATURES: SignaturesByRole = { contractor: null, client: null };

interface CertificateSignatures {
  signatures: SignaturesByRole;
  hasSignature: boolean;
  /** True from a change that cleared signatures until the next one is given. */
  wereCleared: boolean;
  addSignature: (signature: SignatureInput) => void;
}

/** Holds the signatures given for `content`, and clears them when it changes. */
export function useCertificateSignatures(content: CertificateContent): CertificateSignatures {
  const [signatures, setSignatures] = useState(NO_SIGNATURES);
  const [signedContent, setSignedContent] = useState<CertificateContent | null>(null);
  const hasSignature = signatures !== NO_SIGNATURES;

  // Set during render, so that no frame shows a signature with content that it does not cover.
  if (hasSignature && !isEqual(content, signedContent)) setSignatures(NO_SIGNATURES);

  function addSignature(signature: SignatureInput): void {
    setSignatures({ ...signatures, [signature.role]: signature });
    setSignedContent(content);
  }

  const wereCleared = signedContent !== null && !hasSignature;
  return { signatures, hasSignature, wereCleared, addSignature };
}
