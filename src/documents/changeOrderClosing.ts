import { html, type SafeHtml } from '@remix-run/html-template';
import { difference } from 'es-toolkit';

import { filterByStatus } from '../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../domain/changeOrder/changeOrderCosts';
import { listSummaryRows } from '../domain/changeOrder/changeOrderText';
import { formatMoney } from '../domain/money/money';
import type { ChangeOrderGroup } from './documentInputs';
import { renderSectionHeading } from './parts/blockFlow';
import { renderSealNote } from './parts/sealNote';
import { renderSignatureBlock } from './parts/signatureBlock';
import { renderTotals } from './parts/totals';
import { renderParagraphs } from './parts/userText';
import { formatChangeOrderNumbers } from './referenceText';

function renderOmissionNotice({ summary, entries }: ChangeOrderGroup): SafeHtml | null {
  const shownNumbers = entries.map(({ content }) => content.number);
  if (difference(summary.changeOrderNumbers, shownNumbers).length === 0) return null;
  return html`<p class="notice prose">
    <b>This copy shows only ${formatChangeOrderNumbers(shownNumbers)}.</b> The totals and the
    signature cover ${formatChangeOrderNumbers(summary.changeOrderNumbers)}.
  </p>`;
}

function renderVoidNotice({ summary, entries }: ChangeOrderGroup, locale: string): SafeHtml | null {
  const changeOrders = entries.map(({ changeOrder }) => changeOrder);
  const voidedChangeOrders = filterByStatus(changeOrders, 'voided');
  if (voidedChangeOrders.length === 0) return null;
  const voidedNumbers = voidedChangeOrders.map(({ number }) => number);
  const voidedAmount = formatMoney(
    sumTotalsMinor(voidedChangeOrders),
    summary.job.currency,
    locale,
  );
  return html`<p class="notice prose">
    <b class="warning">Voided since signing: ${formatChangeOrderNumbers(voidedNumbers)}.</b> The
    totals are as signed, and still include the voided ${voidedAmount}.
  </p>`;
}

function renderConsent({ summary, clientSignature }: ChangeOrderGroup): SafeHtml {
  if (!clientSignature) {
    return html`<p class="paragraph prose">
      By signing, I authorize ${formatChangeOrderNumbers(summary.changeOrderNumbers)} as described
      above, including the amounts and the effects on the completion date and on payments.
    </p>`;
  }
  return html`
    <p class="paragraph secondary">Shown to the client before signing:</p>
    <blockquote class="prose">${renderParagraphs(clientSignature.payload.consentText)}</blockquote>
  `;
}

/** A signed copy has no blank line: it shows the contractor only after a countersignature. */
function renderSignatures(
  { clientSignature, contractorSignature }: ChangeOrderGroup,
  locale: string,
): SafeHtml {
  const hasContractorBlock = clientSignature === null || contractorSignature !== null;
  return html`<div class="columns half-columns paragraph">
    ${renderSignatureBlock('client', clientSignature?.payload ?? null, locale)}
    ${hasContractorBlock ? renderSignatureBlock('contractor', contractorSignature?.payload ?? null, locale) : null}
  </div>`;
}

/** Renders what follows the change orders of `group`: totals, consent, signatures and key fingerprint. */
export function renderGroupClosing(group: ChangeOrderGroup, locale: string): SafeHtml {
  return html`
    ${renderTotals(listSummaryRows(group.summary, locale))} ${renderOmissionNotice(group)}
    ${renderVoidNotice(group, locale)} ${renderSectionHeading('Authorization')}
    ${renderConsent(group)} ${renderSignatures(group, locale)}
    ${renderSealNote([group.summary.keyFingerprint])}
  `;
}
