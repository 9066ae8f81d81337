import type { ReactNode } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { getNumberValues } from '../../../documents/changeOrderWording';
import type { ChangeOrderSummaryContent } from '../../../domain/changeOrder/changeOrderContent';
import { listSummaryRows } from '../../../domain/changeOrder/changeOrderText';
import { formatMoney } from '../../../domain/money/money';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

export function ReviewSummary({ summary }: { summary: ChangeOrderSummaryContent }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { job, changeOrderNumbers, earlierChangesMinor } = summary;
  // earlierChangesMinor is always sealed, but it has a summary row only beside an original price.
  const hasUnlistedChanges = job.originalPriceMinor === null && earlierChangesMinor !== 0;
  return (
    <Section
      title={t(
        'Summary of {count, plural, one {change order} other {change orders}} {numbers}',
        getNumberValues(changeOrderNumbers),
      )}
      gap="md"
    >
      <AmountTable isLarge rows={listSummaryRows(summary, locale)} />
      {hasUnlistedChanges && (
        <Text variant="bodyLarge">
          {t('Earlier changes, already signed: {amount}', {
            amount: formatMoney(earlierChangesMinor, job.currency, locale),
          })}
        </Text>
      )}
    </Section>
  );
}
