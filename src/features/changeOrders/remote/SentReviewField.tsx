import type { ReactNode } from 'react';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { formatDelivery } from '../../../domain/approval/deliveryText';
import { type SentReview, toggleSentReview } from '../../../domain/changeOrder/sentContent';
import { formatMoney } from '../../../domain/money/money';
import { Field } from '../../../ui/Field';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { SelectionRow } from '../../../ui/SelectionRow';
interface SentReviewFieldProps {
  sentReviews: readonly SentReview[];
  value: readonly SentReview[];
  onChange: (selectedReviews: SentReview[]) => void;
}

/** Chooses which of the sent documents came back. */
export function SentReviewField({ sentReviews, value, onChange }: SentReviewFieldProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  return (
    <Field label={t('What the client signed')}>
      {sentReviews.map((sentReview) => {
        const { job, changeOrderNumbers, thisChangeMinor } = sentReview.review.summary;
        return (
          <SelectionRow
            key={sentReview.delivery.id}
            role="checkbox"
            label={t(
              '{count, plural, one {Change order} other {Change orders}} {numbers}: {amount}',
              {
                ...getNumberValues(changeOrderNumbers),
                amount: formatMoney(thisChangeMinor, job.currency, locale),
              },
            )}
            detail={formatDelivery(sentReview.delivery, locale)}
            isSelected={value.includes(sentReview)}
            onPress={() => onChange(toggleSentReview(value, sentReview))}
          />
        );
      })}
    </Field>
  );
}
