import { sumBy } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import type { ReactNode } from 'react';

import { AmountTable } from '../../../common/job/AmountTable';
import { AUTHORIZED_TOTAL_LABEL } from '../../../documents/parts/totals';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { AmountRow } from '../../../domain/changeOrder/changeOrderText';
import { formatMoney } from '../../../domain/money/money';
import { formatCount } from '../../../domain/text/countText';
import { useLocale } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';

/** The form is not virtualized, so further change orders share one row. */
const MAX_LISTED_CHANGE_ORDER_COUNT = 20;
const TRUNCATION_OPTIONS = { length: 70, separator: ' ', omission: '…' };

export function AuthorizedChangeOrders({ content }: { content: CertificateContent }): ReactNode {
  const locale = useLocale();
  const changeOrderContents = content.items.map(
    (certifiedChangeOrder) => certifiedChangeOrder.content,
  );
  if (changeOrderContents.length === 0)
    return <Text color="textSecondary">No authorized change orders.</Text>;

  const createRow = (label: string, amountMinor: number): AmountRow => ({
    label,
    amount: formatMoney(amountMinor, content.job.currency, locale),
  });
  const rows = changeOrderContents
    .slice(0, MAX_LISTED_CHANGE_ORDER_COUNT)
    .map(({ number, terms, costs }) => {
      const description = truncate(terms.description, TRUNCATION_OPTIONS);
      return createRow(`${number}. ${description}`, costs.totalMinor);
    });
  const otherChangeOrders = changeOrderContents.slice(MAX_LISTED_CHANGE_ORDER_COUNT);
  if (otherChangeOrders.length > 0) {
    const otherTotalMinor = sumBy(otherChangeOrders, ({ costs }) => costs.totalMinor);
    rows.push(
      createRow(
        `${formatCount(otherChangeOrders.length, 'more change order')}, in Preview`,
        otherTotalMinor,
      ),
    );
  }
  return <AmountTable rows={[...rows, createRow(AUTHORIZED_TOTAL_LABEL, content.totalMinor)]} />;
}
