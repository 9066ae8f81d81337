import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useDisplayFormat, useLocaleInfo } from '../../common/locale/localeHooks';
import { useAppDispatch } from '../../store/hooks';
import { useTranslator } from '../../ui/LocaleContext';
import { DewPointPanel } from './DewPointPanel';
import { createReadingSchema } from './readingSchema';
import { saveReading } from './readingThunks';
import { TemperatureField } from './TemperatureField';

export function NewReadingScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const { tempUnit } = useDisplayFormat();
  const { locale } = useLocaleInfo();
  const schema = createReadingSchema(tempUnit, locale);
  const form = useSchemaForm(schema, { ambientC: '', rhPct: '', surfaceC: '', label: '' });
  const unlabelledInput = { ...useWatch({ control: form.control }), label: '' };
  const measurements = schema.isValidSync(unlabelledInput) ? schema.cast(unlabelledInput) : null;

  return (
    <FormScreen
      title={t('New reading')}
      form={form}
      saveLabel={t('Save reading')}
      onSave={({ label, ...values }) => dispatch(saveReading(job.id, values, label))}
    >
      <TemperatureField form={form} name="ambientC" label={t('Air temperature')} />
      <FormTextField
        control={form.control}
        name="rhPct"
        label={t('Relative humidity (%)')}
        content="decimal"
      />
      <TemperatureField form={form} name="surfaceC" label={t('Surface temperature')} />
      <DewPointPanel measurements={measurements} tempUnit={tempUnit} />
      <FormTextField
        control={form.control}
        name="label"
        label={t('Label (optional)')}
        hint={t('For example, Primer or Topcoat.')}
        content="sentence"
        isLast
      />
    </FormScreen>
  );
}
