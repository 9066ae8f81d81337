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
