import { randomUUID } from 'node:crypto';

import type { Bytes } from '../../src/domain/bytes';
import type { Certificate, CertificateTexts } from '../../src/domain/certificate/certificate';
import { buildCertificateContent } from '../../src/domain/certificate/certificateContent';
import { listCompletePairs } from '../../src/domain/certificate/certificatePhotos';
import { type ChangeOrder, filterByStatus } from '../../src/domain/changeOrder/changeOrder';
import { buildChangeOrderReview } from '../../src/domain/changeOrder/changeOrderReview';
import type { ChangeOrderTerms } from '../../src/domain/changeOrder/changeOrderTerms';
import type { JobDetails } from '../../src/domain/job/job';
import { getById, type JobRecord } from '../../src/domain/job/jobRecord';
import type { Photo, PhotoKind, ShutterValues } from '../../src/domain/photo/photo';
import type { EnvReading, Measurements } from '../../src/domain/reading/reading';
import type { Signature, SignatureInput } from '../../src/domain/signature/signature';
import { issueCertificate } from '../../src/features/certificates/issueCertificate';
import { createChangeOrder } from '../../src/features/changeOrders/changeOrderThunks';
import { signChangeOrders } from '../../src/features/changeOrders/signing/signingThunks';
import { saveReading } from '../../src/features/readings/readingThunks';
import type { Services } from '../../src/services/Services';
import { getToday } from '../../src/services/systemClock';
import type { AppStore } from '../../src/store/createAppStore';
import { loadJobRecord } from '../../src/store/jobRecordThunks';
import { createJob } from '../../src/store/jobThunks';
import { keepPhoto, preparePhoto } from '../../src/store/newPhotoThunks';
import { selectKeyFingerprint, selectProfile } from '../../src/store/sessionSlice';
import { buildTerms } from '../builders/buildChangeOrder';
import { buildJobDetails } from '../builders/buildJob';
import { buildShutterValues } from '../builders/buildPhoto';
import { buildSignatureInput } from '../builders/buildSignature';
import { createFakeJpeg } from '../fakes/fakeJpeg';
import { setUpStore } from './launchStore';

export interface PhotoOptions extends Partial<ShutterValues> {
  kind?: PhotoKind;
  pairId?: string | null;
  image?: { bytes: Bytes; widthPx: number; heightPx: number };
}

/** Builds a stored job, with real seals, through the app's own thunks. */
export class JobScenario {
  constructor(
    readonly services: Services,
    readonly store: AppStore,
    readonly id: string,
  ) {}

  loadRecord(): Promise<JobRecord> {
    return this.store.dispatch(loadJobRecord(this.id));
  }

  addReading(measurements: Partial<Measurements> = {}, label = ''): Promise<EnvReading> {
    return this.store.dispatch(
      saveReading(this.id, { ambientC: 20, rhPct: 50, surfaceC: 18, ...measurements }, label),
    );
  }

  async addPhoto({
    kind = 'progress',
    pairId = kind === 'before' ? randomUUID() : null,
    image = { bytes: createFakeJpeg(), widthPx: 3024, heightPx: 4032 },
    ...shutterOverrides
  }: PhotoOptions = {}): Promise<Photo> {
    const { fileSystem, clock } = this.services;
    const { timeUtc } = clock.getCurrentTime();
    const uri = `${fileSystem.cacheDirectoryUri}Camera/${randomUUID()}.jpg`;
    await fileSystem.writeFile(uri, image.bytes);
    const unsavedPhoto = await this.store.dispatch(
      preparePhoto(
        { jobId: this.id, kind, pairId },
        { uri, widthPx: image.widthPx, heightPx: image.heightPx },
        buildShutterValues({
          capturedAtUtc: timeUtc,
          locationFixedAtUtc: timeUtc,
          ...shutterOverrides,
        }),
      ),
    );
    await this.store.dispatch(keepPhoto(unsavedPhoto));
    return getById((await this.loadRecord()).photos, unsavedPhoto.photo.id);
  }

  async addPhotoPair(): Promise<{ pairId: string; before: Photo; after: Photo }> {
    const pairId = randomUUID();
    const before = await this.addPhoto({ kind: 'before', pairId });
    return { pairId, before, after: await this.addPhoto({ kind: 'after', pairId }) };
  }

  /** By default a pending change order of 207.50. */
  addChangeOrder(
    terms: Partial<ChangeOrderTerms> = {},
    photoIds: string[] = [],
  ): Promise<ChangeOrder> {
    return this.store.dispatch(createChangeOrder(this.id, { terms: buildTerms(terms), photoIds }));
  }

  /** Authorizes every pending change order with one client signature. */
  async signPendingChangeOrders(input: Partial<SignatureInput> = {}): Promise<Signature> {
    const record = await this.loadRecord();
    const state = this.store.getState();
    const changeOrders = filterByStatus(record.changeOrders, 'pending');
    const review = buildChangeOrderReview(
      record,
      changeOrders,
      selectProfile(state),
      selectKeyFingerprint(state),
    );
    return this.store.dispatch(signChangeOrders(review, this.buildCurrentSignature(input)));
  }

  /** Issues the next version with the job's first complete pair, or else as a work sign-off. */
  async issueCertificate(textOverrides: Partial<CertificateTexts> = {}): Promise<Certificate> {
    const record = await this.loadRecord();
    const state = this.store.getState();
    const pair = listCompletePairs(record)[0] ?? null;
    const texts = { workSummary: '', warranty: '', outstandingItems: '', ...textOverrides };
    const options = {
      pair,
      texts,
      completedOn: record.job.completedOn ?? getToday(this.services.clock),
    };
    return this.store.dispatch(
      issueCertificate({
        content: buildCertificateContent(
          record,
          options,
          selectProfile(state),
          selectKeyFingerprint(state),
        ),
        contractorSignature: this.buildCurrentSignature({
          role: 'contractor',
          signerName: 'Sam Ortega',
        }),
        clientSignature: this.buildCurrentSignature({}),
      }),
    );
  }

  private buildCurrentSignature(overrides: Partial<SignatureInput>): SignatureInput {
    return buildSignatureInput({
      signedAtUtc: this.services.clock.getCurrentTime().timeUtc,
      ...overrides,
    });
  }
}

/** Adds a job to an app that is already set up. */
export async function saveJob(
  services: Services,
  store: AppStore,
  details: Partial<JobDetails> = {},
): Promise<JobScenario> {
  const job = await store.dispatch(createJob(buildJobDetails(details)));
  return new JobScenario(services, store, job.id);
}

/** Completes Setup on a new install and adds one job. */
export async function saveFirstJob(
  services: Services,
  details: Partial<JobDetails> = {},
): Promise<JobScenario> {
  return saveJob(services, await setUpStore(services), details);
}
