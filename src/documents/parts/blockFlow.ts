import { html, type SafeHtml } from '@remix-run/html-template';

/**
 * Renders `blocks` so that pages break between them, and never between `heading` and the first.
 * A block that is taller than a page still flows onto the next.
 */
export function renderBlockFlow(heading: SafeHtml, blocks: readonly SafeHtml[]): SafeHtml {
  const [firstBlock, ...otherBlocks] = blocks;
  return html`
    <div class="unbroken">${heading} ${firstBlock}</div>
    ${otherBlocks.map((block) => html`<div class="unbroken">${block}</div>`)}
  `;
}

/** Renders `blocks` under the heading `title`, or nothing when `blocks` is empty. */
export function renderSection(title: string, blocks: readonly SafeHtml[]): SafeHtml | null {
  if (blocks.length === 0) return null;
  return renderBlockFlow(html`<h2 class="section-heading">${title}</h2>`, blocks);
}
