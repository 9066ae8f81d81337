/** The rules of the shared parts, in the order in which a document uses them. */
export const PART_STYLES = `
  .letterhead { display: flex; align-items: center; gap: 14px; padding-bottom: 9px; border-bottom: 4px solid var(--accent); }
  .logo { flex: none; max-width: 150px; max-height: 42px; }
  .business-name { flex: 1 1 30%; font-size: 19px; line-height: 22px; font-weight: 700; letter-spacing: -0.3px; }
  .business-name.long { font-size: 14px; line-height: 16px; }
  .business-details { max-width: 62%; text-align: right; }
  .title { align-items: flex-end; padding-top: 12px; }
  .title h1 { flex: none; font-size: 30px; line-height: 34px; letter-spacing: -0.8px; }
  .title > div { padding-bottom: 3px; text-align: right; }
  .sheet-header { padding-bottom: 6px; border-bottom: 4px solid var(--accent); }
  .sheet-header bdi, .business-details bdi { display: inline-block; }
  .sheet-title { padding-top: 10px; font-size: 21px; line-height: 24px; letter-spacing: -0.4px; }

  .details { display: flex; gap: var(--column-gap); padding-top: 8px; }
  .details > div { flex: 1 1 auto; min-width: 110px; }
  .details > .dates { flex: none; display: grid; grid: none / auto auto; align-content: start; }
  .dates dd { padding-left: 8px; text-align: right; }

  .section-heading { margin-top: 22px; padding-bottom: 4px; font-size: 18px; line-height: 22px; letter-spacing: -0.3px; }
  .paragraph { padding-top: 8px; }
  .notice { margin-top: 10px; padding: 2px 0 2px 12px; border-left: 4px solid var(--accent); }
  .long-text { max-width: 600px; padding-top: 3px; }
  .long-text.after-blank-line { padding-top: 11px; }

  .photo-heading { margin-top: 10px; padding: 3px 8px; background: var(--text); color: #fff; }
  .photo-heading.after { background: var(--accent); color: var(--accent-text); }
  .photo-frames > .photo-frame { height: var(--frame-height); }
  .photo-captions { padding-top: 4px; }
  .photo-frame { position: relative; background: var(--tint); }
  .photo-frame img, .markup { position: absolute; width: 100%; height: 100%; object-fit: contain; }
  .imported-label { position: absolute; bottom: 0; padding: 0 6px; border: 1px solid; background: #fff; font-weight: 700; }
  .placeholder {
    display: flex;
    align-items: center;
    justify-content: center;
    padding: 12px;
    border: 1px dashed var(--secondary);
    color: var(--secondary);
    text-align: center;
  }
  .caption { font-weight: 700; }
  .stamp { display: flex; flex-wrap: wrap; align-content: flex-start; column-gap: 8px; color: var(--secondary); }
  .stamp dt, .stamp dd { display: inline; }
  .stamp .utcTime dt { display: none; }
  .stamp dt { color: var(--label); }
  .single-photo .stamp { flex-direction: column; gap: 2px; }
  .columns > .thumbnail { flex: 0 0 var(--frame-width); }
  .thumbnail .photo-frame { height: var(--frame-height); }
  .thumbnail figcaption { padding-top: 3px; }

  .item { padding-top: 14px; }
  .item-heading { margin-bottom: 6px; padding-top: 7px; border-top: 1px solid var(--text); }
  .section-heading + .item { padding-top: 2px; }
  .item-heading h3 { flex: 1; }
  .item-heading .amount { font-size: 14px; font-weight: 700; }
  .item-description { padding-bottom: 3px; }
  .item-effects { font-weight: 700; }
  .cancelled .item-effects { font-weight: 400; text-decoration: line-through; }
  .item-note { padding-bottom: 6px; }
  .status { margin-left: 8px; padding: 0 6px; border: 1px solid; background: #fff; font-size: 12px; }
  .cost-row { padding: 1px 0; border-top: 1px solid var(--border); gap: 10px; }
  .cost-row > :first-child { flex: 1 0 25%; }
  .cost-row .amount { min-width: 60px; }

  .totals { display: flex; margin-top: 10px; background: var(--tint); break-inside: avoid; }
  .totals > div, .headline-total { flex: 1 1 auto; padding: 7px 12px; }
  .totals dd { font-size: 16px; line-height: 28px; }
  .headline-total { background: var(--accent); color: var(--accent-text); }
  .headline-total dt { color: inherit; font-weight: 700; }
  .headline-total dd { font-size: 25px; line-height: 28px; font-weight: 700; letter-spacing: -0.5px; }
  .outdated { --accent: var(--tint); --accent-text: var(--text); }
  .outdated dd { font-size: 16px; }
  .summary { padding-top: 4px; }
  .summary-row { gap: 12px; padding: 2px 0; }
  .summary-row + .summary-row { border-top: 1px solid var(--border); }
  .summary-row > b { min-width: 16px; }
  .summary-row > p { flex: 1; }
  .summary-row > .amount { min-width: 72px; }

  .signatures { display: flex; flex-wrap: wrap; column-gap: var(--column-gap); }
  .signatures > div { flex: 1 0 22%; max-width: 48%; padding-top: 6px; }
  .signatures .signature-line { height: 36px; }
  .signature-line { position: relative; height: 48px; margin-bottom: 3px; border-bottom: 1px solid; }
  .signature-line svg {
    position: absolute;
    width: 100%;
    height: 100%;
    overflow: visible;
    fill: none;
    stroke: var(--text);
    stroke-width: 4.5;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .paper-mark { position: absolute; bottom: 4px; font-size: 14px; }
  .attachment-frame { height: 760px; }
  .signed-at { display: inline-block; }

  .readings { width: 100%; border-collapse: collapse; table-layout: fixed; }
  .readings tr { border-bottom: 1px solid var(--border); vertical-align: top; }
  .readings tr > * { padding: 3px 0; }
  .readings tr > :last-child { padding-left: 14px; }
  .readings th { color: var(--secondary); font-weight: 400; text-align: left; }
  .readings th.amount { width: 68px; padding-left: 6px; text-align: right; }
  .time-column { width: 170px; }
  .warning-column { width: 124px; }

  .seal-note { break-inside: avoid; margin-top: 10px; padding-top: 5px; border-top: 1px solid var(--border); }
`;
