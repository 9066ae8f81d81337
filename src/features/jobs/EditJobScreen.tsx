import type { ReactNode } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { FormScreen } from '../forms/FormScreen';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useLocale } from '../locale/localeHooks';
import { JobFields } from './JobFields';
import { useJobRecord } from './JobRecordContext';
import { convertJobToInput, createJobSchema } from './jobSchema';
import { updateJob } from './jobThunks';

export function EditJobScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const locale = useLocale();
  const form = useSchemaForm(createJobSchema(job.currency, locale), convertJobToInput(job, locale));
  return (
    <FormScreen
      title="Edit job"
      form={form}
      onSave={(details) => dispatch(updateJob(job.id, details))}
    >
      <JobFields control={form.control} currencyCode={job.currency} />
    </FormScreen>
  );
}
