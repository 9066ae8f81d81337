import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/sessionSlice';
import { FormScreen } from '../forms/FormScreen';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useLocale } from '../locale/localeHooks';
import { getJobUrl } from '../navigation/routes';
import { JobFields } from './JobFields';
import { createEmptyJobInput, createJobSchema } from './jobSchema';
import { createJob } from './jobThunks';

export function NewJobScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { currency, trade } = useAppSelector(selectProfile);
  const locale = useLocale();
  const form = useSchemaForm(createJobSchema(currency, locale), createEmptyJobInput(trade));
  return (
    <FormScreen
      title="New Job"
      form={form}
      onSave={(details) => dispatch(createJob(details))}
      onSaved={(job) => router.replace(getJobUrl(job.id))}
    >
      <JobFields control={form.control} currencyCode={currency} isNewJob />
    </FormScreen>
  );
}
