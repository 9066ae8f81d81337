import type { ReactNode } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { formatChangeOrderNumbers } from '../../../documents/referenceText';
import type { ChangeOrderSummaryContent } from '../../../domain/changeOrder/changeOrderContent';
import { listSummaryRows } from '../../../domain/changeOrder/changeOrderText';
import { formatMoney } from '../../../domain/money/money';
import { useLocale } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

export function ReviewSummary({ summary }: { summary: ChangeOrderSummaryContent }): ReactNode {
  const locale = useLocale();
  const { job, changeOrderNumbers, earlierChangesMinor } = summary;
  // earlierChangesMinor is always sealed, but it has a summary row only beside an original price.
  const hasUnlistedChanges = job.originalPriceMinor === null && earlierChangesMinor !== 0;
  return (
    <Section title={`Summary of ${formatChangeOrderNumbers(changeOrderNumbers)}`} gap="md">
      <AmountTable isLarge rows={listSummaryRows(summary, locale)} />
      {hasUnlistedChanges && (
        <Text variant="bodyLarge">
          Earlier changes, already signed: {formatMoney(earlierChangesMinor, job.currency, locale)}
        </Text>
      )}
    </Section>
  );
}
