import { COLUMN_GAP_PX } from '../pageLayout';

/**
 * Type and colour. The base size, 12 px, prints at 9 pt, and no rule sets a smaller one. Line
 * heights are lengths so that they do not vary with the phone's fonts.
 */
export const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    --text: #14171a;
    --secondary: #454c54;
    --border: #d3d7dc;
    --tint: #f1f2f4;
    --label: #666e77;
    --danger: #b3120f;
    --column-gap: ${COLUMN_GAP_PX}px;
    color: var(--text);
    font: 12px/15px "Helvetica Neue", Roboto, Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h2 { font-size: 15px; line-height: 20px; }
  h3 { font-size: 13px; line-height: 17px; }
  .prose { font-size: 13px; line-height: 17px; }
  .secondary, dt { color: var(--secondary); font-weight: 400; }
  .warning { color: var(--danger); font-weight: 700; }
  .hash { font-family: Menlo, "Liberation Mono", monospace; word-spacing: -3px; }
  .amount { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
  .columns { display: flex; gap: var(--column-gap); }
  .columns > * { flex: 1; min-width: 0; }
  .half-columns > * { flex: 0 0 calc(50% - var(--column-gap) / 2); }
  .split { display: flex; gap: var(--column-gap); justify-content: space-between; align-items: baseline; }
`;
