import { html, type SafeHtml } from '@remix-run/html-template';

import { ACCENTS } from '../../domain/profile/branding';
import { getLanguage } from '../../domain/text/language';
import type { DocumentOptions } from '../documentInputs';
import { calculatePageLayout } from '../pageLayout';
import { BASE_STYLES } from '../styles/baseStyles';
import { CERTIFICATE_STYLES } from '../styles/certificateStyles';
import { createPageStyles, PREVIEW_GUTTER_PX } from '../styles/pageStyles';
import { PART_STYLES } from '../styles/partStyles';

interface DocumentShell {
  /** The PDF's title and running footer. */
  title: string;
  /** Each starts a new page, and flows onto as many more as it needs. */
  sheets: SafeHtml[];
}

/** Renders a self-contained HTML document that runs no script and loads nothing. */
export function renderDocumentShell(
  { title, sheets }: DocumentShell,
  { paperSize, locale, branding }: DocumentOptions,
): string {
  const layout = calculatePageLayout(paperSize);
  const viewportWidthPx = layout.contentWidthPx + 2 * (layout.marginPx + PREVIEW_GUTTER_PX);
  const { color, textColor } = ACCENTS[branding.accentName];
  const styles = [
    `html { --accent: ${color}; --accent-text: ${textColor}; }`,
    BASE_STYLES,
    PART_STYLES,
    CERTIFICATE_STYLES,
    createPageStyles(layout, title, locale),
  ];
  return String(
    html`<!doctype html>
      <html lang="${getLanguage(locale)}">
        <head>
          <meta charset="utf-8" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
          />
          <meta name="viewport" content="width=${viewportWidthPx}" />
          <title>${title}</title>
          ${html.raw`<style>${styles}</style>`}
        </head>
        <body>
          ${sheets.map((sheet) => html`<section class="sheet">${sheet}</section>`)}
        </body>
      </html>`,
  );
}
