import { buildChangeOrder, buildTerms } from '../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../test/builders/buildJob';
import { buildPhoto } from '../../test/builders/buildPhoto';
import { buildSignature } from '../../test/builders/buildSignature';
import { buildChangeOrderGroup } from '../../test/documents/builders/buildChangeOrderGroup';
import { buildDocumentOptions } from '../../test/documents/builders/buildDocumentOptions';
import { buildPrintedJobRecord } from '../../test/documents/builders/buildPrintedJobRecord';
import { extractBodyText } from '../../test/documents/support/extractBodyText';
import { renderChangeOrderHtml } from './changeOrderHtml';
import type { ChangeOrderGroup } from './documentInputs';

function renderHtml(group: ChangeOrderGroup, options = buildDocumentOptions()) {
  return renderChangeOrderHtml({ groups: [group], createdOn: '2027-03-02' }, options);
}

function renderText(group: ChangeOrderGroup) {
  return extractBodyText(renderHtml(group));
}

function buildSignedGroup(record = buildPrintedJobRecord(1)) {
  const clientSignature = buildSignature({ consentText: 'I agree to sign on this phone.' });
  return buildChangeOrderGroup(record, { clientSignature });
}

describe('a change order', () => {
  it.each([
    [{ kind: 'charge' }, 'Change order 1 Pending $207.50'],
    [{ description: 'Sister two rafters' }, 'Sister two rafters Labor 2 h × $85.00 $170.00'],
    [{ kind: 'credit' }, 'Credit -$207.50'],
    [{ scheduleChangeDays: 0 }, 'No change to the completion date.'],
    [{ scheduleChangeDays: 2 }, 'Completion moves 2 days later.'],
    [{ paymentChange: '' }, 'No change to the payment schedule.'],
    [{ paymentChange: 'Due Friday' }, 'Payments: Due Friday'],
  ] as const)('with %j states "%s"', (termOverrides, expectedText) => {
    const record = buildPrintedJobRecord(1, buildTerms(termOverrides));

    expect(renderText(buildChangeOrderGroup(record))).toContain(expectedText);
  });

  it('shows all of its photos in order', () => {
    const photoIds = ['a', 'b', 'c', 'd', 'e'];
    const record = buildJobRecord({
      photos: photoIds.map((photoId) => buildPhoto({ photoId })),
      changeOrders: [buildChangeOrder({ photoIds })],
    });
    const photoUris = new Map(photoIds.map((photoId) => [photoId, `data:,${photoId}`]));

    const html = renderHtml(buildChangeOrderGroup(record), buildDocumentOptions({ photoUris }));

    expect(html.match(/(?<=src="data:,)\w/g)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('escapes markup in its description, materials and payment change', () => {
    const terms = buildTerms({
      description: '<script>',
      materials: [{ name: '<script>', qty: 1, unitCostMinor: 100 }],
      paymentChange: '<script>',
    });

    const html = renderHtml(buildChangeOrderGroup(buildPrintedJobRecord(1, terms)));

    expect(html.match(/&lt;script&gt;/g)).toHaveLength(3);
    expect(html).not.toContain('<script');
  });
});

describe('a group for approval', () => {
  it.each([
    ['way to approve', "To approve it, sign on the contractor's phone, or sign the line"],
    [
      'totals',
      'Original price $14,800.00 Earlier changes $0.00 This change $415.00 New total $15,215.00',
    ],
    ['authorization', 'By signing, I authorize change orders 1–2 as described above'],
    ['lines to sign', 'Client signature, name and date Contractor signature, name and date'],
    ['key fingerprint', 'Key fingerprint 21FE 31DF A154 A261 626B F854 046F D227'],
  ])('prints the %s', (_name, expectedText) => {
    expect(renderText(buildChangeOrderGroup(buildPrintedJobRecord(2)))).toContain(expectedText);
  });

  it('makes no legal claim', () => {
    expect(renderText(buildChangeOrderGroup(buildPrintedJobRecord(1)))).not.toMatch(
      /legal|binding/i,
    );
  });

  it('omits the job notes', () => {
    const record = { ...buildPrintedJobRecord(1), job: buildJob({ notes: 'Slow to pay' }) };

    expect(renderHtml(buildChangeOrderGroup(record))).not.toContain('Slow to pay');
  });
});

describe('a signed group', () => {
  it("is labelled as the client's copy", () => {
    expect(renderText(buildSignedGroup())).toContain("Client's copy. Signed by Dana Whitfield.");
  });

  it('prints the consent that was shown', () => {
    expect(renderText(buildSignedGroup())).toContain('I agree to sign on this phone.');
  });

  it('has no blank line to sign', () => {
    expect(renderText(buildSignedGroup())).not.toContain('signature, name and date');
  });

  it('prints the countersignature', () => {
    const contractorSignature = buildSignature({ role: 'contractor', signerName: 'Sam Okafor' });

    expect(renderText({ ...buildSignedGroup(), contractorSignature })).toContain(
      'Sam Okafor Contractor, signed',
    );
  });

  it('says when it shows only some of the signed change orders', () => {
    const group = buildSignedGroup(buildPrintedJobRecord(3));

    expect(renderText({ ...group, entries: group.entries.slice(2) })).toContain(
      'This copy shows only change order 3. The totals and the signature cover change orders 1–3.',
    );
  });

  it('has no notice when every change order is shown and none is voided', () => {
    expect(renderText(buildSignedGroup())).not.toMatch(/shows only|Voided/);
  });

  it.each([
    'Voided on Mar 2, 2027, 9:30 AM. Reason: Entered twice',
    'Voided since signing: change order 1. The totals are as signed, and still include the voided $207.50.',
  ])('states "%s" for a voided change order', (expectedText) => {
    const cancellation = {
      reason: 'Entered twice',
      cancelledAtUtc: '2027-03-02T09:30:00.000Z',
      utcOffsetMinutes: 0,
    };
    const record = buildJobRecord({
      changeOrders: [buildChangeOrder({ status: 'voided', cancellation })],
    });

    expect(renderText(buildSignedGroup(record))).toContain(expectedText);
  });
});
