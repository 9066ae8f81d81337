import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { FormScreen } from '../../common/forms/FormScreen';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useLocaleInfo } from '../../common/locale/localeHooks';
import { getJobUrl } from '../../common/navigation/routes';
import { getUsualClientLanguage } from '../../domain/job/earlierClients';
import { getLanguage } from '../../domain/text/language';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { createJob } from '../../store/jobThunks';
import { selectProfile } from '../../store/sessionSlice';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { JobFields } from './JobFields';
import { convertToJobDetails, createEmptyJobInput, createJobSchema } from './jobSchema';

export function NewJobScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const summaries = useAppSelector(selectJobSummaries);
  const appLanguage = getLanguage(useLocale());
  const [emptyInput] = useState(() =>
    createEmptyJobInput(profile, getUsualClientLanguage(summaries, appLanguage)),
  );
  const form = useSchemaForm(createJobSchema(useLocaleInfo().locale), emptyInput);

  return (
    <FormScreen
      title={t('New Job')}
      form={form}
      onSave={(output) => dispatch(createJob(convertToJobDetails(output)))}
      onSaved={(job) => router.replace(getJobUrl(job.id))}
    >
      <JobFields form={form} isNewJob />
    </FormScreen>
  );
}
