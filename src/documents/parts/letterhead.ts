import { html, type SafeHtml } from '@remix-run/html-template';
import { createLogoUri } from '../../domain/profile/branding';
import type { Business } from '../../domain/profile/profile';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { getTranslator } from '../../domain/text/translation';
import type { DocumentOptions } from '../documentInputs';
import { renderInlineList, splitLines } from './userText';

/** A longer business name does not fit beside the contact details at full size. */
const MAX_FULL_SIZE_NAME_LENGTH = 36;

/** Lists the contact details of `business` by line, or its trade when it has none. */
export function listBusinessDetails(business: Business, locale: string): string[][] {
  const t = getTranslator(locale);
  const { address, phone, email, licenseNumber, trade } = business;
  const license = licenseNumber && t('License {licenseNumber}', { licenseNumber });
  const lines = [splitLines(address), [phone, email, license]];
  return lines.flat().some(Boolean) || trade === 'other' ? lines : [[t(TRADE_LABELS[trade])]];
}

export function renderLetterhead(
  business: Business,
  { branding, locale }: DocumentOptions,
): SafeHtml {
  const { businessName } = business;
  const { logoPngBase64 } = branding;
  const sizeClass = businessName.length > MAX_FULL_SIZE_NAME_LENGTH ? 'long' : '';
  return html`<header class="letterhead">
    ${logoPngBase64 && html`<img class="logo" src="${createLogoUri(logoPngBase64)}" alt="" />`}
    <p class="business-name ${sizeClass}"><bdi>${businessName}</bdi></p>
    <div class="business-details secondary">
      ${listBusinessDetails(business, locale).map((line) => html`<p>${renderInlineList(line)}</p>`)}
    </div>
  </header>`;
}

export function renderTitle(title: string, reference: string, note?: SafeHtml): SafeHtml {
  return html`<div class="title split">
    <h1>${title}</h1>
    <div>
      <p><b>${reference}</b></p>
      <p class="secondary">${note}</p>
    </div>
  </div>`;
}

/** Heads a later sheet. `references` identify it, because iOS prints no running footer. */
export function renderSheetHeader(references: readonly string[]): SafeHtml {
  return html`<header class="sheet-header secondary">${renderInlineList(references)}</header>`;
}
