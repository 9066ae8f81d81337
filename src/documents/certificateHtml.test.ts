import { buildTerms } from '../../test/builders/buildChangeOrder';
import { buildJob } from '../../test/builders/buildJob';
import { buildPhoto } from '../../test/builders/buildPhoto';
import { buildProfile } from '../../test/builders/buildProfile';
import { buildSignatureInput } from '../../test/builders/buildSignature';
import { KEY_FINGERPRINT } from '../../test/builders/constants';
import { buildCertificateDocument } from '../../test/documents/builders/buildCertificateDocument';
import { buildDocumentOptions } from '../../test/documents/builders/buildDocumentOptions';
import { buildFullCertificateDocument } from '../../test/documents/builders/buildFullCertificateDocument';
import { buildPrintedJobRecord } from '../../test/documents/builders/buildPrintedJobRecord';
import { extractBodyText } from '../../test/documents/support/extractBodyText';
import { buildCertificateContent } from '../domain/certificate/certificateContent';
import type { JobRecord } from '../domain/job/jobRecord';
import { createPhotoSnapshot } from '../domain/photo/photo';
import { renderCertificateHtml } from './certificateHtml';
import type { CertificateDocument } from './documentInputs';

function renderHtml(document: CertificateDocument) {
  return renderCertificateHtml(document, buildDocumentOptions());
}

function renderText(document: CertificateDocument) {
  return extractBodyText(renderHtml(document));
}

function buildDocumentFromRecord(record: JobRecord) {
  const options = {
    pair: {
      id: 'pair',
      before: buildPhoto(),
      after: buildPhoto(),
      numberText: '1',
      earlierAfters: [],
    },
    texts: { workSummary: '', warranty: '', outstandingItems: '' },
    completedOn: '2027-03-01',
  };
  return buildCertificateDocument(
    buildCertificateContent(record, options, buildProfile(), KEY_FINGERPRINT),
  );
}

describe('page 1', () => {
  it.each([
    ['number and version', 'No. 2027-4F3A9C1E, version 1'],
    ['business details', '(845) 555-0142 · office@ridgeline.example · License HIC-204718'],
    ['client and site', 'Client Dana Whitfield Site Main house 27 Orchard Lane'],
    ['dates', 'Started Feb 22, 2027 Completed Feb 26, 2027 Issued Mar 1, 2027'],
    ['stamp position', 'GPS 40.712776, -74.005974 Accuracy ±5 m Heading 90° E magnetic'],
    ['stamp reading', 'Air 20.0 °C, 50% RH Surface 18.0 °C Dew point 9.3 °C Margin 8.7 °C'],
    ['contractor signature', 'Sam Okafor Contractor, signed Mar 1, 2027, 10:00 AM'],
    ['client signature', 'Dana Whitfield Client, signed Mar 1, 2027, 10:00 AM'],
    ['price', 'Final price $15,007.50 Original price $14,800.00 Authorized changes $207.50'],
    ['seal', 'Certificate seal 9F86 D081 884C 7D65'],
    ['key fingerprint', 'Key fingerprint 21FE 31DF A154 A261 626B F854 046F D227'],
  ])('prints the %s', (_name, expectedText) => {
    const document = buildCertificateDocument({
      startedOn: '2027-02-22',
      completedOn: '2027-02-26',
    });

    expect(renderText(document)).toContain(expectedText);
  });

  it('omits the label of an empty optional text', () => {
    expect(renderText(buildCertificateDocument({ warranty: '' }))).not.toContain('Warranty');
  });

  it('keeps the line breaks of a text that fits', () => {
    const document = buildCertificateDocument({
      workSummary: '',
      outstandingItems: 'Vent\nGutter\n\nTrim\nPaint',
    });

    expect(renderHtml(document)).toContain('<p dir="auto">Gutter</p><p dir="auto">Trim</p>');
  });

  it('joins lines that would not fit into one', () => {
    const document = buildCertificateDocument({
      outstandingItems: 'Vent\nGutter\nTrim\nPaint\nCap\nFlue\nSill\nDoor\nStep',
    });

    expect(renderText(document)).toContain('Vent · Gutter · Trim · Paint · Cap');
  });

  it('labels each photo that is missing from photoUris', () => {
    const afterPhoto = createPhotoSnapshot(buildPhoto());
    const document = buildCertificateDocument({ changeOrderCount: 0, afterPhoto });
    const photoUris = new Map([[afterPhoto.stamp.photoId, 'data:image/jpeg;base64,AA==']]);

    const html = renderCertificateHtml(document, buildDocumentOptions({ photoUris }));

    expect(html.match(/Photo could not be read/g)).toHaveLength(1);
  });
});

describe('the preview', () => {
  it('has a blank line for a missing signature', () => {
    const text = renderText({ ...buildCertificateDocument(), clientSignature: null });

    expect(text).toContain('Client signature, name and date');
  });

  it('has a placeholder for the QR code', () => {
    const text = renderText({ ...buildCertificateDocument(), issue: null });

    expect(text).toContain('The QR code is added when the certificate is issued.');
  });
});

describe('the continuation sheet', () => {
  it.each([
    ['position of each item', 'Change order 3 Item 3 of 14'],
    ['cost lines', 'Labor 2 h × $85.00 $170.00 Plywood sheet 2 × $12.50 $25.00'],
    ['signer', 'Morgan Reyes Client, signed Mar 1, 2027, 10:00 AM'],
    ['totals', 'Original price $14,800.00 Authorized changes $2,905.00 Final price $17,705.00'],
  ])('prints the %s', (_name, expectedText) => {
    expect(renderText(buildCertificateDocument({ changeOrderCount: 14 }))).toContain(expectedText);
  });

  it.each([
    'Morgan Reyes',
    'No change to the completion date.',
    'No change to the payment schedule.',
  ])('prints "%s" once for 14 change orders', (text) => {
    expect(renderText(buildCertificateDocument({ changeOrderCount: 14 })).split(text)).toHaveLength(
      2,
    );
  });

  it('omits the final price when the job has no original price', () => {
    const document = buildCertificateDocument({ job: buildJob({ originalPriceMinor: null }) });

    expect(renderText(document)).not.toContain('Final price');
  });

  it('says that there are no change orders when the only change order is pending', () => {
    const record = buildPrintedJobRecord(1, buildTerms({ description: 'Skylight' }));

    const text = renderText(buildDocumentFromRecord(record));

    expect(text).toContain('This job has no authorized change orders.');
    expect(text).not.toContain('Skylight');
  });

  it('throws when the signature of a change order is missing', () => {
    const document = { ...buildCertificateDocument(), changeOrderSignatures: [] };

    expect(() => renderHtml(document)).toThrow(
      'changeOrderSignatures has no signature with sealHash',
    );
  });
});

describe('the whole certificate', () => {
  it('escapes markup in every text', () => {
    const html = renderHtml(buildFullCertificateDocument('<script>'));

    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
  });

  it('escapes quotes in signature strokes', () => {
    const clientSignature = buildSignatureInput({ strokesSvg: 'M0 0" fill="red' });

    const html = renderHtml({ ...buildCertificateDocument(), clientSignature });

    expect(html).toContain('d="M0 0&quot; fill=&quot;red"');
  });

  it('omits the job notes', () => {
    const record = { ...buildPrintedJobRecord(0), job: buildJob({ notes: 'Slow to pay' }) };

    expect(renderHtml(buildDocumentFromRecord(record))).not.toContain('Slow to pay');
  });

  it('states the limits of a seal', () => {
    expect(renderText(buildCertificateDocument())).toContain('a key is not proof of identity');
  });

  it('prints the logo and the accent color', () => {
    const branding = { accentName: 'blue', logoPngBase64: 'AA==' } as const;

    const html = renderCertificateHtml(
      buildCertificateDocument(),
      buildDocumentOptions({ branding }),
    );

    expect(html).toContain('src="data:image/png;base64,AA=="');
    expect(html).toContain('--accent: #1450AA');
  });

  it('declares its language', () => {
    expect(
      renderCertificateHtml(buildCertificateDocument(), buildDocumentOptions({ locale: 'es-US' })),
    ).toContain('<html lang="es">');
  });

  it('prints the end of a warranty that page 1 cuts', () => {
    const warranty = `${'Covers leaks. '.repeat(130)}Excludes hail.`;

    expect(renderText(buildCertificateDocument({ warranty }))).toMatch(
      /Warranty \(in full on a later page\).*Continuation sheet.*Excludes hail/,
    );
  });

  it('makes no legal claim', () => {
    expect(renderText(buildCertificateDocument())).not.toMatch(/legal|binding/i);
  });
});
