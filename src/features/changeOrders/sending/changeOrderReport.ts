import { differenceBy, sortBy, sumBy } from 'es-toolkit';
import { listWeightedPhotos, PHOTO_WEIGHTS } from '../../../common/printing/PrintableDocument';
import { createDocumentMessage } from '../../../common/sharing/documentMessage';
import type { Report } from '../../../common/sharing/Report';
import { renderChangeOrderHtml } from '../../../documents/changeOrderHtml';
import { getGroupPurpose, getNumberValues } from '../../../documents/changeOrderWording';
import type {
  ChangeOrderDocument,
  ChangeOrderGroup,
  CurrentTotals,
} from '../../../documents/documentInputs';
import { formatNumberRanges } from '../../../documents/referenceText';
import type { DeliverySubject } from '../../../domain/approval/delivery';
import { formatJobNumber } from '../../../domain/certificate/certificateVersions';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { listReviewContents } from '../../../domain/changeOrder/changeOrderContent';
import { sumAuthorizedMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { listSentOffers } from '../../../domain/changeOrder/sentContent';
import { createJobSnapshot } from '../../../domain/job/job';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { summarizeJob, summarizeParties } from '../../../domain/pdf/documentSummary';
import { listStatusTotals, listUncancelledChangeOrders } from '../../../domain/pdf/statusTotals';
import type { Business } from '../../../domain/profile/profile';
import { getTranslator } from '../../../domain/text/translation';
import { formatIntroduction } from './changeOrderIntroduction';

/** Returns nothing unless the totals of a copy or void notice could be mistaken for the current ones. */
function findCurrentTotals(
  record: JobRecord,
  groups: readonly ChangeOrderGroup[],
): CurrentTotals | undefined {
  const { job, changeOrders } = record;
  const authorizedMinor = sumAuthorizedMinor(changeOrders);
  const voidedChangeOrders = [
    ...filterByStatus(changeOrders, 'voided').filter(({ signatureId }) => signatureId !== null),
    ...listSentOffers(record, 'voided').map(({ changeOrder }) => changeOrder),
  ];
  const isOutdated = ({ summary }: ChangeOrderGroup): boolean =>
    voidedChangeOrders.length > 0 ||
    summary.job.originalPriceMinor !== job.originalPriceMinor ||
    summary.earlierChangesMinor + summary.thisChangeMinor !== authorizedMinor;
  if (!groups.some((group) => getGroupPurpose(group) !== 'approval' && isOutdated(group))) {
    return undefined;
  }
  return {
    job: createJobSnapshot(job),
    authorizedMinor,
    voidedChangeOrders: sortBy(voidedChangeOrders, ['number']),
  };
}

function createDeliverySubject(group: ChangeOrderGroup): DeliverySubject {
  const { summary, entries } = group;
  const changeOrderContents = entries.map(({ content }) => content);
  return {
    purpose: getGroupPurpose(group) === 'approval' ? 'approval' : 'copy',
    contents: listReviewContents({ summary, changeOrderContents }),
    totalMinor: sumBy(changeOrderContents, ({ costs }) => costs.totalMinor),
  };
}

/** `clientLocale` is the locale of the message. Each group prints in its own language. */
export function createChangeOrderReport(
  record: JobRecord,
  business: Business,
  { groups, createdOn }: Pick<ChangeOrderDocument, 'groups' | 'createdOn'>,
  clientLocale: string,
): Report {
  const t = getTranslator(clientLocale);
  const contents = groups.flatMap(({ entries }) => entries.map(({ content }) => content));
  const changeOrders = groups.flatMap(({ entries }) =>
    entries.map(({ changeOrder }) => changeOrder),
  );
  const sentChangeOrders = listSentOffers(record, 'pending').map(({ changeOrder }) => changeOrder);
  const changeOrderDocument: ChangeOrderDocument = {
    groups,
    createdOn,
    currentTotals: findCurrentTotals(record, groups),
    otherSentChangeOrders: differenceBy(sentChangeOrders, changeOrders, ({ id }) => id),
  };
  const numbers = changeOrders.map(({ number }) => number);
  return {
    summary: {
      ...summarizeParties(business, record.job),
      kind: 'changeOrder',
      number: formatNumberRanges(numbers),
      date: createdOn,
      totals: listStatusTotals(changeOrders),
      job: {
        ...summarizeJob(record),
        changeOrderIds: listUncancelledChangeOrders(changeOrders).map(({ id }) => id),
      },
    },
    photos: listWeightedPhotos(
      record,
      contents.flatMap(({ photos }) => photos),
      PHOTO_WEIGHTS.changeOrder,
    ),
    readings: record.readings,
    renderHtml: (options) => renderChangeOrderHtml(changeOrderDocument, options),
    subjects: groups.map(createDeliverySubject),
    message: createDocumentMessage({
      locale: clientLocale,
      documentName: t(
        '{count, plural, one {Change order} other {Change orders}} {numbers}',
        getNumberValues(numbers),
      ),
      documentNumber: formatJobNumber(record.job),
      introduction: formatIntroduction(changeOrderDocument, record.job.currency, clientLocale),
      business,
      job: record.job,
      date: createdOn,
    }),
  };
}
