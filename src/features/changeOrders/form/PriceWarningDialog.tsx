import type { ReactNode } from 'react';

import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import type { PriceWarning } from '../../../domain/changeOrder/priceWarning';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useTranslator } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';
import type { PricedDescription } from './trailingPrice';

interface PriceWarningDialogProps {
  warning: PriceWarning;
  flatPriceOffer: PricedDescription | null;
  onUseFlatPrice: (offer: PricedDescription) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

function useWarningText(
  warning: PriceWarning,
): Record<'title' | 'message' | 'confirmLabel', string> {
  const t = useTranslator();
  const formatAmount = useAmountFormatter();
  switch (warning.type) {
    case 'excessCredit':
      return {
        title: t('Credit more than the whole job?'),
        message: t(
          'This credit is {credit}, and the job comes to {jobTotal}. Its total would be {newTotal}.',
          {
            credit: formatAmount(warning.creditMinor),
            jobTotal: formatAmount(warning.jobTotalMinor),
            newTotal: formatAmount(warning.jobTotalMinor - warning.creditMinor),
          },
        ),
        confirmLabel: t('Continue with this credit'),
      };
    case 'rateWithoutHours':
      return {
        title: t('A rate, but no hours?'),
        message: t('Without hours, the rate of {rate} adds nothing. The total is {total}.', {
          rate: formatAmount(warning.rateMinor),
          total: formatAmount(warning.totalMinor),
        }),
        confirmLabel: t('Continue without labor'),
      };
    case 'zeroTotal':
      return {
        title: t('No charge for this work?'),
        message: t(
          'The total is {total}. To charge for it, enter a flat price, hours or materials.',
          {
            total: formatAmount(0),
          },
        ),
        confirmLabel: t('Continue at no charge'),
      };
  }
}

export function PriceWarningDialog({
  warning,
  flatPriceOffer,
  onUseFlatPrice,
  onConfirm,
  onCancel,
}: PriceWarningDialogProps): ReactNode {
  const t = useTranslator();
  const formatAmount = useAmountFormatter();
  const { title, message, confirmLabel } = useWarningText(warning);
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text>{message}</Text>
      {flatPriceOffer && (
        <Button
          label={t('Use {amount} as the flat price', {
            amount: formatAmount(flatPriceOffer.priceMinor),
          })}
          onPress={() => onUseFlatPrice(flatPriceOffer)}
        />
      )}
      <Button label={confirmLabel} onPress={onConfirm} />
      <Button variant="primary" label={t('Change the price')} onPress={onCancel} />
    </Dialog>
  );
}
