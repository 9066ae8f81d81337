import { html, type SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';

/** Splits `text` at its line breaks, and drops blank lines. */
export function splitLines(text: string): string[] {
  return compact(text.split('\n').map((line) => line.trim()));
}

/** Renders each line of `text` as a paragraph with its own writing direction. */
export function renderParagraphs(text: string): SafeHtml[] {
  return splitLines(text).map((line) => html`<p dir="auto">${line}</p>`);
}

/** Joins the non-empty `texts` with dots. Right-to-left text cannot reorder its neighbours. */
export function renderInlineList(texts: readonly string[]): SafeHtml[] {
  return compact(texts).map((text, index) => html`${index > 0 ? ' · ' : ''}<bdi>${text}</bdi>`);
}
