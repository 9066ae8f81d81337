import { html, type SafeHtml } from '@remix-run/html-template';

import { formatFingerprint } from '../../domain/seal';

export const SEAL_EXPLANATION =
  'A seal shows that content is unchanged since the key signed it. Times and positions are the ' +
  "phone's own report, readings are typed in, and a key is not proof of identity.";

/** Renders the closing note of a document: its key fingerprints, and what a seal shows. */
export function renderSealNote(keyFingerprints: readonly string[]): SafeHtml {
  const fingerprintLines = [...new Set(keyFingerprints)].map(
    (keyFingerprint) =>
      html`<p>
        <b>Key fingerprint</b> <span class="hash">${formatFingerprint(keyFingerprint)}</span>
      </p>`,
  );
  return html`<footer class="seal-note">
    ${fingerprintLines}
    <p class="secondary">${SEAL_EXPLANATION}</p>
  </footer>`;
}
