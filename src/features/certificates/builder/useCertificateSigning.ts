import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import {
  type SignatureInput,
  SIGNER_ROLES,
  type SignerRole,
} from '../../../domain/signature/signature';
import type { SignaturesByRole } from '../sealCertificate';
import type { CertificateForm } from './useCertificateForm';
import { useDateCheck } from './useDateCheck';

const NO_SIGNATURES: SignaturesByRole = { contractor: null, client: null };

export interface CertificateSigning {
  signatures: SignaturesByRole;
  hasSignature: boolean;
  /** True from a change that cleared signatures until the next one is given. */
  wereCleared: boolean;
  /** The first party that has not signed. */
  nextRole: SignerRole | undefined;
  /** The party whose pad or screens are open. */
  activeRole: SignerRole | null;
  /** Render this anywhere in the contractor's screen. */
  dateDialog: ReactNode;
  /** Runs `proceed` once the form is valid and its dates are plausible or confirmed. */
  checkContent: (proceed: () => void) => void;
  startSigning: (role: SignerRole) => void;
  stopSigning: () => void;
  addSignature: (signature: SignatureInput) => void;
}

/** Holds the signatures given for `content`, and clears them when it changes. */
export function useCertificateSigning({ form, content }: CertificateForm): CertificateSigning {
  const [signatures, setSignatures] = useState(NO_SIGNATURES);
  const [signedContent, setSignedContent] = useState<CertificateContent | null>(null);
  const [activeRole, setActiveRole] = useState<SignerRole | null>(null);
  const { checkDates, dateDialog } = useDateCheck(content, (date) =>
    form.setValue('completedOn', date),
  );
  const hasSignature = signatures !== NO_SIGNATURES;
  // Set during render, so that no frame shows a signature with content that it does not cover.
  if (hasSignature && !isEqual(content, signedContent)) setSignatures(NO_SIGNATURES);

  // Any later edit clears the signatures, so signed content has always passed these checks.
  function checkContent(proceed: () => void): void {
    void form.handleSubmit(() => {
      Keyboard.dismiss();
      checkDates(proceed);
    })();
  }

  function addSignature(signature: SignatureInput): void {
    setSignatures({ ...signatures, [signature.role]: signature });
    setSignedContent(content);
  }

  return {
    signatures,
    hasSignature,
    wereCleared: signedContent !== null && !hasSignature,
    nextRole: SIGNER_ROLES.find((role) => !signatures[role]),
    activeRole,
    dateDialog,
    checkContent,
    startSigning: (role) => checkContent(() => setActiveRole(role)),
    stopSigning: () => setActiveRole(null),
    addSignature,
  };
}
