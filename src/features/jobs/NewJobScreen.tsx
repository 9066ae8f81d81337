import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '../../common/forms/FormScreen';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { getJobUrl } from '../../common/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createJob } from '../../store/jobThunks';
import { selectProfile } from '../../store/sessionSlice';
import { useLocale } from '../../ui/LocaleContext';
import { JobFields } from './JobFields';
import { createEmptyJobInput, createJobSchema } from './jobSchema';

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
