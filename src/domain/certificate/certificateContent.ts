import { filterByStatus } from '../changeOrder/changeOrder';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import { getSignedChangeOrder } from '../changeOrder/signedChangeOrder';
import { createJobSnapshot } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import { createPhotoSnapshot, type Photo } from '../photo/photo';
import type { CompletePhotoPair } from '../photo/photoPair';
import { createBusinessSnapshot, type Profile } from '../profile/profile';
import { createReadingSnapshot, type EnvReading } from '../reading/reading';
import { createPayloadHeader } from '../seal';
import { defineMessage, getTranslator, type Message } from '../text/translation';
import type { IsoDate } from '../time';
import type {
  CertificateContent,
  CertificateKind,
  CertificateTexts,
  CertifiedBalance,
  CertifiedChangeOrder,
} from './certificate';
import { findStartDate } from './certificateDates';
import { createCertifiedPair } from './certificatePhotos';
import { formatJobNumber, getHighestVersion } from './certificateVersions';

const COMPLETION_STATEMENTS: Record<CertificateKind, Message> = {
  certificate: defineMessage(
    'The contractor certifies that the work at this site is complete, apart from any outstanding items listed here. The client has reviewed the work and accepts it.',
  ),
  workSignOff: defineMessage(
    'The contractor states that the work at this site is complete, apart from any outstanding items listed here. The client has reviewed the work and accepts it.',
  ),
};

export interface CertificateOptions {
  /** Null makes a work sign-off. */
  pair: CompletePhotoPair | null;
  /** Ignored without a `pair`. */
  furtherPairs?: readonly CompletePhotoPair[];
  /** Ignored with a `pair`. */
  signOffPhotos?: readonly Photo[];
  texts: CertificateTexts;
  terms?: string;
  completedOn: IsoDate;
  /** Readings that were entered in error are left out. */
  hasReadingsLog?: boolean;
  balance?: CertifiedBalance | null;
}

function buildPhotoFields({
  pair,
  furtherPairs = [],
  signOffPhotos = [],
}: CertificateOptions): Partial<CertificateContent> {
  if (!pair) {
    return {
      kind: 'workSignOff',
      ...(signOffPhotos.length > 0 && { signOffPhotos: signOffPhotos.map(createPhotoSnapshot) }),
    };
  }
  return {
    ...createCertifiedPair(pair),
    ...(furtherPairs.length > 0 && { furtherPairs: furtherPairs.map(createCertifiedPair) }),
  };
}

export function listCertifiableReadings({ readings }: JobRecord): EnvReading[] {
  return readings.filter(({ isInvalid }) => !isInvalid).map(createReadingSnapshot);
}

/** Lists the authorized change orders of `record`, each as the client signed it. */
export function listCertifiedChangeOrders(record: JobRecord): CertifiedChangeOrder[] {
  return filterByStatus(record.changeOrders, 'authorized').map((changeOrder) => {
    const { content, clientSignature } = getSignedChangeOrder(record, changeOrder);
    return { content, signatureSealHash: clientSignature.seal.sealHash };
  });
}

/** Builds the content of the job's next version, in its client's language. */
export function buildCertificateContent(
  record: JobRecord,
  options: CertificateOptions,
  profile: Profile,
  keyFingerprint: string,
): CertificateContent {
  const { pair, texts, terms = '', completedOn, balance } = options;
  const readings = options.hasReadingsLog ? listCertifiableReadings(record) : [];
  const language = record.job.clientLanguage;
  const t = getTranslator(language);
  return {
    ...createPayloadHeader('certificateContent', keyFingerprint),
    certificateNumber: formatJobNumber(record.job),
    version: getHighestVersion(record) + 1,
    business: createBusinessSnapshot(profile),
    job: createJobSnapshot(record.job),
    startedOn: findStartDate(record, completedOn),
    completedOn,
    completionStatement: t(COMPLETION_STATEMENTS[pair ? 'certificate' : 'workSignOff']),
    workSummary: texts.workSummary,
    warranty: texts.warranty,
    outstandingItems: texts.outstandingItems,
    ...buildPhotoFields(options),
    items: listCertifiedChangeOrders(record),
    totalMinor: sumAuthorizedMinor(record.changeOrders),
    ...(language !== 'en' && { language }),
    ...(terms !== '' && { terms }),
    ...(readings.length > 0 && { readings }),
    ...(balance && { balance }),
  };
}
