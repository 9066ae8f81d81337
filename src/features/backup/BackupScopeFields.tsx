import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { DateField } from '../../common/forms/DateField';
import { FormChoiceField } from '../../common/forms/FormFields';
import { isInDateRange } from '../../domain/backup/backupCoverage';
import { formatCount } from '../../domain/text/countText';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { listOptions } from '../../ui/ChoiceGroup';
import { type BackupInput, SCOPE_LABELS } from './backupSchema';

const SCOPE_OPTIONS = listOptions(SCOPE_LABELS);

interface BackupFieldsProps {
  control: Control<BackupInput, unknown, BackupInput>;
}

function DateRangeFields({ control }: BackupFieldsProps): ReactNode {
  const { clock } = useServices();
  const summaries = useAppSelector(selectJobSummaries);
  const from = useController({ control, name: 'fromDate', rules: { deps: 'toDate' } });
  const to = useController({ control, name: 'toDate' });
  const range = { fromDate: from.field.value, toDate: to.field.value };
  const includedJobCount = summaries.filter(({ updatedAtMs }) =>
    isInDateRange(updatedAtMs, range, clock.getUtcOffsetMinutes(updatedAtMs)),
  ).length;
  return (
    <>
      <DateField label="Last changed from" value={range.fromDate} onChange={from.field.onChange} />
      <DateField
        label="Last changed until"
        hint={`Includes ${includedJobCount} of ${formatCount(summaries.length, 'job')}.`}
        errorMessage={to.fieldState.error?.message}
        value={range.toDate}
        onChange={to.field.onChange}
      />
    </>
  );
}

export function BackupScopeFields({ control }: BackupFieldsProps): ReactNode {
  const scope = useWatch({ control, name: 'scope' });
  return (
    <>
      <FormChoiceField
        control={control}
        name="scope"
        label="Jobs to back up"
        options={SCOPE_OPTIONS}
      />
      {scope === 'range' && <DateRangeFields control={control} />}
    </>
  );
}
