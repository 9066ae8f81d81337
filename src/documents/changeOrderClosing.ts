import { html, type SafeHtml } from '@remix-run/html-template';
import type { ChangeOrderSummaryContent } from '../domain/changeOrder/changeOrderContent';
import { getTranslator, type Translator } from '../domain/text/translation';
import { formatDate, type IsoDate } from '../domain/time';
import { renderCurrentTotals, renderGroupTotals, renderOtherSentNotice } from './changeOrderTotals';
import { formatPaperConsent, getGroupPurpose } from './changeOrderWording';
import type { ChangeOrderDocument, ChangeOrderGroup } from './documentInputs';
import { renderSectionHeading } from './parts/blockFlow';
import { renderUnchangedEffects } from './parts/changeOrderTerms';
import { renderSealNote } from './parts/sealNote';
import { renderSignatureBlock } from './parts/signatureBlock';
import { renderInlineList, renderParagraphs, splitLines } from './parts/userText';

function renderConsent({ summary, clientSignature }: ChangeOrderGroup, t: Translator): SafeHtml {
  if (!clientSignature) return html`<p class="paragraph prose">${formatPaperConsent(summary)}</p>`;
  const { method, consentText } = clientSignature.payload;
  const label =
    method === 'paper'
      ? t('Printed above the signature line:')
      : t('Shown to the client before signing:');
  return html`
    <p class="paragraph secondary">${label}</p>
    <blockquote class="prose">${renderParagraphs(consentText)}</blockquote>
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

/** The page with the signature can come back on its own, so it must identify the job. */
function renderReference(
  { business, job }: ChangeOrderSummaryContent,
  createdOn: IsoDate,
  locale: string,
): SafeHtml {
  const site = splitLines(job.address).join(', ') || job.siteLabel;
  const texts = [business.businessName, job.clientName, site, formatDate(createdOn, locale)];
  return html`<p class="secondary">${renderInlineList(texts)}</p>`;
}

/** Renders what follows the change orders of `group`: totals, consent, signatures and key fingerprint. */
export function renderGroupClosing(
  group: ChangeOrderGroup,
  { createdOn, currentTotals, otherSentChangeOrders = [] }: ChangeOrderDocument,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const { summary, entries, clientSignature } = group;
  const purpose = getGroupPurpose(group);
  const sealNote = renderSealNote([summary.keyFingerprint], locale);
  if (purpose === 'voidNotice' && !clientSignature) return sealNote;
  return html`
    ${renderUnchangedEffects(entries, locale)} ${renderGroupTotals(group, currentTotals, locale)}
    ${purpose === 'approval' ? renderOtherSentNotice(summary, otherSentChangeOrders, locale) : null}
    ${renderSectionHeading(t('Authorization'))}
    ${purpose === 'approval' ? renderReference(summary, createdOn, locale) : null}
    ${renderConsent(group, t)} ${renderSignatures(group, locale)}
    ${currentTotals && purpose === 'copy' ? renderCurrentTotals(currentTotals, locale) : null}
    ${sealNote}
  `;
}
