import { html, type SafeHtml } from '@remix-run/html-template';
import {
  type Signature,
  SIGNATURE_VIEW_BOX,
  type SignatureInput,
  type SignerRole,
} from '../../domain/signature/signature';
import { formatSignatureMethod, formatSigningTime } from '../../domain/signature/signatureText';
import { defineMessage, getTranslator } from '../../domain/text/translation';
import { getNumberValues } from '../changeOrderWording';

const ROLE_TEXTS = {
  contractor: {
    name: defineMessage('Contractor signature'),
    blankLine: defineMessage('Contractor signature, name and date'),
    timeLabel: defineMessage('Contractor, signed'),
  },
  client: {
    name: defineMessage('Client signature'),
    blankLine: defineMessage('Client signature, name and date'),
    timeLabel: defineMessage('Client, signed'),
  },
};

function renderStrokes(strokesSvg: string, label: string): SafeHtml {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    preserveAspectRatio="xMinYMax"
    role="img"
    aria-label="${label}"
  >
    <path d="${strokesSvg}" />
  </svg>`;
}

/** Renders the strokes, signer and time, or a blank line to sign on when `signature` is null. */
export function renderSignatureBlock(
  role: SignerRole,
  signature: SignatureInput | null,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const { name, blankLine, timeLabel } = ROLE_TEXTS[role];
  if (!signature) {
    return html`<div class="signature">
      <div class="signature-line"></div>
      <p class="secondary">${t(blankLine)}</p>
    </div>`;
  }
  const methodText = formatSignatureMethod(signature, locale);
  const mark =
    signature.method === 'paper'
      ? html`<b class="paper-mark">${methodText}</b>`
      : renderStrokes(signature.strokesSvg, t(name));
  return html`<div class="signature">
    <div class="signature-line">${mark}</div>
    <p>
      <b><bdi>${signature.signerName}</bdi></b>
      ${signature.method === 'saved' ? html`<span class="secondary">(${methodText})</span>` : null}
    </p>
    <p class="secondary">
      ${t(timeLabel)} <span class="signed-at">${formatSigningTime(signature, locale)}</span>
    </p>
  </div>`;
}

/** Renders `signature` under the numbers of the change orders that it covers. */
export function renderCoveringSignature(
  { payload }: Signature,
  changeOrderNumbers: readonly number[],
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const heading = t(
    'For {count, plural, one {change order} other {change orders}} {numbers}',
    getNumberValues(changeOrderNumbers),
  );
  return html`<div class="unbroken">
    <p class="secondary">${heading}</p>
    ${renderSignatureBlock(payload.role, payload, locale)}
  </div>`;
}
