import { sum } from 'es-toolkit';
import { CHANGE_ORDER_STATUS_LABELS } from '../../domain/changeOrder/changeOrder';
import { calculateCosts } from '../../domain/changeOrder/changeOrderCosts';
import { type Job, JOB_STATUS_LABELS } from '../../domain/job/job';
import type { JobRecord } from '../../domain/job/jobRecord';
import { indexById } from '../../domain/job/recordEntries';
import { formatDecimalAmount } from '../../domain/money/money';
import { calculateBalance } from '../../domain/payment/balance';
import { getSigningDate } from '../../domain/signature/signature';
import { type CsvColumns, formatCsv, formatCsvLines } from '../../domain/text/csv';
import type { Translator } from '../../domain/text/translation';
import { getLocalDate } from '../../domain/time';
import type { Clock } from '../../services/system';

/** A table to which each job adds its own lines. */
export interface BookkeepingTable {
  title: string;
  headingLine: string;
  formatLines: (record: JobRecord) => string;
}

function createTable<Row>(
  title: string,
  listRows: (record: JobRecord) => Row[],
  columns: CsvColumns<Row>,
): BookkeepingTable {
  return {
    title,
    headingLine: formatCsv([], columns),
    formatLines: (record) => formatCsvLines(listRows(record), columns),
  };
}

function formatAmount(amountMinor: number | null, { currency }: Job): string | null {
  return amountMinor === null ? null : formatDecimalAmount(amountMinor, currency);
}

/** The first columns of each table. The id joins the tables. */
function createJobColumns(t: Translator): CsvColumns<{ job: Job }> {
  return {
    [t('Job ID')]: ({ job }) => job.id,
    [t('Client')]: ({ job }) => job.clientName,
    [t('Job title')]: ({ job }) => job.title,
    [t('Reference')]: ({ job }) => job.reference,
    [t('Currency')]: ({ job }) => job.currency,
  };
}

export function createJobsTable(t: Translator, clock: Clock): BookkeepingTable {
  return createTable(t('Jobs'), (record) => [{ job: record.job, ...calculateBalance(record) }], {
    ...createJobColumns(t),
    [t('Original price')]: ({ job }) => formatAmount(job.originalPriceMinor, job),
    [t('Authorized changes')]: ({ job, changesMinor }) => formatAmount(changesMinor, job),
    [t('Paid')]: ({ job, paidMinor }) => formatAmount(paidMinor, job),
    [t('Balance')]: ({ job, balanceMinor }) => formatAmount(balanceMinor, job),
    [t('Status')]: ({ job }) => t(JOB_STATUS_LABELS[job.status]),
    [t('Created')]: ({ job }) =>
      getLocalDate(job.createdAt, clock.getUtcOffsetMinutes(Date.parse(job.createdAt))),
    [t('Completed')]: ({ job }) => job.completedOn,
    [t('Archived')]: ({ job }) => job.isArchived,
    [t('Site label')]: ({ job }) => job.siteLabel,
    [t('Site address')]: ({ job }) => job.address,
    [t('Client phone')]: ({ job }) => job.clientPhone,
    [t('Client e-mail')]: ({ job }) => job.clientEmail,
  });
}

export function createChangeOrdersTable(t: Translator): BookkeepingTable {
  return createTable(
    t('Change orders'),
    ({ job, changeOrders, signatures }) => {
      const signaturesById = indexById(signatures);
      return changeOrders.map((changeOrder) => ({
        ...changeOrder,
        job,
        costs: calculateCosts(changeOrder.terms, job.currency),
        signed: signaturesById.get(changeOrder.signatureId ?? '')?.payload,
      }));
    },
    {
      ...createJobColumns(t),
      [t('Number')]: ({ number }) => number,
      [t('Status')]: ({ status }) => t(CHANGE_ORDER_STATUS_LABELS[status]),
      [t('Description')]: ({ terms }) => terms.description,
      [t('Flat price')]: ({ job, costs }) => formatAmount(costs.flatPriceMinor ?? 0, job),
      [t('Labor')]: ({ job, costs }) => formatAmount(costs.laborMinor, job),
      [t('Materials')]: ({ job, costs }) => formatAmount(sum(costs.materialLinesMinor), job),
      [t('Tax')]: ({ job, costs }) => formatAmount(costs.taxMinor, job),
      [t('Total')]: ({ job, totalMinor }) => formatAmount(totalMinor, job),
      [t('Authorized changes')]: ({ job, status, totalMinor }) =>
        formatAmount(status === 'authorized' ? totalMinor : 0, job),
      [t('Signed')]: ({ signed }) => signed && getSigningDate(signed),
      [t('Signed on paper')]: ({ signed }) => signed?.method === 'paper',
    },
  );
}

export function createPaymentsTable(t: Translator): BookkeepingTable {
  return createTable(
    t('Payments'),
    ({ job, payments }) => payments.map((payment) => ({ ...payment, job })),
    {
      ...createJobColumns(t),
      [t('Date')]: ({ paidOn }) => paidOn,
      [t('Amount')]: ({ job, amountMinor }) => formatAmount(amountMinor, job),
      [t('Note')]: ({ note }) => note,
    },
  );
}
