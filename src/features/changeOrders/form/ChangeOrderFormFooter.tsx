import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { formatTotalLimitMessage } from '../../../domain/changeOrder/changeOrderLimits';
import type { AmountRow } from '../../../domain/changeOrder/changeOrderText';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { useLocale } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { calculateLiveCosts, type LiveCosts } from './liveCosts';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

interface ChangeOrderFormFooterProps extends ChangeOrderFieldsProps {
  isSaving: boolean;
  onSaveAsPending: () => void;
  onGetSignature: () => void;
}

function createTotalRow(
  liveCosts: LiveCosts,
  formatAmount: (amountMinor: number) => string,
): AmountRow {
  if (liveCosts.status !== 'valid') return { label: 'Total', amount: '—' };
  const { totalMinor, taxMinor } = liveCosts.costs;
  return {
    label: totalMinor < 0 ? 'Total credit' : 'Total',
    detail: taxMinor === 0 ? undefined : `Includes ${formatAmount(taxMinor)} tax`,
    amount: formatAmount(totalMinor),
  };
}

/** The live total and the two ways to save. It shrinks to one row while the keyboard is visible. */
export function ChangeOrderFormFooter({
  control,
  isSaving,
  onSaveAsPending,
  onGetSignature,
}: ChangeOrderFormFooterProps): ReactNode {
  const { currency } = useJobRecord().job;
  const locale = useLocale();
  const formatAmount = useAmountFormatter();
  const liveCosts = useWatch({
    control,
    compute: (input) => calculateLiveCosts(input, currency, locale),
  });
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isTooLarge = liveCosts.status === 'tooLarge';
  const totalRow = createTotalRow(liveCosts, formatAmount);
  const signatureButton = (
    <Button
      variant="primary"
      label="Get signature"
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
          label="Save as pending"
          canGrow
          isDisabled={isTooLarge || isSaving}
          onPress={onSaveAsPending}
        />
        {signatureButton}
      </Row>
    </>
  );
}
