import { renderContinuation } from './certificateContinuation';
import { renderFrontPage } from './certificateFrontPage';
import type { CertificateDocument, DocumentOptions } from './documentInputs';
import { renderDocumentShell } from './parts/documentShell';
import { formatCertificateReference } from './referenceText';

/**
 * Renders the completion certificate, for printing and for the builder's preview alike. It shows
 * the Before and After photos and the first photo of each change order.
 *
 * @throws RangeError when `document.itemSignatures` lacks the signature of a change order.
 */
export function renderCertificateHtml(
  document: CertificateDocument,
  options: DocumentOptions,
): string {
  return renderDocumentShell({
    title: `Certificate of Completion ${formatCertificateReference(document.content)}`,
    paperSize: options.paperSize,
    sheets: [renderFrontPage(document, options), renderContinuation(document, options)],
  });
}
