import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { SIGNER_ROLES, type SignerRole } from '../../../domain/signature/signature';
import type { CertificateForm } from './useCertificateForm';
import { type CertificateSignatures, useCertificateSignatures } from './useCertificateSignatures';
import { useDateCheck } from './useDateCheck';

export interface CertificateSigning extends CertificateSignatures {
  /** The first party that has not signed. */
  nextRole: SignerRole | undefined;
  /** The party whose pad or screens are open. */
  activeRole: SignerRole | null;
  /** Render this anywhere in the contractor's screen. */
  dateDialog: ReactNode;
  /** Runs `onValid` once the form is valid and its dates are plausible or confirmed. */
  checkContent: (onValid: () => void) => void;
  startSigning: (role: SignerRole) => void;
  stopSigning: () => void;
}

/** Opens each party's pad or screens, after the checks that precede any signature. */
export function useCertificateSigning(certificateForm: CertificateForm): CertificateSigning {
  const { form, content } = certificateForm;
  const signatureState = useCertificateSignatures(certificateForm);
  const [activeRole, setActiveRole] = useState<SignerRole | null>(null);
  const { checkDates, dateDialog } = useDateCheck(content, (date) =>
    form.setValue('completedOn', date),
  );

  // Any later edit clears the signatures, so signed content has always passed these checks.
  function checkContent(onValid: () => void): void {
    void form.handleSubmit(() => {
      Keyboard.dismiss();
      checkDates(onValid);
    })();
  }

  return {
    ...signatureState,
    nextRole: SIGNER_ROLES.find((role) => !signatureState.signatures[role]),
    activeRole,
    dateDialog,
    checkContent,
    startSigning: (role) => checkContent(() => setActiveRole(role)),
    stopSigning: () => setActiveRole(null),
  };
}
