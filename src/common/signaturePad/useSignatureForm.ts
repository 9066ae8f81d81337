import type { UseFormReturn } from 'react-hook-form';
import { getConsentText } from '../../domain/signature/consentTexts';
import type { SignatureInput, SignerRole } from '../../domain/signature/signature';
import { formatStrokesPath, normalizeStrokes } from '../../domain/signature/signatureStrokes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { type AsyncAction, useAsyncAction } from '../async/useAsyncAction';
import { useSchemaForm } from '../forms/useSchemaForm';
import { createSignatureSchema, type SignatureValues } from './signatureSchema';
import { rememberSigner } from './signerThunks';

export interface SignatureFormOptions {
  role: SignerRole;
  /** The contractor's remembered name takes precedence. When both are empty, the pad asks. */
  defaultSignerName: string;
  /** When it rejects, the pad shows the error and keeps the strokes for a retry. */
  onAccept: (input: SignatureInput) => Promise<void> | void;
}

interface SignatureForm {
  form: UseFormReturn<SignatureValues>;
  consentText: string;
  acceptance: AsyncAction;
}

export function useSignatureForm({
  role,
  defaultSignerName,
  onAccept,
}: SignatureFormOptions): SignatureForm {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { clock } = useServices();
  const settings = useAppSelector(selectSettings);
  const consentText = getConsentText(role, useLocale());
  const rememberedName = role === 'contractor' ? settings.signerName : '';
  const defaultValues: SignatureValues = {
    signerName: rememberedName || defaultSignerName,
    strokes: [],
    shouldSave: false,
  };
  const form = useSchemaForm(createSignatureSchema(t), defaultValues);
  const acceptance = useAsyncAction(
    form.handleSubmit(async ({ signerName, strokes, shouldSave }) => {
      const { timeUtc: signedAtUtc, utcOffsetMinutes } = clock.getCurrentTime();
      const strokesSvg = formatStrokesPath(normalizeStrokes(strokes));
      const input = { signerName, role, strokesSvg, consentText, signedAtUtc, utcOffsetMinutes };
      if (role === 'contractor') await dispatch(rememberSigner(input, shouldSave));
      await onAccept(input);
    }),
  );
  return { form, consentText, acceptance };
}
