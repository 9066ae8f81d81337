import { sumBy } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type { ReactNode } from 'react';
import { AmountTable } from '../../common/job/AmountTable';
import type { CertificateContent } from '../../domain/certificate/certificate';
import { listBalanceTotals, listPriceTotals } from '../../domain/certificate/certificateTotals';
import type { AmountRow } from '../../domain/changeOrder/changeOrderText';
import { formatMoney } from '../../domain/money/money';
import { formatTotalRow, formatTotalRows } from '../../domain/pdf/documentSummary';
import { getTranslator } from '../../domain/text/translation';
import { Card } from '../../ui/Card';
import { useLocale } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';

/** The table is not virtualized, so further change orders share one row. */
const MAX_LISTED_CHANGE_ORDER_COUNT = 20;
const TRUNCATION_OPTIONS = { length: 70, separator: ' ', omission: '…' };

function listChangeOrderRows({ items, job }: CertificateContent, locale: string): AmountRow[] {
  const t = getTranslator(locale);
  const rows = items.slice(0, MAX_LISTED_CHANGE_ORDER_COUNT).map(({ content }) => ({
    label: `${content.number}. ${truncate(content.terms.description, TRUNCATION_OPTIONS)}`,
    amount: formatMoney(content.costs.totalMinor, job.currency, locale),
  }));
  const otherChangeOrders = items.slice(MAX_LISTED_CHANGE_ORDER_COUNT);
  if (otherChangeOrders.length === 0) return rows;

  const otherTotalMinor = sumBy(otherChangeOrders, ({ content }) => content.costs.totalMinor);
  const label = t('{count, plural, one {# more change order} other {# more change orders}}', {
    count: otherChangeOrders.length,
  });
  return [...rows, { label, amount: formatMoney(otherTotalMinor, job.currency, locale) }];
}

interface CertificateAmountsProps {
  content: CertificateContent;
  isLarge?: boolean;
}

/** The authorized change orders of `content`, and every total that it states. */
export function CertificateAmounts({ content, isLarge }: CertificateAmountsProps): ReactNode {
  const locale = useLocale();
  const { job, items, totalMinor, balance } = content;
  const hasPrice = job.originalPriceMinor !== null;
  const changesRow = formatTotalRow(
    { name: 'authorizedChanges', amountMinor: totalMinor },
    job.currency,
    locale,
  );

  return (
    <Column gap="lg">
      {hasPrice && (
        <AmountTable
          isLarge={isLarge}
          rows={formatTotalRows(listPriceTotals(content), job.currency, locale)}
        />
      )}
      {balance && (
        <AmountTable
          isLarge={isLarge}
          rows={formatTotalRows(listBalanceTotals(content), job.currency, locale)}
        />
      )}
      {(items.length > 0 || !hasPrice) && (
        <Card>
          <AmountTable rows={[...listChangeOrderRows(content, locale), changesRow]} />
        </Card>
      )}
    </Column>
  );
}
