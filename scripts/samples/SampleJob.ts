import type { SceneName } from '../../dev/scenes/drawScene';
import type { Certificate } from '../../src/domain/certificate/certificate';
import { buildCertificateContent } from '../../src/domain/certificate/certificateContent';
import type { ChangeOrder } from '../../src/domain/changeOrder/changeOrder';
import { getById } from '../../src/domain/job/jobRecord';
import type { Photo } from '../../src/domain/photo/photo';
import type { CompletePhotoPair } from '../../src/domain/photo/photoPair';
import { findCurrentReading } from '../../src/domain/reading/reading';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time';
import { issueCertificate } from '../../src/features/certificates/issueCertificate';
import { getToday } from '../../src/services/systemClock';
import { saveCaption } from '../../src/store/photoThunks';
import { selectKeyFingerprint, selectProfile } from '../../src/store/sessionSlice';
import { buildSignatureInput } from '../../test/builders/buildSignature';
import type { JobScenario, PhotoOptions } from '../../test/scenarios/JobScenario';
import type { PhotoSource } from './photoSources';
import {
  CONTRACTOR_SIGNATURE,
  SAMPLE_POSITION,
  SAMPLE_TEXTS,
  type SampleChangeOrder,
} from './sampleContent';

const PHOTO_INTERVAL_MS = 3.2 * MS_PER_MINUTE;

/** Records a bathroom remodel in `scenario`, advancing the clock between steps. */
export class SampleJob {
  constructor(
    readonly scenario: JobScenario,
    private readonly takePhoto: PhotoSource,
    private readonly advanceTime: (durationMs: number) => void,
  ) {}

  /** Records the work from the Before photo to the certificate. The client signs for `items`. */
  async recordWork(changeOrders: readonly SampleChangeOrder[]): Promise<Certificate> {
    const { scenario } = this;
    const pairId = scenario.services.crypto.randomUUID();
    await scenario.addReading({ ambientC: 19, rhPct: 58, surfaceC: 17 }, 'Demolition');
    const before = await this.addPhoto('before', 'Original tub wall', { kind: 'before', pairId });
    for (const changeOrder of changeOrders) await this.addChangeOrder(changeOrder);
    await scenario.signPendingChangeOrders();

    this.advanceTime(MS_PER_DAY);
    await scenario.addReading({ ambientC: 20, rhPct: 50, surfaceC: 12 }, 'Open wall');
    await this.addPhoto('damaged', 'Wall left open to dry', { kind: 'progress' });

    this.advanceTime(8 * MS_PER_DAY);
    await scenario.addReading({ ambientC: 21, rhPct: 44, surfaceC: 20 }, 'Grout sealer');
    const after = await this.addPhoto('finished', 'New tile, sealed', { kind: 'after', pairId });
    return this.certifyWork({ id: pairId, before, after, numberText: '1', earlierAfters: [] });
  }

  /** Adds a pending change order with a photo of its own. */
  async addChangeOrder({ description, materialName }: SampleChangeOrder): Promise<ChangeOrder> {
    const photo = await this.addPhoto('damaged', '', { kind: 'unexpected' });
    const materials = [{ name: materialName, qty: 3, unitCostMinor: 1250 }];
    const terms = { description, laborHours: 2, rateMinor: 8500, materials };
    return this.scenario.addChangeOrder(terms, [photo.id]);
  }

  private async certifyWork(pair: CompletePhotoPair): Promise<Certificate> {
    const { store, services } = this.scenario;
    const signedAtUtc = services.clock.getCurrentTime().timeUtc;
    const content = buildCertificateContent(
      await this.scenario.loadRecord(),
      { pair, texts: SAMPLE_TEXTS, completedOn: getToday(services.clock) },
      selectProfile(store.getState()),
      selectKeyFingerprint(store.getState()),
    );
    const contractorSignature = buildSignatureInput({ ...CONTRACTOR_SIGNATURE, signedAtUtc });
    const clientSignature = buildSignatureInput({ signedAtUtc });
    return store.dispatch(issueCertificate({ content, contractorSignature, clientSignature }));
  }

  private async addPhoto(
    sceneName: SceneName,
    caption: string,
    options: PhotoOptions,
  ): Promise<Photo> {
    const { scenario } = this;
    this.advanceTime(PHOTO_INTERVAL_MS);
    const { readings } = await scenario.loadRecord();
    const photo = await scenario.addPhoto({
      ...SAMPLE_POSITION,
      ...options,
      reading: findCurrentReading(readings, scenario.services.clock.getCurrentTime().timeMs),
      image: await this.takePhoto(sceneName),
    });
    await scenario.store.dispatch(saveCaption(scenario.id, photo.id, caption));
    return getById((await scenario.loadRecord()).photos, photo.id);
  }
}
