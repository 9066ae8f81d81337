import { sumBy } from 'es-toolkit';
import { listWeightedPhotos, PHOTO_WEIGHTS } from '../../../common/printing/PrintableDocument';
import { createDocumentMessage } from '../../../common/sharing/documentMessage';
import type { Report } from '../../../common/sharing/Report';
import { renderChangeOrderHtml } from '../../../documents/changeOrderHtml';
import { getNumberValues } from '../../../documents/changeOrderWording';
import type {
  ChangeOrderDocument,
  ChangeOrderGroup,
  CurrentTotals,
} from '../../../documents/documentInputs';
import { formatNumberRanges } from '../../../documents/referenceText';
import type { DeliverySubject } from '../../../domain/approval/delivery';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { listReviewContents } from '../../../domain/changeOrder/changeOrderContent';
import { sumAuthorizedMinor } from '../../../domain/changeOrder/changeOrderCosts';
import { createJobSnapshot } from '../../../domain/job/job';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { summarizeParties } from '../../../domain/pdf/documentSummary';
import { listStatusTotals } from '../../../domain/pdf/statusTotals';
import type { Business } from '../../../domain/profile/profile';
import { getTranslator } from '../../../domain/text/translation';
import { formatIntroduction } from './changeOrderIntroduction';

/** Returns nothing unless a signed group's totals could be mistaken for the job's current ones. */
function findCurrentTotals(
  { job, changeOrders }: JobRecord,
  groups: readonly ChangeOrderGroup[],
): CurrentTotals | undefined {
  const authorizedMinor = sumAuthorizedMinor(changeOrders);
  const voidedChangeOrders = filterByStatus(changeOrders, 'voided').filter(
    ({ signatureId }) => signatureId !== null,
  );
  const isOutdated = ({ summary }: ChangeOrderGroup): boolean =>
    voidedChangeOrders.length > 0 ||
    summary.job.originalPriceMinor !== job.originalPriceMinor ||
    summary.earlierChangesMinor + summary.thisChangeMinor !== authorizedMinor;
  if (!groups.some((group) => group.clientSignature && isOutdated(group))) return undefined;
  return { job: createJobSnapshot(job), authorizedMinor, voidedChangeOrders };
}

function createDeliverySubject({
  summary,
  entries,
  clientSignature,
}: ChangeOrderGroup): DeliverySubject {
  const changeOrderContents = entries.map(({ content }) => content);
  return {
    purpose: clientSignature ? 'copy' : 'approval',
    contents: listReviewContents({ summary, changeOrderContents }),
    totalMinor: sumBy(changeOrderContents, ({ costs }) => costs.totalMinor),
  };
}

/** `clientLocale` is the locale of the message. Each group prints in its own language. */
export function createChangeOrderReport(
  record: JobRecord,
  business: Business,
  { groups, createdOn }: Omit<ChangeOrderDocument, 'currentTotals'>,
  clientLocale: string,
): Report {
  const t = getTranslator(clientLocale);
  const changeOrderDocument = {
    groups,
    createdOn,
    currentTotals: findCurrentTotals(record, groups),
  };
  const contents = groups.flatMap(({ entries }) => entries.map(({ content }) => content));
  const changeOrders = groups.flatMap(({ entries }) =>
    entries.map(({ changeOrder }) => changeOrder),
  );
  const numbers = changeOrders.map(({ number }) => number);
  return {
    summary: {
      ...summarizeParties(business, record.job),
      kind: 'changeOrder',
      number: formatNumberRanges(numbers),
      date: createdOn,
      totals: listStatusTotals(changeOrders),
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
      introduction: formatIntroduction(changeOrderDocument, record.job.currency, clientLocale),
      business,
      job: record.job,
      date: createdOn,
    }),
  };
}
