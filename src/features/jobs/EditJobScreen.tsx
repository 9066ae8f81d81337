import type { ReactNode } from 'react';

import { FormScreen } from '../../common/forms/FormScreen';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../common/locale/localeHooks';
import { canChangeCurrency } from '../../domain/job/jobCurrency';
import { useAppDispatch } from '../../store/hooks';
import { updateJob } from '../../store/jobThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { JobFields } from './JobFields';
import { convertJobToInput, convertToJobDetails, createJobSchema } from './jobSchema';

export function EditJobScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const record = useJobRecord();
  const { locale } = useLocaleInfo();
  const form = useSchemaForm(createJobSchema(locale), convertJobToInput(record.job, locale));

  return (
    <FormScreen
      title={t('Edit job')}
      form={form}
      onSave={(output) => dispatch(updateJob(record.job.id, convertToJobDetails(output)))}
    >
      <JobFields form={form} isCurrencyEditable={canChangeCurrency(record)} />
    </FormScreen>
  );
}
