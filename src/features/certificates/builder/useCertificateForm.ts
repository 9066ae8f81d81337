import { useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { object, type ObjectSchema, string } from 'yup';

import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import {
  type CertificateChoices,
  findCompletePair,
  getInitialChoices,
} from '../../../domain/certificate/certificateChoices';
import { buildCertificateContent } from '../../../domain/certificate/certificateContent';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';

const choicesSchema: ObjectSchema<CertificateChoices> = object({
  pairId: string().defined(),
  completedOn: string().defined(),
  workSummary: createTextSchema(MAX_TEXT_LENGTHS.workSummary),
  warranty: createTextSchema(MAX_TEXT_LENGTHS.warranty),
  outstandingItems: createTextSchema(MAX_TEXT_LENGTHS.outstandingItems),
});

export interface CertificateForm {
  form: UseFormReturn<CertificateChoices, unknown, CertificateChoices>;
  pair: CompletePhotoPair;
  /** What the job and the form's current values would print. */
  content: CertificateContent;
}

/** `firstPair` applies until another is chosen, and again when the chosen one has been deleted. */
export function useCertificateForm(
  draft: CertificateChoices | null,
  firstPair: CompletePhotoPair,
): CertificateForm {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const { clock } = useServices();
  // Read once, so that midnight does not change the content between the two signatures.
  const [today] = useState(() => getToday(clock));
  const form = useSchemaForm(choicesSchema, draft ?? getInitialChoices(record));
  const values = useWatch({ control: form.control });

  return useMemo(() => {
    const { pairId, completedOn, ...texts } = choicesSchema.cast(values);
    const pair = findCompletePair(record, pairId) ?? firstPair;
    const options = { pair, texts, completedOn: completedOn || (record.job.completedOn ?? today) };
    return {
      form,
      pair,
      content: buildCertificateContent(record, options, profile, keyFingerprint),
    };
  }, [form, values, record, firstPair, today, profile, keyFingerprint]);
}
