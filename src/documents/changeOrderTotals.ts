import { html, type SafeHtml } from '@remix-run/html-template';
import { formatPriceChange } from '../domain/changeOrder/approvalText';
import { type ChangeOrder, filterByStatus } from '../domain/changeOrder/changeOrder';
import type { ChangeOrderSummaryContent } from '../domain/changeOrder/changeOrderContent';
import { sumTotalsMinor } from '../domain/changeOrder/changeOrderCosts';
import { listSummaryRows } from '../domain/changeOrder/changeOrderText';
import type { CurrencyCode } from '../domain/money/currency';
import { formatMoney } from '../domain/money/money';
import { getTranslator, type Translator } from '../domain/text/translation';
import { formatDate, getLocalDate } from '../domain/time';
import { getNumberValues } from './changeOrderWording';
import type { ChangeOrderGroup, CurrentTotals } from './documentInputs';
import { renderSectionHeading } from './parts/blockFlow';
import { listJobTotalRows, renderTotals } from './parts/totals';

function renderOmissionNotice(
  { summary, entries }: ChangeOrderGroup,
  t: Translator,
): SafeHtml | null {
  if (entries.length === summary.changeOrderNumbers.length) return null;
  const shownValues = getNumberValues(entries.map(({ content }) => content.number));
  return html`<p class="notice prose">
    <b
      >${t('This copy shows only {count, plural, one {change order} other {change orders}} {numbers}.', shownValues)}</b
    >
    ${t('The totals and the signature cover change orders {numbers}.', getNumberValues(summary.changeOrderNumbers))}
  </p>`;
}

function renderVoidNotice({ summary, entries }: ChangeOrderGroup, locale: string): SafeHtml | null {
  const t = getTranslator(locale);
  const changeOrders = entries.map(({ changeOrder }) => changeOrder);
  const voidedChangeOrders = filterByStatus(changeOrders, 'voided');
  if (voidedChangeOrders.length === 0) return null;
  const numberValues = getNumberValues(voidedChangeOrders.map(({ number }) => number));
  const amount = formatMoney(sumTotalsMinor(voidedChangeOrders), summary.job.currency, locale);
  return html`<p class="notice prose">
    <b class="warning"
      >${t('Voided since signing: {count, plural, one {change order} other {change orders}} {numbers}.', numberValues)}</b
    >
    ${t('The totals are as signed, and still include the voided {amount}.', { amount })}
  </p>`;
}

function renderVoidedChangeOrder(
  { number, totalMinor, cancellation }: ChangeOrder,
  currency: CurrencyCode,
  locale: string,
): SafeHtml | null {
  if (!cancellation) return null;
  const t = getTranslator(locale);
  const text = t('Change order {number} ({amount}) was voided on {date}, and is not included.', {
    number,
    amount: formatMoney(totalMinor, currency, locale),
    date: formatDate(
      getLocalDate(cancellation.cancelledAtUtc, cancellation.utcOffsetMinutes),
      locale,
    ),
  });
  return html`<p class="paragraph prose warning">${text}</p>`;
}

export function renderCurrentTotals(
  { job, authorizedMinor, voidedChangeOrders }: CurrentTotals,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  return html`
    ${renderSectionHeading(t('Current totals'))}
    ${voidedChangeOrders.map((changeOrder) => renderVoidedChangeOrder(changeOrder, job.currency, locale))}
    ${renderTotals(listJobTotalRows(job, authorizedMinor, locale, t('Current total')))}
  `;
}

/** Renders the totals that the client signs or has signed, with what limits their meaning. */
export function renderGroupTotals(
  group: ChangeOrderGroup,
  currentTotals: CurrentTotals | undefined,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const isOutdated = group.clientSignature !== null && currentTotals !== undefined;
  return html`<div class="${isOutdated ? 'outdated' : ''}">
      ${isOutdated ? renderSectionHeading(t('Totals at signing')) : null}
      ${renderTotals(listSummaryRows(group.summary, locale))}
    </div>
    ${renderOmissionNotice(group, t)} ${renderVoidNotice(group, locale)}`;
}

/** Says what a request for approval leaves out of its totals, if anything. */
export function renderOtherSentNotice(
  { job, newTotalMinor }: ChangeOrderSummaryContent,
  changeOrders: readonly ChangeOrder[],
  locale: string,
): SafeHtml | null {
  if (changeOrders.length === 0) return null;
  const t = getTranslator(locale);
  const otherMinor = sumTotalsMinor(changeOrders);
  const omissionText = t(
    'Not included: {count, plural, one {change order} other {change orders}} {numbers} ({amount}), sent earlier and not yet signed.',
    {
      ...getNumberValues(changeOrders.map(({ number }) => number)),
      amount: formatPriceChange(otherMinor, job.currency, locale),
    },
  );
  const totalText =
    newTotalMinor === null
      ? null
      : t('If you approve everything, the total is {amount}.', {
          amount: formatMoney(newTotalMinor + otherMinor, job.currency, locale),
        });
  return html`<p class="notice prose">${omissionText} <b>${totalText}</b></p>`;
}
