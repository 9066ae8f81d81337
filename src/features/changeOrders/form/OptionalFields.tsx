import type { ReactNode } from 'react';
import { type FieldErrors, useWatch } from 'react-hook-form';
import { FormChoiceField, FormTextField } from '../../../common/forms/FormFields';
import { TaxFields } from '../../../common/tax/TaxFields';
import type { TaxBase } from '../../../common/tax/taxInput';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/sessionSlice';
import { listOptions } from '../../../ui/ChoiceGroup';
import { CollapsibleSection } from '../../../ui/CollapsibleSection';
import { useTranslator } from '../../../ui/LocaleContext';
import type { ChangeOrderFormInput, ScheduleDirection } from './changeOrderFormInput';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

const KIND_LABELS: Record<ChangeOrderFormInput['kind'], Message> = {
  charge: defineMessage('Charge'),
  credit: defineMessage('Credit'),
};
const SCHEDULE_LABELS: Record<ScheduleDirection, Message> = {
  none: defineMessage('No change'),
  later: defineMessage('[schedule] Later'),
  earlier: defineMessage('[schedule] Earlier'),
};
/** The collapsed section states the tax, because it is prefilled. */
const SUMMARIES: Record<TaxBase, Message<'rate'>> = {
  none: defineMessage('No tax · Credit, schedule and payments'),
  materials: defineMessage('{rate}% tax on materials · Credit, schedule and payments'),
  all: defineMessage('{rate}% tax on everything · Credit, schedule and payments'),
};

interface OptionalFieldsProps extends ChangeOrderFieldsProps {
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

/** Whether `input` has a term that the collapsed section would hide. */
export function hasOptionalTerms(input: ChangeOrderFormInput): boolean {
  return (
    input.kind === 'credit' || input.scheduleDirection !== 'none' || input.paymentChange !== ''
  );
}

export function hasOptionalFieldError(errors: FieldErrors<ChangeOrderFormInput>): boolean {
  return [errors.taxRatePct, errors.scheduleDays, errors.paymentChange].some(Boolean);
}

export function OptionalFields({
  form: { control },
  ...sectionProps
}: OptionalFieldsProps): ReactNode {
  const t = useTranslator();
  const { defaultTax } = useAppSelector(selectSettings);
  const [taxBase, taxRatePct, scheduleDirection] = useWatch({
    control,
    name: ['taxBase', 'taxRatePct', 'scheduleDirection'],
  });
  const summary = t(SUMMARIES[taxBase], { rate: taxRatePct.replace('%', '').trim() || '0' });
  return (
    <CollapsibleSection title={t('More options')} summary={summary} {...sectionProps}>
      <TaxFields
        control={control}
        baseName="taxBase"
        rateName="taxRatePct"
        label={t('Tax')}
        hint={
          defaultTax
            ? t(
                'The rate is remembered for this job: use 0 for an exempt client. Settings has your usual tax.',
              )
            : t('Remembered for your next change order.')
        }
      />
      <FormChoiceField
        control={control}
        name="kind"
        label={t('Charge or credit')}
        hint={t('A credit lowers the price of the job.')}
        options={listOptions(KIND_LABELS, t)}
      />
      <FormChoiceField
        control={control}
        name="scheduleDirection"
        label={t('Completion date')}
        options={listOptions(SCHEDULE_LABELS, t)}
      />
      {scheduleDirection !== 'none' && (
        <FormTextField
          control={control}
          name="scheduleDays"
          label={scheduleDirection === 'later' ? t('Days later') : t('Days earlier')}
          content="integer"
        />
      )}
      <FormTextField
        control={control}
        name="paymentChange"
        label={t('Effect on payments')}
        hint={t('For example, Due with the final payment. Leave it empty for no change.')}
        content="sentence"
        isLast
      />
    </CollapsibleSection>
  );
}
