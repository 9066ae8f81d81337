import { isEqual } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useAsyncValue } from '../../../common/async/useAsyncValue';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { SignatureInput } from '../../../domain/signature/signature';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import type { SignaturesByRole } from '../sealCertificate';
import { loadSignatureDraft, NO_SIGNATURES, saveSignatureDraft } from './signatureDraft';
import type { CertificateForm } from './useCertificateForm';

export interface CertificateSignatures {
  signatures: SignaturesByRole;
  hasSignature: boolean;
  /** True from a change that cleared signatures until the next one is given. */
  wereCleared: boolean;
  /** Set when their draft could not be read or written. The screen must show it. */
  errorMessage: string | null;
  addSignature: (signature: SignatureInput) => void;
}

/** Holds the signatures given for `content`, also across a restart, and clears them when it changes. */
export function useCertificateSignatures({
  form,
  content,
}: CertificateForm): CertificateSignatures {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const [initialContent] = useState(content);
  const [signatures, setSignatures] = useState(NO_SIGNATURES);
  const [signedContent, setSignedContent] = useState<CertificateContent | null>(null);
  const hasSignature = signatures !== NO_SIGNATURES;
  // Set during render, so that no frame shows a signature with content that it does not cover.
  if (hasSignature && !isEqual(content, signedContent)) setSignatures(NO_SIGNATURES);

  const load = useAsyncValue(
    useCallback(async () => {
      const draftSignatures = await dispatch(loadSignatureDraft(initialContent));
      if (!draftSignatures) return;
      setSignatures(draftSignatures);
      setSignedContent(initialContent);
    }, [dispatch, initialContent]),
  );
  const saving = useAsyncAction((newSignatures: SignaturesByRole) =>
    dispatch(saveSignatureDraft(content, newSignatures)),
  );

  function addSignature(signature: SignatureInput): void {
    const newSignatures = { ...signatures, [signature.role]: signature };
    setSignatures(newSignatures);
    setSignedContent(content);
    saving.runAction(newSignatures);
    // The default date is today's, which would clear the signature overnight.
    form.setValue('completedOn', content.completedOn);
    // An edit to the saved texts would clear it too.
    form.setValue('savedTexts', null);
  }

  const loadErrorMessage =
    load.status === 'failed'
      ? t('Earlier signatures could not be read. Go back and open this again.')
      : null;
  return {
    signatures,
    hasSignature,
    wereCleared: signedContent !== null && !hasSignature,
    errorMessage: hasSignature ? saving.errorMessage : loadErrorMessage,
    addSignature,
  };
}
