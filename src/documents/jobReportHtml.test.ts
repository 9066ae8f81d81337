import { buildChangeOrder } from '../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../test/builders/buildJob';
import { buildPhoto } from '../../test/builders/buildPhoto';
import { buildReading } from '../../test/builders/buildReading';
import { buildSignature } from '../../test/builders/buildSignature';
import { buildDocumentOptions } from '../../test/documents/builders/buildDocumentOptions';
import { buildJobReportDocument } from '../../test/documents/builders/buildJobReportDocument';
import { extractBodyText } from '../../test/documents/support/extractBodyText';
import { saveSealedJob } from '../../test/scenarios/saveSealedJob';
import type { ChangeOrder } from '../domain/changeOrder/changeOrder';
import type { JobRecord } from '../domain/job/jobRecord';
import { REPORT_SECTIONS, type ReportSelection } from '../domain/report/reportSelection';
import { renderJobReportHtml } from './jobReportHtml';

const CLOSURE = {
  reason: 'Not needed',
  cancelledAtUtc: '2027-03-02T09:30:00.000Z',
  utcOffsetMinutes: 0,
};

function renderHtml(recordOverrides: Partial<JobRecord>, selection?: ReportSelection) {
  const document = buildJobReportDocument(buildJobRecord(recordOverrides), selection);
  return renderJobReportHtml(document, buildDocumentOptions());
}

function renderText(recordOverrides: Partial<JobRecord>, selection?: ReportSelection) {
  return extractBodyText(renderHtml(recordOverrides, selection));
}

describe('photos', () => {
  it('prints the latest After beside its Before, then a selected earlier After', () => {
    const photos = [
      buildPhoto({ kind: 'before', pairId: 'pair' }),
      buildPhoto({ kind: 'after', pairId: 'pair', caption: 'First attempt' }),
      buildPhoto({ kind: 'after', pairId: 'pair', caption: 'Second attempt' }),
    ];
    const selection = { sections: REPORT_SECTIONS, photoIds: new Set(photos.map(({ id }) => id)) };

    expect(renderText({ photos }, selection)).toMatch(
      /Pair 1: Before Pair 1: After .*Second attempt .* Pair 1: Earlier After .*First attempt/,
    );
  });

  it('omits the photos of change orders together with their section', () => {
    const photo = buildPhoto({ kind: 'unexpected', caption: 'Rot' });
    const changeOrders = [buildChangeOrder({ photoIds: [photo.id] })];
    const selection = { sections: ['otherPhotos' as const], photoIds: new Set([photo.id]) };

    expect(renderText({ photos: [photo], changeOrders }, selection)).not.toContain('Rot');
  });

  it('marks a Before photo that has no After', () => {
    const photos = [buildPhoto({ kind: 'before', pairId: 'pair' })];

    expect(renderText({ photos })).toContain('Pair 1: Before only');
  });

  it('prints a progress photo with its caption and stamp', () => {
    const photos = [buildPhoto({ kind: 'progress', caption: 'Underlayment down' })];

    expect(renderText({ photos })).toContain('Underlayment down Local time Mar 1, 2027, 10:00 AM');
  });

  it("titles a progress photo with its reading's label", () => {
    const photos = [buildPhoto({ kind: 'progress', reading: buildReading({ label: 'Primer' }) })];

    expect(renderText({ photos })).toContain('Progress: Primer');
  });

  it('prints a photo with each change order that uses it', () => {
    const photo = buildPhoto({ kind: 'unexpected' });
    const changeOrders = [
      buildChangeOrder({ number: 2, photoIds: [photo.id] }),
      buildChangeOrder({ number: 5, photoIds: [photo.id] }),
    ];

    expect(renderText({ photos: [photo], changeOrders })).toMatch(
      /Change order 2 .* No\. 2, photo 1 of 1 .* Change order 5 .* No\. 5, photo 1 of 1/,
    );
  });

  it('omits a section that has no photos', () => {
    expect(renderText({ photos: [] })).not.toContain('Progress and other photos');
  });
});

describe('readings', () => {
  it('prints the values of a reading, and a warning for a margin below 3 °C', () => {
    const readings = [buildReading({ label: 'Primer', ambientC: 20, rhPct: 50, surfaceC: 12 })];

    expect(renderText({ readings })).toContain(
      'Mar 1, 2027, 10:00 AM Primer 20.0 °C 50% 12.0 °C 9.3 °C 2.7 °C Condensation risk',
    );
  });

  it('prints the readings between the pairs and the progress photos', () => {
    const photos = [
      buildPhoto({ kind: 'before', pairId: 'pair' }),
      buildPhoto({ kind: 'progress' }),
    ];

    expect(renderText({ photos, readings: [buildReading()] })).toMatch(
      /Before and after .* Readings .* Progress and other photos/,
    );
  });

  it('prints no warning for a safe margin', () => {
    expect(renderText({ readings: [buildReading({ surfaceC: 18 })] })).not.toContain(
      'Condensation',
    );
  });
});

describe('change orders', () => {
  it.each<[Partial<ChangeOrder>, string]>([
    [
      { status: 'declined', cancellation: CLOSURE },
      'Declined on Mar 2, 2027, 9:30 AM. Reason: Not needed',
    ],
    [
      { status: 'voided', cancellation: CLOSURE },
      'Voided on Mar 2, 2027, 9:30 AM. Reason: Not needed',
    ],
    [
      {
        approvalNote: {
          approverName: 'Dana',
          method: 'phone',
          approvedOn: '2027-03-02',
          contentHash: null,
          totalMinor: 20_750,
          attachmentIds: [],
        },
      },
      "Pending $207.50 Contractor's note: Dana approved by phone on Mar 2, 2027.",
    ],
  ])('explains the status of %j', (overrides, expectedText) => {
    expect(renderText({ changeOrders: [buildChangeOrder(overrides)] })).toContain(expectedText);
  });

  it('prints the signer of an authorized change order', () => {
    const signature = buildSignature({ signerName: 'Morgan Reyes' });
    const changeOrders = [buildChangeOrder({ status: 'authorized', signatureId: signature.id })];

    expect(renderText({ changeOrders, signatures: [signature] })).toContain(
      'Morgan Reyes Client, signed Mar 1, 2027, 10:00 AM',
    );
  });

  it('totals only the authorized change orders, and states the pending amount separately', () => {
    const changeOrders = [
      buildChangeOrder({ status: 'authorized' }),
      buildChangeOrder({ status: 'voided', cancellation: CLOSURE }),
      buildChangeOrder({ status: 'pending' }),
      buildChangeOrder({ status: 'pending' }),
    ];

    expect(renderText({ changeOrders })).toMatch(
      /Authorized changes \$207\.50 .* Not in the totals: 2 pending change orders for \$415\.00/,
    );
  });

  it('says when there are none', () => {
    expect(renderText({ changeOrders: [] })).toContain('This job has no change orders.');
  });
});

describe('the whole report', () => {
  it('omits the job notes', () => {
    expect(renderHtml({ job: buildJob({ notes: 'Slow to pay' }) })).not.toContain('Slow to pay');
  });

  it('escapes markup in captions, reading labels and reasons', () => {
    const html = renderHtml({
      photos: [buildPhoto({ caption: '<script>' })],
      readings: [buildReading({ label: '<script>' })],
      changeOrders: [
        buildChangeOrder({ status: 'declined', cancellation: { ...CLOSURE, reason: '<script>' } }),
      ],
    });

    expect(html.match(/&lt;script&gt;/g)).toHaveLength(3);
    expect(html).not.toContain('<script');
  });

  it('lists the fingerprint of each key that sealed its content, once', () => {
    const photos = [buildPhoto(), buildPhoto({ keyFingerprint: 'abcd'.repeat(8) })];

    expect(renderText({ photos }).match(/Key fingerprint \w+/g)).toEqual([
      'Key fingerprint 21FE',
      'Key fingerprint ABCD',
    ]);
  });
});

it('does not call a job certified once a further change order is signed', async () => {
  const { job } = await saveSealedJob();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();

  const html = renderJobReportHtml(
    buildJobReportDocument(await job.loadRecord()),
    buildDocumentOptions(),
  );

  expect(html).toContain('Changed since issue');
  expect(html).not.toContain('Certified');
});
