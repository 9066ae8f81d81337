import { html, type SafeHtml } from '@remix-run/html-template';

function renderUnbroken(content: SafeHtml): SafeHtml {
  return html`<div class="unbroken">${content}</div>`;
}

/**
 * Renders `blocks` so that pages break between them. `heading` stays with the first block and
 * `closing` with the last. Whatever is taller than a page still flows onto the next.
 */
export function renderBlockFlow(
  heading: SafeHtml | null,
  blocks: readonly SafeHtml[],
  closing?: SafeHtml,
): SafeHtml {
  const [firstBlock, ...otherBlocks] = blocks;
  const unbrokenBlocks = [html`${heading} ${firstBlock}`, ...otherBlocks].map(renderUnbroken);
  const ending = html`${unbrokenBlocks.at(-1)} ${closing && renderUnbroken(closing)}`;
  // A single block stays on its page even if `closing` does not fit under it.
  if (otherBlocks.length === 0) return ending;
  return html`${unbrokenBlocks.slice(0, -1)} ${renderUnbroken(ending)}`;
}

export function renderSectionHeading(title: string): SafeHtml {
  return html`<h2 class="section-heading">${title}</h2>`;
}

/** Renders `blocks` under the heading `title`, or nothing when `blocks` is empty. */
export function renderSection(title: string, blocks: readonly SafeHtml[]): SafeHtml | null {
  return blocks.length > 0 ? renderBlockFlow(renderSectionHeading(title), blocks) : null;
}
