/** The rules of the shared parts, in the order in which a document uses them. */
export const PART_STYLES = `
  .letterhead { position: relative; padding-bottom: 7px; border-bottom: 3px solid var(--text); }
  .letterhead::after {
    content: "";
    position: absolute;
    top: 100%;
    width: 72px;
    border-top: 3px solid var(--accent);
  }
  .letterhead h1, .business-name { font-size: 21px; line-height: 25px; letter-spacing: -0.3px; }
  .letterhead h1 { flex: none; font-weight: 400; }
  .business-name { font-weight: 700; }
  .business-name.long { font-size: 15px; line-height: 17px; }
  .letterhead-details { display: flow-root; padding-top: 3px; }
  .document-reference { float: right; max-width: 45%; padding-left: var(--column-gap); font-weight: 700; text-align: right; }

  .details {
    display: flex;
    gap: var(--column-gap);
    padding: 9px 0;
    border: solid var(--border);
    border-width: 0 0 1px;
  }
  .details > div { flex: 1 1 auto; min-width: 110px; }
  .details > .dates { flex: none; display: grid; grid: none / auto auto; align-content: start; }
  .dates dd { padding-left: 8px; text-align: right; }

  .overview { margin-top: 16px; padding: 8px 12px; background: var(--tint); }
  .overview dd { font-size: 17px; line-height: 22px; font-weight: 700; }

  .section-heading { margin-top: 20px; padding-bottom: 4px; border-bottom: 2px solid var(--text); }
  .paragraph { padding-top: 8px; }
  .notice { margin-top: 10px; padding: 8px 12px; border-left: 4px solid var(--text); background: var(--tint); }

  .photo-heading { padding: 8px 0 3px; }
  .unbroken > .photo-heading { padding-top: 14px; }
  .photo-heading > p { flex: none; }
  .photo-frames { height: var(--frame-height); max-height: var(--frame-height); }
  .single-photo > .photo-frame { height: 216px; }
.photo-captions { padding-top: 5px; }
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
  .caption { padding-bottom: 2px; font-style: italic; font-synthesis: none; }
  .stamp { display: flex; flex-wrap: wrap; align-content: flex-start; }
  .stamp > div { display: flex; min-width: 57%; }
  .stamp dt { flex: none; min-width: 63px; padding-right: 4px; }
  .stamp dd { padding-right: 6px; }
  .stamp > .trailing { min-width: 0; }
  .stamp > .trailing dt { min-width: 57px; }
  .stamp > .trailing dd { padding-right: 0; }
  .columns > .thumbnail { flex: 0 0 calc((100% - 2 * var(--column-gap)) / 3); }
  .thumbnail .photo-frame { aspect-ratio: 4 / 3; margin-bottom: 3px; }

  .item { padding-top: 12px; }
  .item-heading { margin-bottom: 6px; padding: 3px 8px; background: var(--tint); }
  .item-heading h3 { flex: 1; }
  .item-heading .amount { font-size: 13px; font-weight: 700; }
  .item-terms:last-child { padding-right: 8px; }
  .item-terms:first-child { padding-left: 8px; }
  .item-description { padding-bottom: 4px; }
  .item-effects { padding-top: 3px; border-top: 1px solid var(--border); color: var(--secondary); }
  .item-note { padding: 0 8px 6px; }
  .item .signature { flex: 0 0 148px; }
  .status { margin-left: 8px; padding: 0 6px; border: 1px solid; background: #fff; font-size: 12px; }
  .cost-row { padding: 1px 0; border-top: 1px solid var(--border); gap: 10px; }
  .cost-row > :first-child { flex: 1 0 25%; }
  .cost-row .amount { min-width: 60px; }

  .totals { width: 50%; margin-left: auto; padding-top: 10px; }
  .totals > div { padding: 2px 8px; font-size: 13px; line-height: 17px; }
  .totals > :last-child { margin-top: 2px; padding: 5px 8px; border-top: 2px solid var(--text); background: var(--tint); }
  .totals > :last-child > * { color: var(--text); font-size: 15px; font-weight: 700; }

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
  .readings th.amount { width: 64px; text-align: right; }
  .time-column { width: 152px; }
  .warning-column { width: 124px; }

  .seal-note { margin-top: 20px; padding-top: 5px; border-top: 1px solid var(--border); }
`;
