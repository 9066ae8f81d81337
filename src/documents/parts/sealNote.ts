import { html, type SafeHtml } from '@remix-run/html-template';
import { formatFingerprint } from '../../domain/seal';
import { getTranslator } from '../../domain/text/translation';

export function renderKeyFingerprint(keyFingerprint: string, locale: string): SafeHtml {
  const t = getTranslator(locale);
  return html`<p>
    ${t('Key fingerprint')} <span class="hash">${formatFingerprint(keyFingerprint)}</span>
  </p>`;
}

/** Renders the closing note of a document: its key fingerprints, and what a seal shows. */
export function renderSealNote(keyFingerprints: readonly string[], locale: string): SafeHtml {
  const t = getTranslator(locale);
  return html`<footer class="seal-note secondary">
    ${[...new Set(keyFingerprints)].map((fingerprint) => renderKeyFingerprint(fingerprint, locale))}
    <p>
      ${t('To check this PDF, open it with Verify in the Before After app.')}
      ${t("A seal shows that content is unchanged since the key signed it. Times and positions are the phone's own report, readings are typed in, and a key is not proof of identity.")}
    </p>
  </footer>`;
}
