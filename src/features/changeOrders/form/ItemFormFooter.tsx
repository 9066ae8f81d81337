import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatTotalLimitMessage } from '../../../domain/changeOrderLimits';
import type { AmountRow } from '../../../domain/changeOrderText';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { Row } from '../../../ui/Stacks';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { useLocale } from '../../locale/localeHooks';
import { AmountTable } from '../AmountTable';
import { useAmountFormatter } from '../useAmountFormatter';
import { calculateLiveCosts, type LiveCosts } from './liveCosts';
import type { ItemFieldsProps } from './useItemForm';

interface ItemFormFooterProps extends ItemFieldsProps {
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

/** The live total and the two ways to save. */
export function ItemFormFooter({
  control,
  isSaving,
  onSaveAsPending,
  onGetSignature,
}: ItemFormFooterProps): ReactNode {
  const { currency } = useJobRecord().job;
  const locale = useLocale();
  const formatAmount = useAmountFormatter();
  const liveCosts = useWatch({
    control,
    compute: (input) => calculateLiveCosts(input, currency, locale),
  });
  const isTooLarge = liveCosts.status === 'tooLarge';

  return (
    <>
      {isTooLarge ? (
        <FieldError message={formatTotalLimitMessage(currency, locale)} />
      ) : (
        <AmountTable rows={[]} totalRow={createTotalRow(liveCosts, formatAmount)} />
      )}
      <Row canWrap>
        <Button
          label="Save as pending"
          canGrow
          isDisabled={isTooLarge || isSaving}
          onPress={onSaveAsPending}
        />
        <Button
          variant="primary"
          label="Get signature"
          canGrow
          isDisabled={isTooLarge || isSaving}
          onPress={onGetSignature}
        />
      </Row>
    </>
  );
}
