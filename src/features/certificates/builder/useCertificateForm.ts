import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { array, boolean, mixed, object, type ObjectSchema, string } from 'yup';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent, CertificateKind } from '../../../domain/certificate/certificate';
import {
  type CertificateChoices,
  type CertificateDraft,
  getInitialChoices,
  resolveChoices,
  type SavedTexts,
} from '../../../domain/certificate/certificateChoices';
import { buildCertificateContent } from '../../../domain/certificate/certificateContent';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectSettings } from '../../../store/sessionSlice';

const idsSchema = array(string().defined()).defined();

const choicesSchema: ObjectSchema<CertificateChoices> = object({
  pairId: string().defined(),
  furtherPairIds: idsSchema,
  signOffPhotoIds: idsSchema,
  completedOn: string().defined(),
  jobCompletedOn: string().nullable().defined(),
  savedTexts: mixed<SavedTexts>().nullable().defined(),
  workSummary: createTextSchema(MAX_TEXT_LENGTHS.workSummary),
  warranty: createTextSchema(MAX_TEXT_LENGTHS.warranty),
  outstandingItems: createTextSchema(MAX_TEXT_LENGTHS.outstandingItems),
  terms: createTextSchema(MAX_TEXT_LENGTHS.terms),
  paymentInstructions: createTextSchema(MAX_TEXT_LENGTHS.paymentInstructions),
  hasReadingsLog: boolean().defined(),
  hasBalance: boolean().defined(),
});

export type ChoicesForm = UseFormReturn<CertificateChoices, unknown, CertificateChoices>;

export interface CertificateForm {
  form: ChoicesForm;
  choices: CertificateChoices;
  /** What the job and `choices` would print. */
  content: CertificateContent;
  isEdited: boolean;
}

export function useCertificateForm(
  kind: CertificateKind,
  draft: CertificateDraft | null,
): CertificateForm {
  const record = useJobRecord();
  const settings = useAppSelector(selectSettings);
  const { profile } = settings;
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const { clock } = useServices();
  // Read once, so that midnight does not change the content between the two signatures.
  const [today] = useState(() => getToday(clock));
  const [initialChoices] = useState(() => getInitialChoices(record, settings, draft));
  const form = useSchemaForm(choicesSchema, initialChoices);
  const values = useWatch({ control: form.control });

  return useMemo(() => {
    const choices = choicesSchema.cast(values);
    const options = resolveChoices(record, choices, kind, today);
    const content = buildCertificateContent(record, options, profile, keyFingerprint);
    return { form, choices, content, isEdited: !isEqual(values, initialChoices) };
  }, [form, values, initialChoices, record, kind, today, profile, keyFingerprint]);
}
