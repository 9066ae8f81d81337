import { compact } from 'es-toolkit';
import {
  formatCertificateReference,
  formatCertificateTitle,
} from '../domain/certificate/certificateText';
import { renderContinuation } from './certificateContinuation';
import { renderFrontPage } from './certificateFrontPage';
import type { CertificateDocument, DocumentOptions } from './documentInputs';
import { renderDocumentShell } from './parts/documentShell';

/**
 * Renders the completion certificate, for printing and for the builder's preview alike.
 *
 * @throws RangeError when `document.changeOrderSignatures` lacks the signature of a change order.
 */
export function renderCertificateHtml(
  document: CertificateDocument,
  options: DocumentOptions,
): string {
  const { content } = document;
  const { locale } = options;
  return renderDocumentShell(
    {
      title: `${formatCertificateTitle(content, locale)} ${formatCertificateReference(content, locale)}`,
      sheets: compact([renderFrontPage(document, options), renderContinuation(document, options)]),
    },
    options,
  );
}
