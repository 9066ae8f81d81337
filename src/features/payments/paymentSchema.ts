import { object, type ObjectSchema, string } from 'yup';
import { createLumpSumSchema } from '../../common/forms/numberSchemas';
import { createTextSchema } from '../../common/forms/textSchemas';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import type { CurrencyCode } from '../../domain/money/currency';
import type { PaymentDetails } from '../../domain/payment/payment';
import { translateMessage } from '../../domain/text/appTranslation';

interface PaymentFormOutput extends Omit<PaymentDetails, 'amountMinor'> {
  /** Typed in major units and parsed into minor units. */
  amount: number;
}

export function createPaymentSchema(
  currencyCode: CurrencyCode,
  locale: string,
): ObjectSchema<PaymentFormOutput> {
  const formatAmountMessage = (): string => translateMessage('Enter an amount above zero.');
  return object({
    amount: createLumpSumSchema(currencyCode, locale)
      .required(formatAmountMessage)
      .min(1, formatAmountMessage),
    paidOn: string().required(),
    note: createTextSchema(MAX_TEXT_LENGTHS.paymentNote),
  });
}
