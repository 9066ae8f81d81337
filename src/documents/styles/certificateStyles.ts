/**
 * Page 1 of the certificate is a column of one sheet's height. The photos take the space that the
 * text leaves, and the column grows onto another sheet only when they are at their smallest.
 */
export const CERTIFICATE_STYLES = `
  .front-page { display: flex; flex-direction: column; }
  .front-page > .photo-frames { flex: 1 0 96px; min-height: 0; }
  .certificate-texts { margin-top: 7px; padding: 7px 0 0; border-top: 1px solid var(--border); border-bottom: 0; }
  .certificate-texts dt { color: var(--text); font-weight: 700; }

  .attestation { margin-top: auto; padding-top: 8px; }
  .attestation > .columns { gap: 8px; border-top: 2px solid var(--text); padding-top: 2px; }
  .attestation-text { display: flex; flex-direction: column; justify-content: space-between; gap: 5px; }
  .seal-facts { display: grid; grid-template-columns: auto 1fr; gap: 0 12px; align-items: baseline; padding: 4px 8px; background: var(--tint); }
  .seal-facts dd { text-align: right; }
  .seal-facts .total { color: var(--text); font-size: 14px; line-height: 18px; font-weight: 700; }
  .columns > .verification { flex: 0 0 45mm; text-align: center; }
  .qr-code { display: flex; width: 45mm; height: 45mm; }

  .certificate-items .thumbnail { flex-basis: 144px; }
  .certificate-items .photo-frame { height: 108px; }
`;
