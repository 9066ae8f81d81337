import { isEqual } from 'es-toolkit';
import type { Job } from '../job/job';
import { getTranslator, type Translator } from '../text/translation';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderContent } from './changeOrderContent';
import { calculateCosts, sumTaxableMinor } from './changeOrderCosts';
import type { ChangeOrderTerms, MaterialLine } from './changeOrderTerms';
import type { ChangeOrderEdit } from './changeOrderTransitions';

/** A pending change order, and the content with which it was sent. */
export interface SentChangeOrder {
  changeOrder: ChangeOrder;
  sentContent: ChangeOrderContent;
}

type Pricing = Pick<ChangeOrderTerms, 'materials' | 'tax'> & { flatPriceMinor: number };

/** False when only the wording or the breakdown was edited, which leaves nothing to agree to. */
export function needsRevision({
  changeOrder: { terms, totalMinor },
  sentContent,
}: SentChangeOrder): boolean {
  return (
    totalMinor !== sentContent.costs.totalMinor ||
    terms.scheduleChangeDays !== sentContent.terms.scheduleChangeDays ||
    terms.paymentChange !== sentContent.terms.paymentChange
  );
}

/** Splits a difference into its taxed and untaxed part. Null when one tax and one sign cannot state it. */
function splitDifference(
  terms: ChangeOrderTerms,
  { terms: sentTerms, costs: sentCosts, currency }: ChangeOrderContent,
  t: Translator,
): Pricing | null {
  const { tax } = terms;
  if (!tax || !isEqual(tax, sentTerms.tax)) return null;
  const costs = calculateCosts(terms, currency);
  const subtotalMinor =
    costs.totalMinor - costs.taxMinor - (sentCosts.totalMinor - sentCosts.taxMinor);
  const taxedMinor = sumTaxableMinor(terms, costs) - sumTaxableMinor(sentTerms, sentCosts);
  const untaxedMinor = subtotalMinor - taxedMinor;
  if (taxedMinor * untaxedMinor < 0) return null;

  const [flatMinor, lineMinor] =
    tax.base === 'all' ? [taxedMinor, untaxedMinor] : [untaxedMinor, taxedMinor];
  const line: MaterialLine = {
    name: t('Materials'),
    qty: 1,
    unitCostMinor: Math.abs(lineMinor),
    ...(tax.base === 'all' && { isUntaxed: true }),
  };
  return { tax, flatPriceMinor: Math.abs(flatMinor), materials: lineMinor === 0 ? [] : [line] };
}

/** Prices only the difference from what was sent, so that the signed part is never charged twice. */
export function buildRevision(
  { changeOrder, sentContent }: SentChangeOrder,
  { clientLanguage, currency }: Job,
): ChangeOrderEdit & Pick<ChangeOrder, 'isRevision'> {
  const t = getTranslator(clientLanguage);
  const { number, photoIds } = changeOrder;
  const { description, rateMinor, scheduleChangeDays, paymentChange } = changeOrder.terms;
  const differenceMinor = changeOrder.totalMinor - sentContent.costs.totalMinor;
  const { flatPriceMinor, materials, tax } = splitDifference(changeOrder.terms, sentContent, t) ?? {
    flatPriceMinor: Math.abs(differenceMinor),
    materials: [],
    tax: null,
  };
  const terms: ChangeOrderTerms = {
    description: t('Revision of change order {number}: {description}', { number, description }),
    kind: differenceMinor < 0 ? 'credit' : 'charge',
    ...(flatPriceMinor !== 0 && { flatPriceMinor }),
    laborHours: 0,
    rateMinor,
    materials,
    tax,
    scheduleChangeDays: scheduleChangeDays - sentContent.terms.scheduleChangeDays,
    paymentChange: paymentChange === sentContent.terms.paymentChange ? '' : paymentChange,
  };
  return {
    terms,
    photoIds,
    totalMinor: calculateCosts(terms, currency).totalMinor,
    isRevision: true,
  };
}
