import { html, type SafeHtml } from '@remix-run/html-template';

import {
  SIGNATURE_VIEW_BOX,
  type SignatureInput,
  type SignerRole,
} from '../../domain/signature/signature';
import { formatLocalTime } from '../../domain/time';

const ROLE_LABELS: Record<SignerRole, string> = { contractor: 'Contractor', client: 'Client' };

/** Renders the strokes, signer and time, or a blank line to sign on when `signature` is null. */
export function renderSignatureBlock(
  role: SignerRole,
  signature: SignatureInput | null,
  locale: string,
): SafeHtml {
  if (!signature) {
    return html`<div class="signature">
      <div class="signature-line"></div>
      <p class="secondary">${ROLE_LABELS[role]} signature, name and date</p>
    </div>`;
  }
  const { width, height } = SIGNATURE_VIEW_BOX;
  const signedAt = formatLocalTime(signature.signedAtUtc, signature.utcOffsetMinutes, locale);
  return html`<div class="signature">
    <div class="signature-line">
      <svg
        viewBox="0 0 ${width} ${height}"
        preserveAspectRatio="xMinYMax"
        role="img"
        aria-label="${ROLE_LABELS[role]} signature"
      >
        <path d="${signature.strokesSvg}" />
      </svg>
    </div>
    <p>
      <b><bdi>${signature.signerName}</bdi></b>
    </p>
    <p class="secondary">${ROLE_LABELS[role]}, signed <span class="signed-at">${signedAt}</span></p>
  </div>`;
}
