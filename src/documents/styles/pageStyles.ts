import { getTranslator } from '../../domain/text/translation';
import type { PageLayout } from '../pageLayout';

/** The space around each sheet in the on-screen preview. */
export const PREVIEW_GUTTER_PX = 16;

/** Keeps a full-height sheet on one page when the print engine rounds the page height down. */
const ROUNDING_ALLOWANCE_PX = 4;

/** Quotes `text` as a CSS string that cannot end the string or the style element. */
function quoteCssString(text: string): string {
  const escapeCharacter = (character: string): string =>
    `\\${character.charCodeAt(0).toString(16)} `;
  return `"${text.replace(/["\\<\n\r\f]/g, escapeCharacter)}"`;
}

/**
 * Creates the rules that divide a document into sheets, in print and on screen.
 *
 * Margins: Android takes them from `@page`, and iOS from the printer's native `margins`. WebKit
 * ignores `@page` before iOS 18.2 and subtracts it from the printable area since, so the rule is
 * hidden from iOS, the only engine with `-webkit-touch-callout`. iOS has no running footer.
 *
 * Scale: WebKit lays out 1.25 px per point, and more when the content is wider than that. A body
 * of fixed width therefore prints at 96 px per inch in both engines.
 *
 * Breaks: WebKit ignores `break-after: avoid`, and honours `break-inside: avoid` only on the child
 * of a block. A heading therefore shares one `.unbroken` block with the content after it.
 */
export function createPageStyles(layout: PageLayout, footerText: string, locale: string): string {
  const t = getTranslator(locale);
  const pageNumber = quoteCssString(
    t('Page {page} of {pages}', { page: '[page]', pages: '[pages]' }),
  ).replace(/\[(pages?)\]/g, '" counter($1) "');
  return `
    body {
      --page-height: ${layout.contentHeightPx - ROUNDING_ALLOWANCE_PX}px;
      width: ${layout.contentWidthPx}px;
    }
    .sheet + .sheet { break-before: page; }
    .unbroken { break-inside: avoid; }

    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: ${layout.marginPx}px;
        color: var(--secondary);
        @bottom-left {
          content: ${quoteCssString(footerText)};
          padding-bottom: 16px;
        }
        @bottom-right {
          content: ${pageNumber};
          padding-bottom: 16px;
          white-space: nowrap;
        }
      }
    }

    @media screen {
      html { background: #c5cbd2; }
      body { width: ${layout.contentWidthPx + 2 * layout.marginPx}px; margin: 0 auto; }
      .sheet {
        min-height: ${layout.contentHeightPx + 2 * layout.marginPx}px;
        margin: ${PREVIEW_GUTTER_PX}px 0;
        padding: ${layout.marginPx}px;
        background: #fff;
      }
    }
  `;
}
