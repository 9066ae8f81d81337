import type { ReactNode } from 'react';

import { FormScreen } from '../../common/forms/FormScreen';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAppDispatch } from '../../store/hooks';
import { updateJob } from '../../store/jobThunks';
import { useLocale } from '../../ui/LocaleContext';
import { JobFields } from './JobFields';
import { convertJobToInput, createJobSchema } from './jobSchema';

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
