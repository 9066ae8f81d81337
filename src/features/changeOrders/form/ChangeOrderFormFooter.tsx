import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import { findDefaultRateMinor } from '../../../domain/changeOrder/changeOrderDefaults';
import { formatTotalLimitMessage } from '../../../domain/changeOrder/changeOrderLimits';
import { type AmountRow, buildPriceTable } from '../../../domain/changeOrder/changeOrderText';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/sessionSlice';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { calculateLiveCosts, type LiveCosts } from './liveCosts';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

interface ChangeOrderFormFooterProps extends ChangeOrderFieldsProps {
  isSaving: boolean;
  onSaveAsPending: () => void;
  onGetSignature: () => void;
}

/** Points out what may be scrolled out of sight: the tax or its absence, and an unusual rate. */
function useTotalRow(liveCosts: LiveCosts): AmountRow {
  const t = useTranslator();
  const locale = useLocale();
  const { job } = useJobRecord();
  const { profile, defaultTax } = useAppSelector(selectSettings);
  const formatAmount = useAmountFormatter();
  if (liveCosts.status !== 'valid') return { label: t('Total'), amount: '—' };

  const { terms, costs } = liveCosts;
  const { totalRow } = buildPriceTable({ terms, costs, currency: job.currency }, locale);
  const isTaxExpected = costs.totalMinor !== 0 && (terms.tax ?? defaultTax) !== null;
  const defaultRateMinor = findDefaultRateMinor(job, profile) ?? terms.rateMinor;
  const details = compact([
    costs.taxMinor === 0
      ? isTaxExpected && t('Includes no tax')
      : t('Includes {amount} tax', { amount: formatAmount(costs.taxMinor) }),
    terms.laborHours > 0 &&
      terms.rateMinor !== defaultRateMinor &&
      t('Labor at {rate}, not your default {defaultRate}', {
        rate: formatAmount(terms.rateMinor),
        defaultRate: formatAmount(defaultRateMinor),
      }),
  ]);
  return details.length > 0 ? { ...totalRow, detail: details.join(' · ') } : totalRow;
}

/** The live total and the two ways to save. It shrinks to one row while the keyboard is visible. */
export function ChangeOrderFormFooter({
  form: { control },
  isSaving,
  onSaveAsPending,
  onGetSignature,
}: ChangeOrderFormFooterProps): ReactNode {
  const t = useTranslator();
  const { currency } = useJobRecord().job;
  const { locale } = useLocaleInfo();
  const liveCosts = useWatch({
    control,
    compute: (input) => calculateLiveCosts(input, currency, locale),
  });
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isTooLarge = liveCosts.status === 'tooLarge';
  const totalRow = useTotalRow(liveCosts);
  const signatureButton = (
    <Button
      variant="primary"
      label={t('Get signature')}
      canGrow
      isDisabled={isTooLarge || isSaving}
      onPress={onGetSignature}
    />
  );

  if (isKeyboardVisible && !isTooLarge) {
    return (
      <Row gap="md" canWrap>
        <Column accessible>
          <Text variant="overline" color="textSecondary">
            {totalRow.label}
          </Text>
          <Text variant="heading">{totalRow.amount}</Text>
        </Column>
        {signatureButton}
      </Row>
    );
  }
  return (
    <>
      {isTooLarge ? (
        <FieldError message={formatTotalLimitMessage(currency, locale)} />
      ) : (
        <AmountTable rows={[totalRow]} />
      )}
      <Row canWrap>
        <Button
          label={t('Save as pending')}
          canGrow
          isDisabled={isTooLarge || isSaving}
          onPress={onSaveAsPending}
        />
        {signatureButton}
      </Row>
    </>
  );
}
