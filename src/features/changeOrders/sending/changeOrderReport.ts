import { compact, partition } from 'es-toolkit';

import { listWeightedPhotos, PHOTO_WEIGHTS } from '../../../common/printing/PrintableDocument';
import { createDocumentMessage } from '../../../common/sharing/documentMessage';
import type { Report } from '../../../common/sharing/Report';
import { renderChangeOrderHtml } from '../../../documents/changeOrderHtml';
import type { ChangeOrderDocument, ChangeOrderGroup } from '../../../documents/documentInputs';
import { formatChangeOrderNumbers, formatNumberRanges } from '../../../documents/referenceText';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { summarizeParties } from '../../../domain/pdf/documentSummary';
import { listStatusTotals } from '../../../domain/pdf/statusTotals';
import type { Business } from '../../../domain/profile/profile';

function formatGroupNumbers(groups: readonly ChangeOrderGroup[]): string {
  return formatChangeOrderNumbers(
    groups.flatMap(({ entries }) => entries.map(({ content }) => content.number)),
  );
}

function formatIntroduction(groups: readonly ChangeOrderGroup[]): string {
  const [pendingGroups, signedGroups] = partition(
    groups,
    ({ clientSignature }) => clientSignature === null,
  );
  return compact([
    pendingGroups.length > 0 &&
      `Please review ${formatGroupNumbers(pendingGroups)}, attached for your approval.`,
    signedGroups.length > 0 &&
      `Your signed copy of ${formatGroupNumbers(signedGroups)} is attached.`,
  ]).join(' ');
}

export function createChangeOrderReport(
  record: JobRecord,
  business: Business,
  changeOrderDocument: ChangeOrderDocument,
): Report {
  const { groups, createdOn } = changeOrderDocument;
  const snapshots = groups.flatMap(({ entries }) =>
    entries.flatMap(({ content }) => content.photos),
  );
  const changeOrders = groups.flatMap(({ entries }) =>
    entries.map(({ changeOrder }) => changeOrder),
  );
  return {
    summary: {
      ...summarizeParties(business, record.job),
      kind: 'changeOrder',
      number: formatNumberRanges(changeOrders.map(({ number }) => number)),
      date: createdOn,
      totals: listStatusTotals(changeOrders),
    },
    photos: listWeightedPhotos(record, snapshots, PHOTO_WEIGHTS.changeOrder),
    readings: record.readings,
    renderHtml: (options) => renderChangeOrderHtml(changeOrderDocument, options),
    message: createDocumentMessage({
      locale: 'en-US',
      documentName: formatGroupNumbers(groups),
      introduction: formatIntroduction(groups),
      business,
      job: record.job,
      date: createdOn,
    }),
  };
}
