/**
 * Page 1 of the certificate is a column of one sheet's height. The photos take the space that the
 * text leaves, and the column grows onto another sheet only when they are at their smallest.
 *
 * The QR's 3 mm margin is a quiet zone of four modules or more for any text over 213 bytes.
 */
export const CERTIFICATE_STYLES = `
  .front-page { display: flex; flex-direction: column; }
  .front-page > .photo-frames { flex: 30 0 72px; min-height: 0; }
  .spacer { flex: 1; max-height: 20px; }
  .letterhead + .spacer { max-height: 4px; }
  .statement { padding-top: 6px; font-size: 14px; line-height: 19px; }
  .certificate-texts { margin-top: 7px; padding: 7px 0 0; border-top: 1px solid var(--border); border-bottom: 0; }
  .certificate-texts > div { min-width: 150px; }
  .certificate-texts dt { color: var(--text); font-weight: 700; }

  .attestation { margin-top: auto; padding-top: 8px; }
  .attestation > .columns { border-top: 2px solid var(--text); }
  .attestation-text { display: flex; flex-direction: column; justify-content: space-between; gap: 5px; padding-top: 2px; }
  .attestation .signature { --signature-height: 56px; }
  .seal-facts { display: grid; grid-template-columns: auto 1fr; gap: 0 12px; align-items: baseline; padding: 4px 8px; background: var(--tint); }
  .seal-facts dd { text-align: right; }
  .seal-facts .total { color: var(--text); font-size: 14px; line-height: 18px; font-weight: 700; }
  .columns > .verification { flex: 0 0 45mm; text-align: center; }
  .qr-code { display: flex; width: 45mm; height: 45mm; margin: 3mm 0; }

  .certificate-item .thumbnail { flex-basis: 144px; }
  .certificate-item { padding-top: 8px; }
  .certificate-closing { align-items: flex-end; }
`;
