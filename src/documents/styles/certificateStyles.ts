/**
 * On page 1, `.front-content` fills the height that `.attestation` leaves. `.attestation` is not part of
 * that flex column, because WebKit would then break a page through the QR. frontPageLayout.ts
 * depends on these sizes. 30 px stay free, for a long signer's name or statement.
 *
 * The QR's 3 mm margin is a quiet zone of four modules or more for any text over 251 bytes.
 */
export const CERTIFICATE_STYLES = `
  body { --attestation-height: 205px; }

  .front-content { display: flex; flex-direction: column; padding-bottom: 8px; }
  .full-height { min-height: calc(var(--page-height) - var(--attestation-height) - 30px); }
  .spacer { flex: 1; max-height: 24px; }
  .texts-and-price { display: flex; align-items: flex-start; gap: 24px; margin-top: 8px; border-top: 1px solid var(--text); }
  .certificate-texts { flex: 1; min-width: 0; }
  .certificate-texts dt { padding-top: 6px; }
  .certificate-texts b { color: var(--text); }
  .price { flex: 0 0 220px; background: var(--tint); }
  .price > .split { gap: 6px; margin: 3px 12px; }
  .price > .balanceDue, .price > .balanceDue dt { color: var(--text); font-weight: 700; }
  .side-by-side { display: flex; justify-content: center; gap: 18px; }
  .side-by-side > :first-child { flex: 0 0 460px; min-width: 0; }
  .side-column { flex: 1; min-width: 0; }
  .side-column .price { display: flow-root; margin: 10px 0 4px; }

  .attestation { display: flex; gap: 24px; min-height: var(--attestation-height); border-top: 1px solid var(--text); }
  .attestation-text { flex: 1; min-width: 0; display: grid; align-content: space-between; gap: 4px; padding-top: 9px; }
  .qr-code { display: flex; width: 48mm; height: 48mm; margin: 3mm 0; }

  .certificate-item { margin-top: 7px; padding-top: 7px; border-top: 1px solid var(--text); }
  .certificate-item .item-heading { margin: 0; padding: 0 0 2px; border: 0; }
  .certificate-item small { display: inline-block; padding-left: 6px; font-size: 12px; }
  .photo-note { display: flex; flex-wrap: wrap; column-gap: 10px; padding-top: 2px; }
`;
