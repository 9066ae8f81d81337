/**
 * On page 1, `.evidence` fills the height that `.attestation` leaves. Its photos take the space
 * that its text leaves, and it grows only when they are at their smallest. `.attestation` is not
 * part of that flex column, because WebKit would then break a page through the QR.
 *
 * The QR's 3 mm margin is a quiet zone of four modules or more for any text over 213 bytes.
 */
export const CERTIFICATE_STYLES = `
  body { --attestation-height: 234px; }

  .evidence {
    display: flex;
    flex-direction: column;
    min-height: calc(var(--page-height) - var(--attestation-height));
  }
  .evidence > .photo-frames { flex: 30 0 72px; min-height: 0; }
  .spacer { flex: 1; max-height: 22px; }
  .letterhead + .spacer { max-height: 4px; }
  .statement { padding-top: 6px; font-size: 14px; line-height: 19px; }
  .certificate-texts { margin-top: 7px; padding: 7px 0 0; border-width: 1px 0 0; }
  .certificate-texts > div { min-width: 150px; }
  .certificate-texts dt { color: var(--text); font-weight: 700; }

  .attestation { display: grid; min-height: var(--attestation-height); padding-top: 8px; }
  .attestation > .columns { border-top: 2px solid var(--text); }
  .attestation-text { display: grid; grid-template-rows: 1fr; gap: 5px; padding-top: 6px; }
  .attestation .signature { display: flex; flex-direction: column; }
  .attestation .signature-line { flex: 1 0 32px; max-height: 76px; }
  .seal-details { padding: 4px 8px; background: var(--tint); }
  .seal-details .total > * { color: var(--text); font-size: 14px; line-height: 18px; font-weight: 700; }
  .columns > .verification { flex: 0 0 45mm; text-align: center; }
  .qr-code { display: flex; width: 45mm; height: 45mm; margin: 3mm 0; }

  .certificate-item { padding-top: 8px; }
  .certificate-item .thumbnail { flex-basis: 144px; }
  .certificate-closing { align-items: flex-end; }
`;
