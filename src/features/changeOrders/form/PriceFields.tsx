import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../../common/forms/FormFields';
import { createHourlyRateSchema, formatMoneyInput } from '../../../common/forms/numberSchemas';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import {
  findDefaultRateMinor,
  findInitialRateMinor,
} from '../../../domain/changeOrder/changeOrderDefaults';
import { MINUTES_PER_HOUR } from '../../../domain/money/quantity';
import { parseHours } from '../../../domain/text/parseHours';
import type { ParsedNumber } from '../../../domain/text/parseNumber';
import type { Translator } from '../../../domain/text/translation';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/sessionSlice';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { FieldCell } from './FieldCell';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

const MIN_FIELD_WIDTH = 130;

/** Spells out a fraction of an hour, because "1.30" is easily meant as 1:30. */
function formatDurationHint(parsedHours: ParsedNumber, t: Translator): string | undefined {
  if (parsedHours.status !== 'valid') return undefined;
  const totalMinutes = Math.round(parsedHours.value * MINUTES_PER_HOUR);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return minutes > 0 ? t('{hours} h {minutes} min', { hours, minutes }) : undefined;
}

/** Has a colon button, because a decimal keypad has no colon. */
function HoursField({ form }: ChangeOrderFieldsProps): ReactNode {
  const t = useTranslator();
  const { locale } = useLocaleInfo();
  const text = useWatch({ control: form.control, name: 'laborHours' });

  function appendColon(): void {
    if (/^\d*$/.test(text.trim())) form.setValue('laborHours', `${text.trim() || '0'}:`);
    form.setFocus('laborHours');
  }

  return (
    <FormTextField
      control={form.control}
      name="laborHours"
      label={t('Labor hours')}
      hint={formatDurationHint(parseHours(text, locale), t)}
      content="decimal"
      accessory={
        <Button
          variant="tertiary"
          label={t(':min')}
          accessibilityLabel={t('Add minutes')}
          onPress={appendColon}
        />
      }
    />
  );
}

/** Shown while the rate differs from the default, as the rate of a running job or a suggestion can. */
function DefaultRateNotice({ form }: ChangeOrderFieldsProps): ReactNode {
  const t = useTranslator();
  const { locale } = useLocaleInfo();
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const formatAmount = useAmountFormatter();
  const rateText = useWatch({ control: form.control, name: 'hourlyRate' });
  const { currency } = record.job;
  const defaultRateMinor = findDefaultRateMinor(record.job, profile);
  const schema = createHourlyRateSchema(currency, locale).required();
  const rateMinor = schema.isValidSync(rateText) ? schema.cast(rateText) : null;

  if (defaultRateMinor === null || rateMinor === null || rateMinor === defaultRateMinor) {
    return null;
  }
  const amount = formatAmount(defaultRateMinor);
  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {rateMinor === findInitialRateMinor(record, profile)
            ? t('This job keeps its own rate. Your default is {amount}.', { amount })
            : t('Your default rate is {amount}.', { amount })}
        </Text>
      </Column>
      <Button
        variant="tertiary"
        label={t('Use default')}
        onPress={() =>
          form.setValue('hourlyRate', formatMoneyInput(defaultRateMinor, currency, locale))
        }
      />
    </Row>
  );
}

export function PriceFields({ form }: ChangeOrderFieldsProps): ReactNode {
  const t = useTranslator();
  const { currency } = useJobRecord().job;
  return (
    <>
      <FormTextField
        control={form.control}
        name="flatPrice"
        label={t('Flat price ({currency})', { currency })}
        hint={t('Or use hours and materials. All three add up.')}
        content="decimal"
      />
      <Row canWrap gap="md">
        <FieldCell minWidth={MIN_FIELD_WIDTH}>
          <HoursField form={form} />
        </FieldCell>
        <FieldCell minWidth={MIN_FIELD_WIDTH}>
          <FormTextField
            control={form.control}
            name="hourlyRate"
            label={t('Hourly rate ({currency})', { currency })}
            content="decimal"
          />
        </FieldCell>
      </Row>
      <DefaultRateNotice form={form} />
    </>
  );
}
