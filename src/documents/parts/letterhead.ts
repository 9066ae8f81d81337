import { html, type SafeHtml } from '@remix-run/html-template';

import type { Business } from '../../domain/profile/profile';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { getTranslator } from '../../domain/text/translation';
import { renderInlineList, splitLines } from './userText';

/** A longer business name does not fit beside the title at full size. */
const MAX_FULL_SIZE_NAME_LENGTH = 36;

interface Letterhead {
  businessName: string;
  /** Printed under `businessName`. Empty strings are left out. */
  detailLines: string[][];
  title: string;
  /** Printed under `title`. */
  reference: string;
}

/** Lists the contact details of `business`, or its trade when it has none. */
export function listBusinessDetails(business: Business, locale: string): string[][] {
  const t = getTranslator(locale);
  const { address, phone, email, licenseNumber, trade } = business;
  const license = licenseNumber && `License ${licenseNumber}`;
  const lines = [splitLines(address), [phone, email, license]];
  return lines.flat().some(Boolean) || trade === 'other' ? lines : [[t(TRADE_LABELS[trade])]];
}

export function renderLetterhead({
  businessName,
  detailLines,
  title,
  reference,
}: Letterhead): SafeHtml {
  const sizeClass = businessName.length > MAX_FULL_SIZE_NAME_LENGTH ? 'long' : '';
  return html`<header class="letterhead">
    <div class="split">
      <p class="business-name ${sizeClass}"><bdi>${businessName}</bdi></p>
      <h1>${title}</h1>
    </div>
    <div class="letterhead-details">
      <p class="document-reference">${reference}</p>
      ${detailLines.map((line) => html`<p class="secondary">${renderInlineList(line)}</p>`)}
    </div>
  </header>`;
}
